import type { Pool, QueryResultRow } from 'pg';

export type Statement<Values, Row> = (pool: Pool, values: Values) => Promise<Row[]>;

/** A prepared statement for a hot path: parsed and planned once per connection. */
export function defineStatement<Values extends unknown[], Row extends QueryResultRow>(
  name: string,
  text: string,
): Statement<Values, Row> {
  return async (pool, values) => (await pool.query<Row>({ name, text, values })).rows;
}

/** The JSON text of a `Value`. A route handler can return it, and it is sent without being parsed. */
export type JsonText<Value> = string & { readonly serializes: Value };

/** A prepared statement that selects one SQL expression, whose value is JSON text. */
export interface JsonQuery {
  name: string;
  expression: string;
  values: unknown[];
}

export async function selectJson<Value>(
  pool: Pool,
  { name, expression, values }: JsonQuery,
): Promise<JsonText<Value>> {
  const { rows } = await pool.query({ name, text: `select ${expression} as json`, values });
  return rows[0].json;
}
