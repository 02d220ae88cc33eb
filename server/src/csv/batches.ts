import { type SelectQueryBuilder, sql, type SqlBool } from 'kysely';

/** Small enough that formatting a batch does not delay other requests or grow the heap. */
export const BATCH_ROW_COUNT = 100;

const BATCH_PATIENT_COUNT = 50;

export type Batches<Item> = Iterable<Item[]> | AsyncIterable<Item[]>;

export async function* mapBatches<Item, Result>(
  batches: Batches<Item>,
  mapBatch: (items: Item[]) => Result[],
): AsyncGenerator<Result[]> {
  for await (const items of batches) {
    yield mapBatch(items);
  }
}

/**
 * Reads the rows of `query` that belong to `patientIds`, ordered by patient and then by `orderColumns`, which must be
 * unique within a patient. Each batch is its own keyset query, so a slow download holds no database connection.
 */
export async function* readInBatches<Schema, Table extends keyof Schema, Row extends { patientId: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  patientIds: string[],
  orderColumns: (keyof Row & string)[],
  batchRowCount = BATCH_ROW_COUNT,
): AsyncGenerator<Row[]> {
  const keyColumns = ['patientId' as const, ...orderColumns];
  const key = sql.join(keyColumns.map((column) => sql.ref(column)));

  function readBatch(ids: string[], lastRow?: Row): Promise<Row[]> {
    const remainingIds = lastRow ? ids.filter((id) => id >= lastRow.patientId) : ids;
    const isAfterLastRow = lastRow ? sql`(${key}) > (${sql.join(keyColumns.map((column) => lastRow[column]))})` : true;
    return query
      .where(sql<SqlBool>`patient_id = any(${remainingIds}) and ${isAfterLastRow}`)
      .orderBy(key)
      .limit(batchRowCount)
      .execute();
  }

  for (let start = 0; start < patientIds.length; start += BATCH_PATIENT_COUNT) {
    const ids = patientIds.slice(start, start + BATCH_PATIENT_COUNT);
    let rows: Row[] = [];
    do {
      rows = await readBatch(ids, rows.at(-1));
      yield rows;
    } while (rows.length === batchRowCount);
  }
}
