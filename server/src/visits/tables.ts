import type { CalendarDate } from '@mesura/domain/dates';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns';

interface AuthoredTextColumns {
  id: Generated<string>;
  entryOrder: Generated<number>;
  patientId: string;
  authorId: string | null;
  authorName: string;
  date: CalendarDate;
  body: string;
}

export interface VisitTables {
  visitNotes: AuthoredTextColumns & { correctedAt: Timestamp | null };
  diaryComments: AuthoredTextColumns;
}
