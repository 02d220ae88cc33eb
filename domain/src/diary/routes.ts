import * as z from 'zod';
import { ACCESS, defineRoute } from '../contract';
import { createListSchema, idSchema } from '../validation';
import {
  type DiaryChangeInput,
  diaryEntrySchema,
  diaryRangeSchema,
  MAX_SYNC_BATCH_SIZE,
  syncResultSchema,
} from './schemas';
import { planTargetSchema, targetInputSchema } from './targets';

const entryListSchema = createListSchema(diaryEntrySchema.extend({ patientId: idSchema }));

/** Accepts any value: the handler validates each change, so that an invalid one does not fail its batch. */
const uncheckedChangeSchema = z.custom<DiaryChangeInput>().meta({
  description:
    'An entry as the diary lists it, of which id, date, meal, foodName, grams, kcal and editedAt are required, ' +
    'or {id, deleted: true}',
});

export const diaryRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients/:id/diary',
    summary: 'List diary entries by date, oldest first, and by id within a date',
    access: ACCESS.anyRole,
    query: diaryRangeSchema,
    response: entryListSchema,
  }),
  listRecent: defineRoute({
    method: 'GET',
    path: '/patients/:id/diary/recent',
    summary: 'List the latest entry of each recently logged food in each meal, newest first',
    access: ACCESS.patient,
    response: entryListSchema,
  }),
  sync: defineRoute({
    method: 'POST',
    path: '/diary/sync',
    summary: 'Add, edit or delete own diary entries. The later edit wins, a deletion is final, and a retry is safe',
    access: ACCESS.patient,
    body: z.object({ entries: z.array(uncheckedChangeSchema).max(MAX_SYNC_BATCH_SIZE) }),
    response: z.object({ results: z.array(syncResultSchema) }),
  }),
};

export const targetRoutes = {
  list: defineRoute({
    method: 'GET',
    path: '/patients/:id/targets',
    summary: 'List daily targets by start date, oldest first, and in entry order within a date',
    access: ACCESS.anyRole,
    response: createListSchema(planTargetSchema),
  }),
  create: defineRoute({
    method: 'POST',
    path: '/patients/:id/targets',
    summary: 'Set the daily target from a start date. Earlier days keep their target',
    access: ACCESS.subscribedNutritionist,
    body: targetInputSchema.extend({ id: idSchema.optional() }),
    response: planTargetSchema,
    status: 201,
  }),
  cancel: defineRoute({
    method: 'DELETE',
    path: '/patients/:id/targets/:targetId',
    summary: 'Cancel a target that has not started',
    access: ACCESS.subscribedNutritionist,
  }),
};
