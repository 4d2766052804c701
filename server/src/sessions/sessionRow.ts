import type { OwnedSession, WorkoutSet } from '@traction/core/api/sessions';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { DB } from '../database/schema';

export type SessionRow = Selectable<DB['sessions']>;

export function toSession(row: SessionRow): OwnedSession {
  return {
    id: row.id,
    userId: row.userId,
    planId: row.planId ?? undefined,
    planDayIndex: row.planDayIndex ?? undefined,
    placeId: row.placeId ?? undefined,
    importId: row.importId ?? undefined,
    title: row.title ?? undefined,
    startedAt: row.startedAt,
    endedAt: row.endedAt,
    utcOffsetMin: row.utcOffsetMin,
    state: 'finished',
    updatedAt: row.updatedAt,
    sets: row.sets as WorkoutSet[],
  };
}

/** Locks the sessions of `userId` until commit, and returns the revision of this transaction. */
export async function acquireRevision(transaction: Database, userId: string): Promise<number> {
  const { revision } = await transaction
    .selectNoFrom(sql<number>`acquire_session_revision(${userId})`.as('revision'))
    .executeTakeFirstOrThrow();
  return revision;
}

export async function insertTombstones(
  transaction: Database,
  userId: string,
  sessionIds: string[],
  revision: number,
): Promise<void> {
  await sql`
    insert into deleted_sessions (user_id, id, revision)
    select ${userId}, unnest(${sessionIds}::uuid[]), ${revision}
    on conflict do nothing
  `.execute(transaction);
}
