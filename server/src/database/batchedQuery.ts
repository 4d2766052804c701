import type { Pool } from 'pg';
import { createCallBatcher, type CallBatcher } from './callBatcher';
import { defineStatement } from './statement';

/** The JSON text of a `Value`. A route handler can return it, and it is sent without being parsed. */
export type JsonText<Value> = string & { readonly serializes: Value };

/** Read-only SQL that refers to its parameters as `args."name"`. */
export interface QueryDefinition<Args> {
  name: string;
  /** The SQL type of each parameter. */
  parameterTypes: Record<keyof Args, string>;
  sql: string;
}

export type BatchedQuery<Args, Result> = (pool: Pool, args: Args) => Promise<Result>;

export function formatParameters(parameterTypes: Record<string, string>): string {
  return Object.entries(parameterTypes)
    .map(([name, type]) => `"${name}" ${type}`)
    .join(', ');
}

/**
 * Defines a hot read from an SQL expression whose value is JSON text. Concurrent calls share one
 * round trip and one executor start-up. The planner sees no argument, so it keeps a generic plan.
 */
export function defineJsonQuery<Args, Value>(
  definition: QueryDefinition<Args>,
): BatchedQuery<Args, JsonText<Value>> {
  const selectResults = defineStatement<[argsJson: string], { json: JsonText<Value> }>(
    definition.name,
    `select ${definition.sql} as json
    from json_to_recordset($1) as args (${formatParameters(definition.parameterTypes)})`,
  );
  const batchers = new WeakMap<Pool, CallBatcher<Args, JsonText<Value>>>();

  function addBatcher(pool: Pool): CallBatcher<Args, JsonText<Value>> {
    const batcher = createCallBatcher(async (batch: Args[]) =>
      (await selectResults(pool, [JSON.stringify(batch)])).map(row => row.json),
    );
    batchers.set(pool, batcher);
    return batcher;
  }

  return (pool, args) => (batchers.get(pool) ?? addBatcher(pool))(args);
}

/**
 * `defineJsonQuery` for a select statement. Rows travel as arrays of `columnNames`, which both sides
 * handle faster than objects. A time has the form `2027-01-08T11:32:11.5+00:00`.
 */
export function defineRowsQuery<Args, Row>(
  definition: QueryDefinition<Args> & { columnNames: readonly (keyof Row & string)[] },
): BatchedQuery<Args, Row[]> {
  const { columnNames } = definition;
  const selectJson = defineJsonQuery<Args, unknown[][]>({
    ...definition,
    sql: `array_to_json(array(
      select json_build_array(${columnNames.map(name => `"${name}"`).join()})
      from (${definition.sql}) as result
    ))::text`,
  });

  function toRow(values: unknown[]): Row {
    const row: Record<string, unknown> = {};
    columnNames.forEach((name, index) => (row[name] = values[index]));
    return row as Row;
  }

  return async (pool, args) => (JSON.parse(await selectJson(pool, args)) as unknown[][]).map(toRow);
}
