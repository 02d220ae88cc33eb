import * as z from 'zod';
import { ROLES } from '../contract';
import type { LocalizedText } from '../language';
import { allowBlank, createNumberSchema, createTextSchema, idSchema, instantSchema } from '../validation';

const APPOINTMENT_STATUSES = ['scheduled', 'rescheduled', 'cancelled', 'done', 'noShow'] as const;

export type AppointmentStatus = (typeof APPOINTMENT_STATUSES)[number];

export const APPOINTMENT_STATUS_NAMES: Record<AppointmentStatus, LocalizedText> = {
  scheduled: { en: 'Scheduled', es: 'Programada' },
  rescheduled: { en: 'Rescheduled', es: 'Reprogramada' },
  cancelled: { en: 'Cancelled', es: 'Cancelada' },
  done: { en: 'Done', es: 'Realizada' },
  noShow: { en: 'No-show', es: 'No asistió' },
};

/** The statuses of a visit that is still expected to take place. */
export const LIVE_STATUSES = ['scheduled', 'rescheduled'] as const;

export const DURATION_RANGE = { min: 15, max: 120, unit: 'min' };

export const DEFAULT_DURATION_MIN = 30;

export const durationSchema = createNumberSchema(DURATION_RANGE).int();

export const appointmentDetailsSchema = z.object({
  startsAt: instantSchema,
  durationMin: durationSchema,
  note: allowBlank(createTextSchema(2000)),
});

export const bookingSchema = appointmentDetailsSchema.extend({ id: idSchema.optional(), patientId: idSchema });

export const statusChangeSchema = z.object({ status: z.enum(APPOINTMENT_STATUSES).exclude(['cancelled']) });

export const appointmentSchema = z.object({
  id: idSchema,
  nutritionistId: idSchema.nullable(),
  patientId: idSchema,
  patientName: z.string(),
  startsAt: instantSchema,
  durationMin: z.number(),
  note: z.string().nullable(),
  status: z.enum(APPOINTMENT_STATUSES),
  changedBy: z.enum(ROLES).nullable(),
});

export type AppointmentDetails = z.output<typeof appointmentDetailsSchema>;

export type Booking = z.output<typeof bookingSchema>;

export type StatusChange = z.output<typeof statusChangeSchema>;

export type Appointment = z.output<typeof appointmentSchema>;

export type VisitTime = Pick<Appointment, 'startsAt' | 'durationMin'>;
