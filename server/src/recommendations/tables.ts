import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface RecommendationTables {
  recommendations: {
    id: Generated<string>;
    entryOrder: Generated<number>;
    patientId: string;
    authorId: string | null;
    authorName: string;
    title: string;
    body: string;
    publishedAt: Timestamp;
    correctedAt: Timestamp | null;
  };
}
