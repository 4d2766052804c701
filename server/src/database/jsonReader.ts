import type { Pool } from 'pg';
import { isUnavailableError } from './errors';

// Larger batches would leave the other connections, and so the database's other cores, idle.
const MAX_BATCH_SIZE = 4;

/** The JSON text of a `Value`. A route handler can return it, and it is sent without being parsed. */
export type JsonText<Value> = string & { readonly serializes: Value };

/** A read-only SQL expression over named parameters, whose value is JSON text. */
export interface JsonExpression {
  name: string;
  /** The SQL type of each parameter. */
  parameterTypes: Record<string, string>;
  sql: string;
}

export type JsonArguments<Expression extends JsonExpression> = Record<
  keyof Expression['parameterTypes'],
  unknown
>;

export type JsonReader<Expression extends JsonExpression, Value> = (
  args: JsonArguments<Expression>,
) => Promise<JsonText<Value>>;

interface PendingCall<Value> {
  args: object;
  resolve(json: JsonText<Value>): void;
  reject(error: unknown): void;
}

export function formatParameters({ parameterTypes }: JsonExpression): string {
  return Object.entries(parameterTypes)
    .map(([name, type]) => `"${name}" ${type}`)
    .join(', ');
}

/** Calls made in the same turn of the event loop share a round trip. No call waits for another to arrive. */
export function createJsonReader<Expression extends JsonExpression, Value>(
  pool: Pool,
  expression: Expression,
): JsonReader<Expression, Value> {
  const { name, sql } = expression;
  const text = `select ${sql} as json from json_to_recordset($1) as args (${formatParameters(expression)})`;
  const queue: PendingCall<Value>[] = [];

  async function runBatch(calls: PendingCall<Value>[]): Promise<void> {
    try {
      const values = [JSON.stringify(calls.map(call => call.args))];
      const { rows } = await pool.query<{ json: JsonText<Value> }>({ name, text, values });
      rows.forEach((row, index) => calls[index]?.resolve(row.json));
    } catch (error) {
      // Retrying each call alone keeps one caller's bad arguments from failing the others.
      const shouldRetry = calls.length > 1 && !isUnavailableError(error);
      for (const call of calls) {
        if (shouldRetry) void runBatch([call]);
        else call.reject(error);
      }
    }
  }

  function flushQueue(): void {
    if (queue.length > 0) void runBatch(queue.splice(0));
  }

  return args =>
    new Promise((resolve, reject) => {
      queue.push({ args, resolve, reject });
      if (queue.length === MAX_BATCH_SIZE) flushQueue();
      else if (queue.length === 1) setImmediate(flushQueue);
    });
}
