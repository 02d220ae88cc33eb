import * as z from 'zod';
import { calendarDateSchema, createRequiredTextSchema, idSchema, instantSchema } from '../validation';

export const VISIT_NOTE_MAX_LENGTH = 10_000;

export const DIARY_COMMENT_MAX_LENGTH = 500;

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

export type VisitNoteInput = z.output<typeof visitNoteInputSchema>;

export type VisitNote = z.output<typeof visitNoteSchema>;

export type DiaryCommentInput = z.output<typeof diaryCommentInputSchema>;

export type DiaryComment = z.output<typeof diaryCommentSchema>;
