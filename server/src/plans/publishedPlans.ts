import type { CalendarDate } from '@mesura/domain/dates';
import type { Allergies } from '@mesura/domain/evaluations';
import {
  findAllergyAlert,
  type MealPlan,
  type PlanContent,
  type PlanVersion,
  removeFlaggedSwaps,
} from '@mesura/domain/plans';
import type { Database } from '../db/database';
import { getPatientAllergies } from '../evaluations/queries';

const VERSION_COLUMNS = ['id', 'patientId', 'startDate', 'publishedAt', 'authorName'] as const;

const CONTENT_COLUMNS = ['content', 'reviewedAllergies'] as const;

type PlanRow = PlanVersion & { content: PlanContent; reviewedAllergies: Allergies };

function selectVersions(db: Database, patientId: string) {
  return db
    .selectFrom('mealPlans')
    .select(VERSION_COLUMNS)
    .where('patientId', '=', patientId)
    .orderBy('entryOrder', 'desc');
}

/** Every read goes through this check, so an allergy recorded after publication reaches the screens and the PDFs. */
async function applyCurrentAllergies(
  db: Database,
  { content, reviewedAllergies, ...version }: PlanRow,
): Promise<MealPlan> {
  const allergies = await getPatientAllergies(db, version.patientId);
  return {
    ...version,
    content: removeFlaggedSwaps(content, allergies),
    allergies,
    allergyAlert: findAllergyAlert(content, allergies, reviewedAllergies),
  };
}

export function listPlanVersions(db: Database, patientId: string): Promise<PlanVersion[]> {
  return selectVersions(db, patientId).execute();
}

export async function findPlan(db: Database, patientId: string, planId: string): Promise<MealPlan | undefined> {
  const row = await selectVersions(db, patientId).select(CONTENT_COLUMNS).where('id', '=', planId).executeTakeFirst();
  return row && applyCurrentAllergies(db, row);
}

/** Returns the plan in force on `date`, or the current plan when `date` is omitted. */
export async function findPlanInForce(
  db: Database,
  patientId: string,
  date?: CalendarDate,
): Promise<MealPlan | undefined> {
  const query = selectVersions(db, patientId).select(CONTENT_COLUMNS).limit(1);
  const row = await (date ? query.where('startDate', '<=', date) : query).executeTakeFirst();
  return row && applyCurrentAllergies(db, row);
}
