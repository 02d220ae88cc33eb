import { sql } from 'kysely';

/** Binds `ids` as one array parameter, whatever their number. Use it as the right side of `=`. */
export function matchAnyId(ids: readonly string[]) {
  return sql<string>`any(${ids}::uuid[])`;
}
