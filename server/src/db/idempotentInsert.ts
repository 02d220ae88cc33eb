import { type OnConflictBuilder, sql } from 'kysely';
import { ApiError, ID_CONFLICT } from '../http/errors';
import type { Tables } from './database';

/**
 * An `onConflict` clause for a create with a client `id`. A retry returns the stored row unchanged. If that row's
 * `ownerColumn` differs from the new one, no row is returned: pass `createIdConflictError` to `executeTakeFirstOrThrow`.
 */
export function keepExistingRow<Table extends keyof Tables>(table: Table, ownerColumn: keyof Tables[Table] & string) {
  return (conflict: OnConflictBuilder<Tables, Table>) =>
    conflict
      .expression(sql`id`)
      .doUpdateSet({ id: sql.ref('excluded.id') } as never)
      .where(sql.ref(`${table}.${ownerColumn}`), '=', sql.ref(`excluded.${ownerColumn}`));
}

export function createIdConflictError(): ApiError {
  return new ApiError(ID_CONFLICT);
}
