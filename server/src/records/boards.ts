import { idSchema, timeInputSchema } from '@traction/core/api/fields';
import type { Page } from '@traction/core/api/page';
import type {
  Board,
  BoardEntry,
  BoardQuery,
  PlaceLeader,
  SkillBoardQuery,
} from '@traction/core/api/skills';
import type { Category } from '@traction/core/categories';
import { getTier, type Tier } from '@traction/core/tiers';
import type { Pool } from 'pg';
import { z } from 'zod';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { buildPage, decodeCursor } from '../database/pagination';
import { getApprovedPlace } from '../places/visibility';
import type { Settings } from '../settings';
import { toAthlete } from '../users/athlete';
import {
  selectFriendsBoard,
  selectGlobalBoard,
  selectPlaceBoard,
  selectPlaceLeaders,
  type BoardArguments,
  type BoardRow,
} from './boardQueries';
import { getSkill, getSkillTier } from './skills';

type BoardCursor = [rank: number, score: number, achievedAt: string, recordId: string];

const MAX_INT32 = 2 ** 31 - 1;

const boardCursorSchema = z.tuple([z.int32().min(0), z.int32().min(0), timeInputSchema, idSchema]);

// Its key sorts before every entry.
const FIRST_PAGE_CURSOR: BoardCursor = [
  0,
  MAX_INT32,
  '-infinity',
  '00000000-0000-0000-0000-000000000000',
];

function selectBoardRows(
  pool: Pool,
  caller: Caller,
  board: string,
  { cursor, limit, scope, placeId }: SkillBoardQuery,
): Promise<BoardRow[]> {
  const [cursorRank, cursorScore, cursorTime, cursorRecordId] =
    decodeCursor(boardCursorSchema, cursor) ?? FIRST_PAGE_CURSOR;
  const args: BoardArguments = {
    viewerId: caller.userId,
    board,
    rowLimit: limit + 1,
    cursorScore,
    cursorTime,
    cursorRecordId,
  };
  if (placeId) return selectPlaceBoard(pool, { ...args, placeId });
  if (scope === 'friends') return selectFriendsBoard(pool, args);
  return selectGlobalBoard(pool, { ...args, cursorRank });
}

function toBoardEntry(settings: Settings, row: BoardRow, tier: Tier | null): BoardEntry {
  return {
    rank: row.rank,
    value: row.score,
    tier,
    userId: row.isHidden ? null : row.athleteId,
    athlete: row.isHidden ? null : toAthlete(settings, row),
    recordId: row.isHidden ? null : row.recordId,
  };
}

function buildBoard(
  rows: BoardRow[],
  limit: number,
  toEntry: (row: BoardRow) => BoardEntry,
): Board {
  const ownRow = rows.find(row => row.isOwnEntry);
  const page = buildPage(
    rows.filter(row => !row.isOwnEntry),
    limit,
    toEntry,
    (row): BoardCursor => [row.rank, row.score, row.achievedAt, row.recordId],
  );
  return { ...page, ownEntry: ownRow ? toEntry(ownRow) : null };
}

export async function getSkillBoard(
  { db, pool, settings }: Context,
  caller: Caller,
  skillId: string,
  query: SkillBoardQuery,
): Promise<Board> {
  const { tierThresholds } = getSkill(skillId);
  const place = query.placeId ? await getApprovedPlace(db, query.placeId) : undefined;
  const rows = await selectBoardRows(pool, caller, skillId, { ...query, placeId: place?.id });
  const toEntry = (row: BoardRow) =>
    toBoardEntry(settings, row, getTier(tierThresholds, row.score));
  return { ...buildBoard(rows, query.limit, toEntry), place };
}

export async function getCategoryBoard(
  { pool, settings }: Context,
  caller: Caller,
  category: Category,
  query: BoardQuery,
): Promise<Board> {
  const rows = await selectBoardRows(pool, caller, category, query);
  return buildBoard(rows, query.limit, row => ({
    ...toBoardEntry(settings, row, null),
    recordId: null,
  }));
}

export async function listPlaceLeaders(
  { db, pool, settings }: Context,
  caller: Caller,
  placeId: string,
): Promise<Page<PlaceLeader>> {
  const place = await getApprovedPlace(db, placeId);
  const rows = await selectPlaceLeaders(pool, { viewerId: caller.userId, placeId: place.id });
  const items = rows.map(row => ({
    ...toBoardEntry(settings, row, getSkillTier(row.skillId, row.score)),
    skillId: row.skillId,
    athleteCount: row.athleteCount,
  }));
  return { items, nextCursor: null };
}
