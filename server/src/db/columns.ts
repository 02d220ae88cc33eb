import type { Instant } from '@mesura/domain/dates';
import type { ColumnType } from 'kysely';

/** A `timestamptz`, which the pool parses to an ISO string. */
export type Timestamp = ColumnType<Instant, Date | Instant, Date | Instant>;

/** A `jsonb` column with a default. Like Kysely's `JSONColumnType`, it is written as JSON text. */
export type GeneratedJson<Value> = ColumnType<Value, string | undefined, string>;
