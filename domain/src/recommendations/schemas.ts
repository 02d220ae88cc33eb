import * as z from 'zod';
import { createRequiredTextSchema, idSchema, instantSchema } from '../validation';

export const RECOMMENDATION_MAX_LENGTHS = { title: 80, body: 2000 };

export const recommendationInputSchema = z.object({
  title: createRequiredTextSchema(RECOMMENDATION_MAX_LENGTHS.title),
  body: createRequiredTextSchema(RECOMMENDATION_MAX_LENGTHS.body),
});

export const recommendationSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  authorId: idSchema.nullable(),
  authorName: z.string(),
  title: z.string(),
  body: z.string(),
  publishedAt: instantSchema,
  correctedAt: instantSchema.nullable(),
});

export type RecommendationInput = z.output<typeof recommendationInputSchema>;

export type Recommendation = z.output<typeof recommendationSchema>;
