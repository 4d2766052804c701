import { idSchema, timeInputSchema } from '@traction/core/api/fields';
import type { Page } from '@traction/core/api/page';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { z } from 'zod';

/** The usual keyset: a timestamp, then an id to break ties. */
export const timeCursorSchema = z.tuple([timeInputSchema, idSchema]);

export function encodeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

/** Returns the key in `cursor`, or null for the first page. */
export function decodeCursor<Key>(schema: z.ZodType<Key>, cursor: string | undefined): Key | null {
  if (cursor === undefined) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new RefusalError(commonRefusals.invalidRequest, { cause });
  }
}

/** Builds a page from a query run with `limit + 1`: the extra row shows that more follow. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  getKey: (row: Row) => unknown,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: lastRow === undefined ? null : encodeCursor(getKey(lastRow)),
  };
}
