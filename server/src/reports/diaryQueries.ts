import type { CalendarDate } from '@mesura/domain/dates';
import { findTargetOnDate, getEntryNutrients, WATER_SOURCE_ID } from '@mesura/domain/diary';
import type { Macronutrient, Nutrients } from '@mesura/domain/nutrients';
import type { ReportRange } from '@mesura/domain/reports';
import { sql } from 'kysely';
import { mapBatches, readInBatches } from '../csv/batches';
import type { Database } from '../db/database';
import { listTargets } from '../diary/targets';

export interface DayTotals extends Pick<Nutrients, 'kcal' | Macronutrient> {
  date: CalendarDate;
  waterMl: number | null;
  targetKcal: number | null;
}

function selectEntriesInRange(db: Database, { from, to }: ReportRange) {
  return db
    .selectFrom('diaryEntries')
    .where('date', '>=', from ?? '-infinity')
    .where('date', '<=', to ?? 'infinity');
}

/** Reads the entries of `patientIds` in batches, each entry with all its nutrients. */
export function readDiaryEntries(db: Database, patientIds: string[], range: ReportRange = {}) {
  const batches = readInBatches(selectEntriesInRange(db, range).selectAll(), patientIds, ['date', 'id']);
  // Copying each row with a spread is measurably slower in a large export.
  return mapBatches(batches, (entries) =>
    entries.map((entry) => Object.assign(entry, { nutrients: getEntryNutrients(entry) })),
  );
}

/** Totals each day that has a food, oldest first. PostgreSQL does the sums, so that years of entries are not loaded. */
export async function listDayTotals(db: Database, patientId: string, range: ReportRange): Promise<DayTotals[]> {
  const sumFoods = <Sum>(column: 'kcal' | Macronutrient) =>
    sql<Sum>`sum(${sql.ref(column)}) filter (where source_id is distinct from ${WATER_SOURCE_ID})`;
  const days = await selectEntriesInRange(db, range)
    .select([
      'date',
      sumFoods<number>('kcal').as('kcal'),
      sumFoods<number | null>('proteinG').as('proteinG'),
      sumFoods<number | null>('carbsG').as('carbsG'),
      sumFoods<number | null>('fatG').as('fatG'),
      sql<number | null>`sum(grams) filter (where source_id = ${WATER_SOURCE_ID})`.as('waterMl'),
    ])
    .where('patientId', '=', patientId)
    .groupBy('date')
    .having(sumFoods('kcal'), 'is not', null)
    .orderBy('date')
    .execute();
  const targets = await listTargets(db, patientId);
  return days.map((day) => ({ ...day, targetKcal: findTargetOnDate(targets, day.date)?.dailyKcal ?? null }));
}
