import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';

/** A query with more parameters is a bulk insert, whose text varies with its row count. */
const MAX_PARAMETER_COUNT = 32;

/** Bounds the memory that prepared statements take in each PostgreSQL connection. */
const MAX_STATEMENT_COUNT = 500;

/** Makes Kysely's queries named statements, so that each connection parses and plans a query once. */
export function enablePreparedStatements(pool: Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    const isPreparable = parameterCount > 0 && parameterCount <= MAX_PARAMETER_COUNT;
    if (isPreparable && !statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
      statementNames.set(text, `mesura_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: getStatementName(text, values.length), text, values });
      // The cast omits the cursor overload of `query`, which Kysely calls only when it is given a cursor class.
      return { query, release: client.release } as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  };
}
