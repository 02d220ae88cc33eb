import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { UsageError } from '@mesura/server/runEntryPoint';
import pg from 'pg';

export function getDevDatabaseUrl(): string {
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return process.env.DATABASE_URL || `postgresql://${user}@localhost:5432/mesura_dev`;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function runOnMaintenanceDatabase(databaseUrl: string, action: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new UsageError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL.`,
    );
  }
  try {
    await action(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnMaintenanceDatabase(databaseUrl, async (client) => {
    // Several servers may start concurrently on the same new database.
    await client.query('select pg_advisory_lock(hashtext($1))', [name]);
    const { rowCount } = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runOnMaintenanceDatabase(databaseUrl, (client) =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}

/** Creates a database with a unique name on the dev PostgreSQL server, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(getDevDatabaseUrl(), `mesura_tmp_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}
