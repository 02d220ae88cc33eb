import type { CalendarDate } from '@mesura/domain/dates';
import type { Meal } from '@mesura/domain/diary';
import type { Portion } from '@mesura/domain/foods';
import type { Nutrients } from '@mesura/domain/nutrients';
import type { Generated, JSONColumnType } from 'kysely';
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
    per100g: JSONColumnType<Nutrients | null, string | null | undefined, string | null>;
    portion: JSONColumnType<Portion | null, string | null | undefined, string | null>;
    editedAt: Timestamp;
  };
  diaryTombstones: {
    userId: string;
    entryId: string;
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
