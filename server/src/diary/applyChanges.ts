import { calculateEntryAmounts, type DiaryChange, type DiaryEntry } from '@mesura/domain/diary';
import { sql } from 'kysely';
import type { DatabaseTransaction } from '../db/database';
import { type BindValue, precompileQuery } from '../db/precompileQuery';
import { ApiError, NO_ACCESS } from '../http/errors';
import { EDITABLE_COLUMNS } from './queries';

interface Author {
  userId: string;
  patientId: string;
}

/** Serializes the transaction with a transfer, an unlink and the user's other devices. Returns the record's id. */
async function lockOwnRecord(db: DatabaseTransaction, userId: string): Promise<string> {
  const query = db.selectFrom('patients').select('id').where('userId', '=', userId).forNoKeyUpdate();
  // `attachDiary` may delete the record while the first query waits for its lock. The second finds the linked record.
  const record = (await query.executeTakeFirst()) ?? (await query.executeTakeFirst());
  if (!record) {
    throw new ApiError(NO_ACCESS);
  }
  return record.id;
}

/** The keys are column names, as `json_populate_recordset` requires. */
function toJsonRow(entry: DiaryEntry, { userId, patientId }: Author) {
  const amounts = entry.per100g ? calculateEntryAmounts(entry.per100g, entry.grams) : entry;
  return {
    id: entry.id,
    patient_id: patientId,
    author_id: userId,
    date: entry.date,
    meal: entry.meal,
    food_name: entry.foodName,
    source_id: entry.sourceId,
    grams: amounts.grams,
    kcal: amounts.kcal,
    protein_g: amounts.proteinG,
    carbs_g: amounts.carbsG,
    fat_g: amounts.fatG,
    per100g: entry.per100g,
    portion: entry.portion,
    // Serializes as UTC. PostgreSQL rejects the offsets beyond 15:59 that ISO 8601 allows.
    edited_at: new Date(entry.editedAt),
  };
}

const upsertRows = precompileQuery((db, bind: BindValue<{ rowsJson: string }>) => {
  const columns = ['id', 'patientId', 'authorId', ...EDITABLE_COLUMNS] as const;
  const liveRows = sql`
    select distinct on (id) ${sql.join(columns.map((column) => sql.ref(column)))}
    from json_populate_recordset(null::diary_entries, ${bind('rowsJson')}) as incoming
    where not exists (select from diary_tombstones where user_id = incoming.author_id and entry_id = incoming.id)
    order by id, edited_at desc
  `;
  return db
    .insertInto('diaryEntries')
    .columns(columns)
    .expression(liveRows)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(Object.fromEntries(EDITABLE_COLUMNS.map((column) => [column, sql.ref(`excluded.${column}`)])))
        .whereRef('diaryEntries.patientId', '=', 'excluded.patientId')
        .whereRef('diaryEntries.editedAt', '<', 'excluded.editedAt'),
    );
});

/** Stores the latest version of each entry that was not deleted. Returns the number of rows written. */
async function upsertEntries(db: DatabaseTransaction, author: Author, entries: DiaryEntry[]): Promise<number> {
  const rowsJson = JSON.stringify(entries.map((entry) => toJsonRow(entry, author)));
  return Number((await upsertRows(db, { rowsJson })).numAffectedRows);
}

/** Returns the number of rows deleted. A tombstone also blocks an entry that has not arrived yet. */
async function deleteEntries(db: DatabaseTransaction, { userId, patientId }: Author, ids: string[]): Promise<number> {
  await db
    .insertInto('diaryTombstones')
    .values(ids.map((entryId) => ({ userId, entryId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { numDeletedRows } = await db
    .deleteFrom('diaryEntries')
    .where('patientId', '=', patientId)
    .where('id', 'in', ids)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

async function listForeignIds(db: DatabaseTransaction, patientId: string, changes: DiaryChange[]): Promise<string[]> {
  const ids = changes.map(({ id }) => id);
  const rows = await db
    .selectFrom('diaryEntries')
    .select('id')
    .where('id', 'in', ids)
    .where('patientId', '!=', patientId)
    .execute();
  return rows.map(({ id }) => id);
}

/** Applies `changes` to the record of `userId`. Returns the ids that were skipped because another record has them. */
export async function applyChanges(db: DatabaseTransaction, userId: string, changes: DiaryChange[]): Promise<string[]> {
  const author = { userId, patientId: await lockOwnRecord(db, userId) };
  const deletedIds = changes.filter(({ deleted }) => deleted).map(({ id }) => id);
  const entries = changes.flatMap((change) => (change.deleted ? [] : change));
  const deletedCount = deletedIds.length > 0 ? await deleteEntries(db, author, deletedIds) : 0;
  const upsertedCount = entries.length > 0 ? await upsertEntries(db, author, entries) : 0;
  return deletedCount + upsertedCount < changes.length ? listForeignIds(db, author.patientId, changes) : [];
}
