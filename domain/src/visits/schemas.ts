import * as z from 'zod';
import { appointmentDetailsSchema } from '../appointments';
import { measurementInputSchema } from '../measurements';
import { recommendationInputSchema } from '../recommendations';
import { allowBlank, calendarDateSchema, createRequiredTextSchema, idSchema, instantSchema } from '../validation';

const VISIT_NOTE_MAX_LENGTH = 10_000;

const DIARY_COMMENT_MAX_LENGTH = 500;

const authoredTextSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string(),
  date: calendarDateSchema,
  body: z.string(),
});

export const visitNoteInputSchema = z.object({
  date: calendarDateSchema,
  body: createRequiredTextSchema(VISIT_NOTE_MAX_LENGTH),
});

export const visitNoteSchema = authoredTextSchema.extend({ correctedAt: instantSchema.nullable() });

export const diaryCommentInputSchema = z.object({
  date: calendarDateSchema,
  body: createRequiredTextSchema(DIARY_COMMENT_MAX_LENGTH),
});

export const diaryCommentSchema = authoredTextSchema;

/** The measurement and the note take the date of the visit. */
export const visitOutcomeSchema = z.object({
  /** The client id of every record that the request creates, so that a retry stores each once. */
  id: idSchema.optional(),
  measurement: measurementInputSchema.omit({ date: true }).nullish(),
  note: allowBlank(visitNoteInputSchema.shape.body),
  recommendation: recommendationInputSchema.nullish(),
  nextVisit: appointmentDetailsSchema.nullish(),
});

export type VisitOutcome = z.output<typeof visitOutcomeSchema>;

export type VisitNoteInput = z.output<typeof visitNoteInputSchema>;

export type VisitNote = z.output<typeof visitNoteSchema>;

export type DiaryCommentInput = z.output<typeof diaryCommentInputSchema>;

export type DiaryComment = z.output<typeof diaryCommentSchema>;
