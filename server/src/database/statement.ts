import type { Pool, QueryResultRow } from 'pg';

export type Statement<Values, Row> = (pool: Pool, values: Values) => Promise<Row[]>;

/** A prepared statement for a hot path: parsed and planned once per connection. */
export function defineStatement<Values extends unknown[], Row extends QueryResultRow>(
  name: string,
  text: string,
): Statement<Values, Row> {
  return async (pool, values) => (await pool.query<Row>({ name, text, values })).rows;
}
