import type { CalendarDate } from '@mesura/domain/dates';
import type { Meal } from '@mesura/domain/diary';
import type { Generated } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface DiaryTables {
  diaryEntries: {
    id: string;
    patientId: string;
    /** The account that wrote the entry. */
    authorId: string | null;
    date: CalendarDate;
    meal: Meal;
    foodName: string;
    sourceId: string | null;
    grams: number;
    kcal: number;
    proteinG: number | null;
    carbsG: number | null;
    fatG: number | null;
    editedAt: Timestamp;
  };
  planTargets: {
    id: Generated<string>;
    entryOrder: Generated<number>;
    patientId: string;
    startDate: CalendarDate;
    dailyKcal: number;
    proteinG: number | null;
    carbsG: number | null;
    fatG: number | null;
    setBy: string | null;
  };
}
