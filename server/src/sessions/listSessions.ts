import type { Page, PageQuery } from '@traction/core/api/page';
import type { OwnedSession, TrendPoint } from '@traction/core/api/sessions';
import { toTrendPoint } from '@traction/core/history/trend';
import { sql } from 'kysely';
import { assertPro, type Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import { toSession, type SessionRow } from './sessionRow';

function buildPageQuery(db: Database, userId: string, { cursor, limit }: PageQuery) {
  const [startedAt, id] = decodeCursor(timeCursorSchema, cursor) ?? [];
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('userId', '=', userId)
    .$if(id !== undefined, query =>
      query.where(sql<boolean>`(started_at, id) < (${startedAt}, ${id})`),
    )
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
}

function getPageKey(row: SessionRow): [string, string] {
  return [row.startedAt, row.id];
}

export async function listSessions(
  db: Database,
  caller: Caller,
  query: PageQuery,
): Promise<Page<OwnedSession>> {
  const rows = await buildPageQuery(db, caller.userId, query).execute();
  return buildPage(rows, query.limit, toSession, getPageKey);
}

export async function getExerciseTrend(
  db: Database,
  caller: Caller,
  exerciseId: string,
  query: PageQuery,
): Promise<Page<TrendPoint>> {
  assertPro(caller);
  const rows = await buildPageQuery(db, caller.userId, query)
    .where(sql<boolean>`sets @> ${JSON.stringify([{ exerciseId }])}`)
    .execute();
  return buildPage(rows, query.limit, row => toTrendPoint(toSession(row), exerciseId), getPageKey);
}
