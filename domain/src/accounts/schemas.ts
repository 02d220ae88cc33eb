import * as z from 'zod';
import { ROLES } from '../contract';
import { personNameSchema } from '../patients';
import { practiceNameSchema, practiceSchema } from '../practices';
import {
  allowBlank,
  attachMessage,
  calendarDateSchema,
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
  oneTimeCodeSchema,
  timeZoneSchema,
} from '../validation';

export const PASSWORD_LENGTH = { min: 10, max: 128 };

export const RESET_CODE_LENGTH = 8;

export const RESET_CODE_TTL_MINUTES = 30;

// Keyboards encode an accented letter in different ways; NFC makes the same password hash alike on every device.
const newPasswordSchema = z
  .string()
  .normalize('NFC')
  .refine(
    (password) => [...password].length >= PASSWORD_LENGTH.min && [...password].length <= PASSWORD_LENGTH.max,
    attachMessage({
      en: `Use ${PASSWORD_LENGTH.min} to ${PASSWORD_LENGTH.max} characters.`,
      es: `Usa entre ${PASSWORD_LENGTH.min} y ${PASSWORD_LENGTH.max} caracteres.`,
    }),
  );

const currentPasswordSchema = z.string().normalize('NFC').min(1).max(1024);

const userSchema = z.object({
  id: idSchema,
  role: z.enum(ROLES),
  email: z.string(),
  name: z.string(),
  language: languageSchema,
  createdAt: instantSchema,
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const accountSchema = z.object({
  user: userSchema,
  /** The operator's address, for questions about subscriptions. */
  supportEmail: z.string(),
  /** Present for a nutritionist. */
  practice: practiceSchema.optional(),
  /** Present for a patient who has a record. */
  patientId: idSchema.optional(),
  /** Present for a patient whose record belongs to a practice. */
  nutritionist: z
    .object({ name: z.string(), practiceName: z.string(), timeZone: z.string(), isActive: z.boolean() })
    .optional(),
});

export const signUpSchema = z.object({
  role: z.enum(ROLES),
  name: personNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  language: languageSchema.optional(),
  timeZone: timeZoneSchema.optional(),
  practiceName: allowBlank(practiceNameSchema),
  inviteCode: allowBlank(oneTimeCodeSchema),
  birthDate: calendarDateSchema.nullish(),
});

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const accountChangesSchema = z.object({ name: personNameSchema, language: languageSchema }).partial();

export const resetRequestSchema = z.object({ email: emailSchema });

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: oneTimeCodeSchema,
  password: newPasswordSchema,
});

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export const accountDeletionSchema = z.object({ password: currentPasswordSchema });

export type User = z.output<typeof userSchema>;

export type Session = z.output<typeof sessionSchema>;

export type Account = z.output<typeof accountSchema>;

export type SignUp = z.output<typeof signUpSchema>;
