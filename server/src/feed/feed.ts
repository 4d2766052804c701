import type { Activity, FeedQuery } from '@traction/core/api/feed';
import type { Page, PageQuery } from '@traction/core/api/page';
import type { Pool } from 'pg';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import { assertAthleteVisible } from '../people/person';
import type { Settings } from '../settings';
import { toActivityContent } from './activityRow';
import {
  selectAthletePage,
  selectCommunityPage,
  selectFolloweePage,
  selectTimelinePage,
  type PageRow,
  type PageValues,
} from './pageStatements';

const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;

function buildPageValues(caller: Caller, { cursor, limit }: PageQuery): PageValues {
  const [cursorTime, cursorId] = decodeCursor(timeCursorSchema, cursor) ?? FIRST_PAGE_KEY;
  return [caller.userId, cursorTime, cursorId, limit + 1];
}

function buildActivityPage(settings: Settings, rows: PageRow[], limit: number): Page<Activity> {
  return buildPage(
    rows,
    limit,
    row => ({ ...toActivityContent(settings, row), myReactions: row.myReactions ?? [] }),
    row => [row.createdAt, row.id],
  );
}

/** The first statement selects nothing for a viewer with many followees, for whom it is the slow one. */
async function selectFriendsPage(pool: Pool, values: PageValues): Promise<PageRow[]> {
  const followeeRows = await selectFolloweePage(pool, [...values, false]);
  if (followeeRows.length > 0) return followeeRows;

  const [, , , rowLimit] = values;
  const timelineRows = await selectTimelinePage(pool, values);
  return timelineRows.length === rowLimit
    ? timelineRows
    : selectFolloweePage(pool, [...values, true]);
}

export async function listFeed(
  { pool, settings }: Context,
  caller: Caller,
  query: FeedQuery,
): Promise<Page<Activity>> {
  const selectPage = query.scope === 'friends' ? selectFriendsPage : selectCommunityPage;
  const rows = await selectPage(pool, buildPageValues(caller, query));
  return buildActivityPage(settings, rows, query.limit);
}

export async function listAthleteActivities(
  { db, pool, settings }: Context,
  caller: Caller,
  athleteId: string,
  query: PageQuery,
): Promise<Page<Activity>> {
  await assertAthleteVisible(db, caller, athleteId);
  const rows = await selectAthletePage(pool, [...buildPageValues(caller, query), athleteId]);
  return buildActivityPage(settings, rows, query.limit);
}
