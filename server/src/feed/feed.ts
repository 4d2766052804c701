import type { Activity, FeedQuery } from '@traction/core/api/feed';
import type { Page, PageQuery } from '@traction/core/api/page';
import type { Pool } from 'pg';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import { toIsoTime } from '../database/timestamps';
import { assertAthleteVisible } from '../people/person';
import type { Settings } from '../settings';
import { toActivityContent } from './activityRow';
import {
  selectAthletePage,
  selectCommunityPage,
  selectFolloweePage,
  selectTimelinePage,
  type PageRow,
  type PageArguments,
} from './pageQueries';

const FIRST_PAGE_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;

function buildPageArguments(caller: Caller, { cursor, limit }: PageQuery): PageArguments {
  const [cursorTime, cursorId] = decodeCursor(timeCursorSchema, cursor) ?? FIRST_PAGE_KEY;
  return { viewerId: caller.userId, cursorTime, cursorId, rowLimit: limit + 1 };
}

function toActivity(settings: Settings, row: PageRow): Activity {
  return Object.assign(toActivityContent(settings, row), {
    createdAt: toIsoTime(row.createdAt),
    myReactions: row.myReactions ?? [],
  });
}

function buildActivityPage(settings: Settings, rows: PageRow[], limit: number): Page<Activity> {
  return buildPage(
    rows,
    limit,
    row => toActivity(settings, row),
    row => [row.createdAt, row.id],
  );
}

/** The first query selects nothing for a viewer with many followees, for whom it is the slow one. */
async function selectFriendsPage(pool: Pool, args: PageArguments): Promise<PageRow[]> {
  const followeeRows = await selectFolloweePage(pool, { ...args, allowsManyFollowees: false });
  if (followeeRows.length > 0) return followeeRows;

  const timelineRows = await selectTimelinePage(pool, args);
  return timelineRows.length === args.rowLimit
    ? timelineRows
    : selectFolloweePage(pool, { ...args, allowsManyFollowees: true });
}

export async function listFeed(
  { pool, settings }: Context,
  caller: Caller,
  query: FeedQuery,
): Promise<Page<Activity>> {
  const selectPage = query.scope === 'friends' ? selectFriendsPage : selectCommunityPage;
  const rows = await selectPage(pool, buildPageArguments(caller, query));
  return buildActivityPage(settings, rows, query.limit);
}

export async function listAthleteActivities(
  { db, pool, settings }: Context,
  caller: Caller,
  athleteId: string,
  query: PageQuery,
): Promise<Page<Activity>> {
  await assertAthleteVisible(db, caller, athleteId);
  const rows = await selectAthletePage(pool, {
    ...buildPageArguments(caller, query),
    authorId: athleteId,
  });
  return buildActivityPage(settings, rows, query.limit);
}
