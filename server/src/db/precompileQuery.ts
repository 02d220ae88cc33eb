import { type Compilable, type CompiledQuery, type RawBuilder, sql } from 'kysely';
import type { Database } from './database';

class Placeholder<Values> {
  constructor(readonly name: keyof Values) {}
}

export type BindValue<Values> = <Name extends keyof Values>(name: Name) => RawBuilder<Values[Name]>;

/**
 * Compiles a query to SQL once instead of at every request, for the most frequent routes.
 * In `buildQuery`, `bind(name)` stands for the value that each call of the returned function passes under that name.
 */
export function precompileQuery<Values, Row>(buildQuery: (db: Database, bind: BindValue<Values>) => Compilable<Row>) {
  let compiledQuery: CompiledQuery<Row> | undefined;
  return (db: Database, values: Values) => {
    compiledQuery ??= buildQuery(db, (name) => sql`${new Placeholder<Values>(name)}`).compile();
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return db.executeQuery<Row>({ ...compiledQuery, parameters });
  };
}
