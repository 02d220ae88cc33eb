import pg from 'pg';
import type { Logger } from '../logging/logger';

const CONNECTION_TIMEOUT_MS = 10_000;

const { builtins, getTypeParser } = pg.types;

const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);

const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (text) => text);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());
typeParsers.setTypeParser(builtins.NUMERIC, Number);
typeParsers.setTypeParser(builtins.INT8, Number);

export function createPool(databaseUrl: string, logger: Logger, maxConnectionCount = 10): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
    // Compiling a practice-wide query takes PostgreSQL longer than running it.
    options: '-c jit=off',
  });
  // Without both listeners, a dropped connection raises an uncaught exception.
  const logConnectionError = (error: Error) => logger.warn({ err: error }, 'PostgreSQL connection failed');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
