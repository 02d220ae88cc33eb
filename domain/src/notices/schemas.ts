import * as z from 'zod';
import type { LocalizedText } from '../language';
import { calendarDateSchema, idSchema, instantSchema } from '../validation';

const APPOINTMENT_NOTICE_KINDS = [
  'appointmentBooked',
  'appointmentMoved',
  'appointmentUpdated',
  'appointmentCancelled',
  'appointmentReminder',
] as const;

export type AppointmentNoticeKind = (typeof APPOINTMENT_NOTICE_KINDS)[number];

export const APPOINTMENT_NOTICE_TITLES: Record<AppointmentNoticeKind, LocalizedText> = {
  appointmentBooked: { en: 'Visit booked', es: 'Cita reservada' },
  appointmentMoved: { en: 'Visit rescheduled', es: 'Cita reprogramada' },
  appointmentUpdated: { en: 'Visit updated', es: 'Cita actualizada' },
  appointmentCancelled: { en: 'Visit cancelled', es: 'Cita cancelada' },
  appointmentReminder: { en: 'Visit reminder', es: 'Recordatorio de cita' },
};

/** `personName` is the other party: the patient for a nutritionist, the nutritionist for a patient. */
const personSchema = z.object({ personName: z.string() });

const noticeContentSchema = z.discriminatedUnion('kind', [
  personSchema.extend({
    kind: z.enum(APPOINTMENT_NOTICE_KINDS),
    startsAt: instantSchema,
    timeZone: z.string(),
  }),
  personSchema.extend({ kind: z.literal('patientLinked'), accountEmail: z.string(), isInvitedEmail: z.boolean() }),
  personSchema.extend({
    kind: z.literal('patientTransferredIn'),
    /** Present when the account's address is not the invited one. */
    emailMismatch: z.object({ invitedName: z.string(), accountEmail: z.string() }).optional(),
  }),
  personSchema.extend({ kind: z.literal('diaryCommented'), date: calendarDateSchema }),
  personSchema.extend({
    kind: z.enum([
      'recommendationPublished',
      'planPublished',
      'patientTransferredOut',
      'patientAccountDeleted',
      'practiceClosed',
    ]),
  }),
]);

const noticeSchema = z.object({
  id: idSchema,
  patientId: idSchema.nullable(),
  content: noticeContentSchema,
  dueAt: instantSchema,
  readAt: instantSchema.nullable(),
});

export const inboxSchema = z.object({
  /** The latest notices that are due, newest first. */
  items: z.array(noticeSchema),
  unreadCount: z.number(),
  /** The next reminders that are not due yet, soonest first, for the device to schedule. */
  reminders: z.array(noticeSchema),
});

export type NoticeContent = z.output<typeof noticeContentSchema>;

export type Notice = z.output<typeof noticeSchema>;

export type Inbox = z.output<typeof inboxSchema>;
