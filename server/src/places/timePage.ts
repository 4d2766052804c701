import type { Page, PageQuery } from '@traction/core/api/page';
import { sql, type Expression } from 'kysely';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';

/** Reads one page of `rowQuery`, ordered by `(createdAt, id)`. PostgreSQL inlines the subquery. */
export async function selectTimePage<Row extends { id: string; createdAt: string }>(
  db: Database,
  rowQuery: Expression<Row>,
  direction: 'asc' | 'desc',
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const key = decodeCursor(timeCursorSchema, cursor);
  const comparison = sql.raw(direction === 'asc' ? '>' : '<');
  const { rows } = await sql<Row>`
    select * from (${rowQuery}) as page_rows
    where ${key ? sql`(created_at, id) ${comparison} (${key[0]}, ${key[1]})` : sql`true`}
    order by created_at ${sql.raw(direction)}, id ${sql.raw(direction)}
    limit ${limit + 1}
  `.execute(db);
  return buildPage(
    rows,
    limit,
    row => row,
    row => [row.createdAt, row.id],
  );
}

export function mapPage<Row, Item>(page: Page<Row>, toItem: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
