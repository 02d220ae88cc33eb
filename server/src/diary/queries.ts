import { type DiaryEntry, type DiaryRange, WATER_SOURCE_ID } from '@mesura/domain/diary';
import { type Expression, sql } from 'kysely';
import type { Database } from '../db/database';
import { type BindValue, precompileQuery } from '../db/precompileQuery';

const RECENT_SCAN_LIMIT = 500;

const RECENT_RESULT_LIMIT = 120;

export const EDITABLE_COLUMNS = [
  'date',
  'meal',
  'foodName',
  'sourceId',
  'grams',
  'kcal',
  'proteinG',
  'carbsG',
  'fatG',
  'per100g',
  'portion',
  'editedAt',
] as const;

const COLUMNS = ['id', 'patientId', ...EDITABLE_COLUMNS] as const;

type StoredDiaryEntry = DiaryEntry & { patientId: string };

function selectEntries(db: Database, patientId: string | Expression<string>) {
  return db.selectFrom('diaryEntries').select(COLUMNS).where('patientId', '=', patientId);
}

const selectEntriesInRange = precompileQuery((db, bind: BindValue<{ patientId: string; from: string; to: string }>) =>
  selectEntries(db, bind('patientId'))
    .where('date', '>=', bind('from'))
    .where('date', '<=', bind('to'))
    .orderBy('date')
    .orderBy('id'),
);

/** The app generates time-ordered ids, so the entries of a date are in the order in which they were logged. */
export async function listDiaryEntries(
  db: Database,
  patientId: string,
  { from = '-infinity', to = 'infinity' }: DiaryRange = {},
): Promise<StoredDiaryEntry[]> {
  return (await selectEntriesInRange(db, { patientId, from, to })).rows;
}

export function listRecentEntries(db: Database, patientId: string): Promise<StoredDiaryEntry[]> {
  const latestEntries = selectEntries(db, patientId)
    .where('sourceId', 'is distinct from', WATER_SOURCE_ID)
    .orderBy('date', 'desc')
    .limit(RECENT_SCAN_LIMIT);
  const recencyRank = sql<number>`
    row_number() over (partition by meal, coalesce(source_id, food_name) order by date desc, id desc)
  `;
  const rankedEntries = db.selectFrom(latestEntries.as('latest')).selectAll().select(recencyRank.as('recencyRank'));
  return db
    .selectFrom(rankedEntries.as('ranked'))
    .select(COLUMNS)
    .where('recencyRank', '=', 1)
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(RECENT_RESULT_LIMIT)
    .execute();
}
