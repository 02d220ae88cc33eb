import { type DiaryChange, entryDeletionSchema, entryUpsertSchema, type SyncResult } from '@mesura/domain/diary';
import type { Language } from '@mesura/domain/language';
import { validateInput, type ValidationResult } from '@mesura/domain/validation';
import type { Database } from '../db/database';
import type { Caller } from '../http/caller';
import { ID_CONFLICT } from '../http/errors';
import { applyChanges } from './applyChanges';

type ValidatedChange = ValidationResult<DiaryChange> & Pick<SyncResult, 'id'>;

function validateChange(input: unknown, language: Language): ValidatedChange {
  const { id, deleted }: { id?: unknown; deleted?: unknown } = input ?? {};
  const schema = deleted === true ? entryDeletionSchema : entryUpsertSchema;
  return { id: typeof id === 'string' ? id : null, ...validateInput(schema, input, language) };
}

/** Applies the valid changes among `inputs` to the caller's record, and returns a result for each input, in order. */
export async function syncDiary(db: Database, { userId, language }: Caller, inputs: unknown[]): Promise<SyncResult[]> {
  const changes = inputs.map((input) => validateChange(input, language));
  const validChanges = changes.flatMap((change) => (change.success ? change.data : []));
  const foreignIds = await db.transaction().execute((transaction) => applyChanges(transaction, userId, validChanges));
  return changes.map((change) => {
    const { id } = change;
    if (!change.success) {
      const { fields } = change;
      return { id, status: 'refused', reason: [...new Set(Object.values(fields))].join(' '), fields };
    }
    return foreignIds.includes(change.data.id)
      ? { id, status: 'refused', reason: ID_CONFLICT.message[language] }
      : { id, status: 'synced' };
  });
}
