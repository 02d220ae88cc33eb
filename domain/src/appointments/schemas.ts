import * as z from 'zod';
import { ROLES } from '../contract';
import { idSchema, instantSchema } from '../validation';

export const APPOINTMENT_STATUSES = ['scheduled', 'rescheduled', 'cancelled', 'done', 'noShow'] as const;

/** The statuses of a visit that is still expected to take place. */
export const LIVE_STATUSES = ['scheduled', 'rescheduled'] as const;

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

export type Appointment = z.output<typeof appointmentSchema>;
