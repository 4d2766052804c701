import type { MediaVariant } from '@traction/core/api/media';
import type { Page, PageQuery } from '@traction/core/api/page';
import type { SkillRecord } from '@traction/core/api/records';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { sql, type InferResult, type Selectable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor, timeCursorSchema } from '../database/pagination';
import type { DB } from '../database/schema';
import { buildPublicMediaUrl, buildSignedMediaUrl } from '../media/urls';
import type { Settings } from '../settings';
import { ATHLETE_COLUMNS, isNotBlocked, toAthlete } from '../users/athlete';
import { getSkillTier } from './skills';

export type StoredRecord = Selectable<DB['records']>;
type RecordRow = InferResult<ReturnType<typeof selectVisibleRecords>>[number];

function createNotFoundError(): RefusalError {
  return new RefusalError(commonRefusals.notFound);
}

function selectVisibleRecords(db: Database, caller: Caller) {
  const query = db
    .selectFrom('records')
    .innerJoin('users', 'users.id', 'records.userId')
    .leftJoin('videos', 'videos.mediaId', 'records.mediaId')
    .selectAll('records')
    .select([...ATHLETE_COLUMNS, 'videos.status as videoStatus'])
    .select(eb =>
      jsonObjectFrom(
        eb
          .selectFrom('places')
          .select(['places.id', 'places.type', 'places.name', 'places.town'])
          .whereRef('places.id', '=', 'records.placeId')
          .where('places.status', '=', 'approved'),
      ).as('place'),
    );
  if (caller.role === 'moderator') return query;
  return query.where(eb =>
    eb.or([
      eb('records.userId', '=', caller.userId),
      eb.and([
        eb('records.status', '=', 'validated'),
        eb('users.suspensionReason', 'is', null),
        isNotBlocked(caller.userId, 'records.userId'),
      ]),
    ]),
  );
}

function toRecord(settings: Settings, caller: Caller, row: RecordRow): SkillRecord {
  const canReadReason = row.userId === caller.userId || caller.role === 'moderator';
  const reason = canReadReason ? row.decisionReason : null;
  const buildMediaUrl = row.status === 'validated' ? buildPublicMediaUrl : buildSignedMediaUrl;
  const buildUrl = (variant: MediaVariant) =>
    row.mediaId && buildMediaUrl(settings, row.mediaId, variant);
  const hasImages = row.videoStatus === 'ready';
  return {
    ...row,
    athlete: toAthlete(settings, row),
    tier: getSkillTier(row.skillId, row.value),
    rejectReason: row.status === 'rejected' ? reason : null,
    loweringReason: row.status === 'validated' && row.value < row.claimedValue ? reason : null,
    videoStatus: row.videoStatus ?? 'deleted',
    videoUrl: buildUrl('video.mp4'),
    posterUrl: hasImages ? buildUrl('full.jpg') : null,
    thumbnailUrl: hasImages ? buildUrl('thumbnail.jpg') : null,
  };
}

function buildRecordPage(
  settings: Settings,
  caller: Caller,
  rows: RecordRow[],
  limit: number,
): Page<SkillRecord> {
  return buildPage(
    rows,
    limit,
    row => toRecord(settings, caller, row),
    row => [row.createdAt, row.id],
  );
}

export function lockRecord(transaction: Database, recordId: string): Promise<StoredRecord> {
  return transaction
    .selectFrom('records')
    .selectAll()
    .where('id', '=', recordId)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function countPendingRecords(db: Database, userId: string): Promise<number> {
  const { pendingCount } = await db
    .selectFrom('records')
    .select(eb => eb.fn.countAll<number>().as('pendingCount'))
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  return pendingCount;
}

export async function getRecord(
  { db, settings }: Context,
  caller: Caller,
  recordId: string,
): Promise<SkillRecord> {
  const row = await selectVisibleRecords(db, caller)
    .where('records.id', '=', recordId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return toRecord(settings, caller, row);
}

export async function listOwnRecords(
  { db, settings }: Context,
  caller: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<SkillRecord> & { pendingCount: number }> {
  const key = decodeCursor(timeCursorSchema, cursor);
  let query = selectVisibleRecords(db, caller).where('records.userId', '=', caller.userId);
  if (key) query = query.where(sql<boolean>`(records.created_at, records.id) < (${sql.join(key)})`);
  const rows = await query
    .orderBy('records.createdAt', 'desc')
    .orderBy('records.id', 'desc')
    .limit(limit + 1)
    .execute();
  return {
    ...buildRecordPage(settings, caller, rows, limit),
    pendingCount: await countPendingRecords(db, caller.userId),
  };
}

export async function listPendingRecords(
  { db, settings }: Context,
  moderator: Caller,
  { cursor, limit }: PageQuery,
): Promise<Page<SkillRecord>> {
  const key = decodeCursor(timeCursorSchema, cursor);
  let query = selectVisibleRecords(db, moderator)
    .where('records.status', '=', 'pending')
    .where('records.userId', '<>', moderator.userId);
  if (key) query = query.where(sql<boolean>`(records.created_at, records.id) > (${sql.join(key)})`);
  const rows = await query
    .orderBy('records.createdAt')
    .orderBy('records.id')
    .limit(limit + 1)
    .execute();
  return buildRecordPage(settings, moderator, rows, limit);
}
