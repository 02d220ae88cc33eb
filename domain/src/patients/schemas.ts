import * as z from 'zod';
import type { LocalizedText } from '../language';
import {
  allowBlank,
  calendarDateSchema,
  createRequiredTextSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
} from '../validation';

export const SEXES = ['female', 'male', 'other'] as const;

export type Sex = (typeof SEXES)[number];

export const SEX_NAMES: Record<Sex, LocalizedText> = {
  female: { en: 'Female', es: 'Mujer' },
  male: { en: 'Male', es: 'Hombre' },
  other: { en: 'Other', es: 'Otro' },
};

export const personNameSchema = createRequiredTextSchema(120).overwrite((name) => name.replace(/\s+/g, ' '));

export const patientDetailsSchema = z.object({
  name: personNameSchema,
  email: allowBlank(emailSchema),
  phone: allowBlank(createTextSchema(40)),
  birthDate: calendarDateSchema.nullish(),
  sex: z.enum(SEXES).nullish(),
});

const currentPatientRowSchema = z.object({
  id: idSchema,
  name: z.string(),
  status: z.enum(['pending', 'linked', 'unlinked']),
  inviteCode: z.string().nullable(),
  lastVisit: calendarDateSchema.nullable(),
});

const transferredPatientRowSchema = z.object({ id: idSchema, name: z.string(), status: z.literal('transferred') });

export const patientRowSchema = z.discriminatedUnion('status', [currentPatientRowSchema, transferredPatientRowSchema]);

export const patientSchema = currentPatientRowSchema.extend({
  email: z.string().nullable(),
  phone: z.string().nullable(),
  birthDate: calendarDateSchema.nullable(),
  sex: z.enum(SEXES).nullable(),
  inviteExpiresAt: instantSchema.nullable(),
  /** The address of the linked account, which may differ from the invited `email`. */
  accountEmail: z.string().nullable(),
  arrivedByTransfer: z.boolean(),
});

export const FILE_EVENT_ACTIONS = ['linked', 'unlinked', 'transferred', 'exported'] as const;

export const fileEventSchema = z.object({
  id: idSchema,
  action: z.enum(FILE_EVENT_ACTIONS),
  actorName: z.string(),
  /** The practice that the file was linked or transferred to. */
  practiceName: z.string().nullable(),
  at: instantSchema,
});

export type PatientDetails = z.output<typeof patientDetailsSchema>;

export type PatientRow = z.output<typeof patientRowSchema>;

export type Patient = z.output<typeof patientSchema>;

export type FileEvent = z.output<typeof fileEventSchema>;
