import { appointmentSchema } from '../appointments';
import { ACCESS, defineRoute } from '../contract';
import { createListSchema, idSchema } from '../validation';
import { briefSchema } from './briefSchemas';
import {
  diaryCommentInputSchema,
  diaryCommentSchema,
  visitNoteInputSchema,
  visitNoteSchema,
  visitOutcomeSchema,
} from './schemas';

export const visitRoutes = {
  getBrief: defineRoute({
    method: 'GET',
    path: '/patients/:id/brief',
    summary: 'Summarize the measurements, goals and diary since the last visit',
    access: ACCESS.nutritionist,
    response: briefSchema,
  }),
  finish: defineRoute({
    method: 'POST',
    path: '/patients/:id/appointments/:appointmentId/finish',
    summary: 'Mark a visit done and save its measurement, note, recommendation and next booking, all or nothing',
    access: ACCESS.subscribedNutritionist,
    body: visitOutcomeSchema,
    response: appointmentSchema,
  }),
};

export const visitNoteRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients/:id/visit-notes',
    summary: 'List the visit notes, newest first; the patient cannot read them',
    access: ACCESS.nutritionist,
    response: createListSchema(visitNoteSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/patients/:id/visit-notes',
    summary: 'Write a visit note',
    access: ACCESS.subscribedNutritionist,
    body: visitNoteInputSchema.extend({ id: idSchema.optional() }),
    response: visitNoteSchema,
    status: 201,
  }),
  update: defineRoute({
    method: 'PATCH',
    path: '/patients/:id/visit-notes/:noteId',
    summary: 'Correct a visit note that the caller wrote',
    access: ACCESS.subscribedNutritionist,
    body: visitNoteInputSchema.partial(),
    response: visitNoteSchema,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/patients/:id/visit-notes/:noteId',
    summary: 'Remove a visit note that the caller wrote',
    access: ACCESS.subscribedNutritionist,
  }),
};

export const diaryCommentRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients/:id/diary-comments',
    summary: 'List the comments on diary days, oldest first',
    access: ACCESS.anyRole,
    response: createListSchema(diaryCommentSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/patients/:id/diary-comments',
    summary: 'Comment on a diary day and notify the patient',
    access: ACCESS.subscribedNutritionist,
    body: diaryCommentInputSchema.extend({ id: idSchema.optional() }),
    response: diaryCommentSchema,
    status: 201,
  }),
  delete: defineRoute({
    method: 'DELETE',
    path: '/patients/:id/diary-comments/:commentId',
    summary: 'Remove a comment that the caller wrote',
    access: ACCESS.subscribedNutritionist,
  }),
};
