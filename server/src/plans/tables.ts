import type { CalendarDate } from '@mesura/domain/dates';
import type { Allergies } from '@mesura/domain/evaluations';
import type { OwnFood, PlanContent } from '@mesura/domain/plans';
import type { Generated, JSONColumnType } from 'kysely';
import type { Timestamp } from '../db/columns';

export interface PlanTables {
  mealPlans: {
    id: Generated<string>;
    entryOrder: Generated<number>;
    patientId: string;
    authorName: string;
    startDate: CalendarDate;
    publishedAt: Timestamp;
    content: JSONColumnType<PlanContent>;
    reviewedAllergies: JSONColumnType<Allergies>;
  };
  planDrafts: {
    patientId: string;
    content: JSONColumnType<PlanContent>;
    revision: string;
    editorId: string;
    updatedAt: Timestamp;
  };
  planTemplates: {
    id: Generated<string>;
    nutritionistId: string;
    name: string;
    menuCount: number;
    averageKcal: number;
    content: JSONColumnType<PlanContent>;
  };
  ownFoods: {
    id: string;
    nutritionistId: string;
    definition: JSONColumnType<OwnFood['definition']>;
  };
}
