import type { PlaceSummary } from '@traction/core/api/map';
import type { Page, PageQuery } from '@traction/core/api/page';
import type { QueueItem } from '@traction/core/api/placeModeration';
import { sql, type Expression } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { PLACE_SUMMARY_COLUMNS, toPlaceSummary } from '../map/placeSummary';
import { attachAuthors } from '../places/authors';
import { selectTimePage } from '../places/timePage';

interface QueueRow {
  id: string;
  placeId: string;
  userId: string | null;
  createdAt: string;
}

export async function loadPlaceSummaries(
  db: Database,
  placeIds: (string | null)[],
): Promise<Map<string | null, PlaceSummary>> {
  const rows = await db
    .selectFrom('places')
    .select(PLACE_SUMMARY_COLUMNS)
    .where('id', '=', sql<string>`any(${placeIds})`)
    .execute();
  return new Map(rows.map(row => [row.id, toPlaceSummary(row)]));
}

/** Reads one page of a queue, oldest first, and adds each row's place and author. */
export async function selectQueuePage<Row extends QueueRow>(
  context: Context,
  rowQuery: Expression<Row>,
  pageQuery: PageQuery,
): Promise<Page<Row & QueueItem>> {
  const { items: rows, nextCursor } = await attachAuthors(
    context,
    await selectTimePage(context.db, rowQuery, 'asc', pageQuery),
  );
  const places = await loadPlaceSummaries(
    context.db,
    rows.map(row => row.placeId),
  );
  const items = rows.flatMap(row => {
    const place = places.get(row.placeId);
    return place ? [{ ...row, place }] : [];
  });
  return { items, nextCursor };
}
