import * as z from 'zod';
import { idSchema, instantSchema } from '../validation';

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

export type Recommendation = z.output<typeof recommendationSchema>;
