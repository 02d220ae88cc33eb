import * as z from 'zod';
import { calendarDateSchema, instantSchema } from '../validation';

/** `personName` is the other party: the patient for a nutritionist, the nutritionist for a patient. */
const personSchema = z.object({ personName: z.string() });

export const noticeContentSchema = z.discriminatedUnion('kind', [
  personSchema.extend({
    kind: z.enum(['appointmentBooked', 'appointmentMoved', 'appointmentCancelled', 'appointmentReminder']),
    startsAt: instantSchema,
    timeZone: z.string(),
  }),
  personSchema.extend({ kind: z.literal('patientLinked'), accountEmail: z.string(), isInvitedEmail: z.boolean() }),
  personSchema.extend({ kind: z.literal('diaryCommented'), date: calendarDateSchema }),
  personSchema.extend({
    kind: z.enum([
      'recommendationPublished',
      'planPublished',
      'patientTransferredIn',
      'patientTransferredOut',
      'patientAccountDeleted',
      'practiceClosed',
    ]),
  }),
]);

export type NoticeContent = z.output<typeof noticeContentSchema>;
