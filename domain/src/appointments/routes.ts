import * as z from 'zod';
import { ACCESS, defineRoute } from '../contract';
import { calendarDateSchema, createListSchema, idSchema, instantSchema } from '../validation';
import {
  appointmentDetailsSchema,
  appointmentSchema,
  bookingSchema,
  DEFAULT_DURATION_MIN,
  durationSchema,
  statusChangeSchema,
} from './schemas';

/** A date stands for that whole day in the practice's time zone. */
const rangeBoundSchema = z.union([calendarDateSchema, instantSchema]).optional();

export const appointmentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/appointments',
    summary: 'List the visits that are not cancelled, by start; today and the next 14 days by default',
    access: ACCESS.nutritionist,
    query: z.object({ from: rangeBoundSchema, to: rangeBoundSchema }),
    response: createListSchema(appointmentSchema),
  }),
  listUnmarked: defineRoute({
    method: 'GET',
    path: '/appointments/unmarked',
    summary: 'List the visits that are over and not yet marked done or no-show, by start',
    access: ACCESS.nutritionist,
    response: createListSchema(appointmentSchema),
  }),
  listForPatient: defineRoute({
    method: 'GET',
    path: '/patients/:id/appointments',
    summary: 'List every visit of a patient, cancelled ones included, by start',
    access: ACCESS.anyRole,
    response: createListSchema(appointmentSchema),
  }),
  listSlots: defineRoute({
    method: 'GET',
    path: '/slots',
    summary: 'List the free starts of today and the next 30 days, to move a visit or to book one of a given length',
    access: ACCESS.anyRole,
    query: z.object({
      appointmentId: idSchema.optional(),
      durationMin: z.coerce.number<number>().pipe(durationSchema).default(DEFAULT_DURATION_MIN),
    }),
    response: createListSchema(z.object({ startsAt: instantSchema })),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/appointments',
    summary: 'Book a visit, or record one in the past',
    access: ACCESS.subscribedNutritionist,
    body: bookingSchema,
    response: appointmentSchema,
    status: 201,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/appointments/:id',
    summary: 'Change the start, length or note of a visit',
    access: ACCESS.subscribedNutritionist,
    body: appointmentDetailsSchema.partial(),
    response: appointmentSchema,
  }),
  reschedule: defineRoute({
    method: 'POST',
    path: '/appointments/:id/reschedule',
    summary: 'Move a visit; a patient moves it to a free slot, until 12 hours before it starts',
    access: ACCESS.patientOrSubscribedNutritionist,
    body: appointmentDetailsSchema.pick({ startsAt: true }),
    response: appointmentSchema,
  }),
  cancel: defineRoute({
    method: 'POST',
    path: '/appointments/:id/cancel',
    summary: 'Cancel a visit; a patient can until 12 hours before it starts',
    access: ACCESS.patientOrSubscribedNutritionist,
    response: appointmentSchema,
  }),
  mark: defineRoute({
    method: 'POST',
    path: '/appointments/:id/mark',
    summary: 'Mark a visit done or no-show, or undo that with a live status',
    access: ACCESS.subscribedNutritionist,
    body: statusChangeSchema,
    response: appointmentSchema,
  }),
};
