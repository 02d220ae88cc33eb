import type { CalendarDate } from '@mesura/domain/dates';
import type { ClinicalHistory, Habits } from '@mesura/domain/evaluations';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface EvaluationTables {
  evaluations: {
    id: Generated<string>;
    entryOrder: Generated<number>;
    patientId: string;
    authorId: string | null;
    authorName: string;
    date: CalendarDate;
    habits: JSONColumnType<Habits>;
    clinicalHistory: JSONColumnType<ClinicalHistory>;
    isTransferMerge: Generated<boolean>;
    createdAt: Timestamp;
  };
}
