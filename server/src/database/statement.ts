import type { Pool, QueryResultRow } from 'pg';

export type Statement<Values, Row> = (pool: Pool, values: Values) => Promise<Row[]>;

/** A prepared statement for a hot path: parsed and planned once per connection. */
export function defineStatement<Values extends unknown[], Row extends QueryResultRow>(
  name: string,
  text: string,
): Statement<Values, Row> {
  return async (pool, values) => (await pool.query<Row>({ name, text, values })).rows;
}

/**
 * `defineStatement` for many rows of short columns. They arrive as one JSON array, which parses
 * faster than the driver reads each field. A time has the form `2027-01-08T11:32:11.5+00:00`.
 */
export function defineJsonRowsStatement<Values extends unknown[], Row>(
  name: string,
  text: string,
): Statement<Values, Row> {
  const selectArray = defineStatement<Values, { rows: Row[] | null }>(
    name,
    `select json_agg(result) as rows from (${text}) as result`,
  );
  return async (pool, values) => (await selectArray(pool, values))[0]?.rows ?? [];
}
