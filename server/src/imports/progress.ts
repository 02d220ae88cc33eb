import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../db/database';

// Progress is published as the connection's application_name. Unlike a row, every server can read it before the
// transaction commits, it needs no second connection, and PostgreSQL resets it when the transaction ends.

function getProgressPrefix(nutritionistId: string): string {
  return `import ${nutritionistId} `;
}

export async function publishProgress(
  db: DatabaseTransaction,
  nutritionistId: string,
  progress: number,
): Promise<void> {
  const applicationName = getProgressPrefix(nutritionistId) + progress.toFixed(2);
  await sql`select set_config('application_name', ${applicationName}, true)`.execute(db);
}

export async function getProgress(db: Database, nutritionistId: string): Promise<number | null> {
  const prefix = getProgressPrefix(nutritionistId);
  const { rows } = await sql<{ applicationName: string }>`
    select application_name from pg_stat_activity where starts_with(application_name, ${prefix})
  `.execute(db);
  return rows[0] ? Number(rows[0].applicationName.slice(prefix.length)) : null;
}
