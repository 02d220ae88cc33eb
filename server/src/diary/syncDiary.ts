import {
  calculateEntryAmounts,
  type DiaryChange,
  type DiaryEntry,
  entryDeletionSchema,
  entryUpsertSchema,
  type SyncResult,
} from '@mesura/domain/diary';
import type { Language } from '@mesura/domain/language';
import { validateInput, type ValidationResult } from '@mesura/domain/validation';
import { sql } from 'kysely';
import type { Database } from '../db/database';
import type { Caller } from '../http/caller';
import { ApiError, ID_CONFLICT, NO_ACCESS } from '../http/errors';

type ValidatedChange = ValidationResult<DiaryChange> & Pick<SyncResult, 'id'>;

function validateChange(input: unknown, language: Language): ValidatedChange {
  const { id, deleted }: { id?: unknown; deleted?: unknown } = input ?? {};
  const schema = deleted === true ? entryDeletionSchema : entryUpsertSchema;
  return { id: typeof id === 'string' ? id : null, ...validateInput(schema, input, language) };
}

function toEntryRow(entry: DiaryEntry) {
  const amounts = entry.per100g ? calculateEntryAmounts(entry.per100g, entry.grams) : entry;
  return {
    id: entry.id,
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

/** Returns the ids that were not applied because they belong to another record. */
async function applyChanges(db: Database, userId: string, changes: DiaryChange[]): Promise<Set<string>> {
  const upserts = changes.flatMap((change) => (change.deleted ? [] : toEntryRow(change)));
  const deletedIds = changes.filter(({ deleted }) => deleted).map(({ id }) => id);
  const { rows } = await sql<{ foreignIds: string[] | null }>`
    select sync_diary_entries(${userId}, ${JSON.stringify(upserts)}, ${deletedIds}) as foreign_ids
  `.execute(db);
  const foreignIds = rows[0]?.foreignIds;
  if (!foreignIds) {
    throw new ApiError(NO_ACCESS);
  }
  return new Set(foreignIds);
}

/** Applies the valid changes among `inputs` to the caller's record, and returns a result for each input, in order. */
export async function syncDiary(db: Database, { userId, language }: Caller, inputs: unknown[]): Promise<SyncResult[]> {
  const changes = inputs.map((input) => validateChange(input, language));
  const validChanges = changes.flatMap((change) => (change.success ? change.data : []));
  const foreignIds = await applyChanges(db, userId, validChanges);
  return changes.map((change) => {
    const { id } = change;
    if (!change.success) {
      const { fields } = change;
      return { id, status: 'refused', reason: [...new Set(Object.values(fields))].join(' '), fields };
    }
    return foreignIds.has(change.data.id)
      ? { id, status: 'refused', reason: ID_CONFLICT.message[language] }
      : { id, status: 'synced' };
  });
}
