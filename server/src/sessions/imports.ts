import { sessionRefusals, type ImportBatch, type Session } from '@traction/core/api/sessions';
import { DAY_MS } from '@traction/core/duration';
import { getLocalStartMinute } from '@traction/core/history/calendar';
import { parseSessionInput } from '@traction/core/history/validation';
import { RefusalError } from '@traction/core/refusal';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { parseCustomExerciseIds } from './exerciseIds';
import { acquireRevision, insertTombstones } from './sessionRow';

// Two equal wall-clock times are at most 28 hours apart.
const TIME_ZONE_MARGIN_MS = 2 * DAY_MS;

async function assertOwnsExercises(
  db: Database,
  userId: string,
  sessions: Session[],
): Promise<void> {
  const exerciseIds = parseCustomExerciseIds(sessions.flatMap(session => session.sets));
  const { isOwner } = await db
    .selectNoFrom(sql<boolean>`owns_exercises(${userId}, ${exerciseIds})`.as('isOwner'))
    .executeTakeFirstOrThrow();
  if (!isOwner) throw new RefusalError(sessionRefusals.unknownExercise);
}

async function isImportUndone(db: Database, userId: string, importId: string): Promise<boolean> {
  const tombstone = await db
    .selectFrom('deletedSessionImports')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', importId)
    .executeTakeFirst();
  return tombstone !== undefined;
}

/** Returns the ids of the new `sessions` that start in the same local minute as a stored workout. */
async function findDuplicateIds(
  db: Database,
  userId: string,
  importId: string,
  sessions: Session[],
): Promise<string[]> {
  const startTimes = sessions.map(session => Date.parse(session.startedAt));
  const storedSessions = await db
    .selectFrom('sessions')
    .select(['startedAt', 'utcOffsetMin'])
    .where('userId', '=', userId)
    .where('importId', 'is distinct from', importId)
    .where('startedAt', '>', new Date(Math.min(...startTimes) - TIME_ZONE_MARGIN_MS).toISOString())
    .where('startedAt', '<', new Date(Math.max(...startTimes) + TIME_ZONE_MARGIN_MS).toISOString())
    .execute();
  const storedMinutes = new Set(storedSessions.map(getLocalStartMinute));
  return sessions
    .filter(session => storedMinutes.has(getLocalStartMinute(session)))
    .map(({ id }) => id);
}

/** Leaves out the sessions that an earlier request saved, including those deleted since. */
async function selectNewSessions(
  db: Database,
  userId: string,
  sessions: Session[],
): Promise<Session[]> {
  const ids = sessions.map(({ id }) => id);
  const rows = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', 'in', ids)
    .unionAll(
      db
        .selectFrom('deletedSessions')
        .select('id')
        .where('userId', '=', userId)
        .where('id', 'in', ids),
    )
    .execute();
  const knownIds = new Set(rows.map(({ id }) => id));
  return sessions.filter(({ id }) => !knownIds.has(id));
}

export async function importSessions(
  db: Database,
  { userId }: Caller,
  importId: string,
  batch: ImportBatch,
): Promise<void> {
  const sessions = batch.sessions.map(input => parseSessionInput(input.id, input));
  await assertOwnsExercises(db, userId, sessions);

  await runTransaction(db, async transaction => {
    const revision = await acquireRevision(transaction, userId);
    const newSessions = await selectNewSessions(transaction, userId, sessions);
    if (newSessions.length === 0 || (await isImportUndone(transaction, userId, importId))) return;

    // The tombstones make the importing phone drop its copies of the duplicates.
    const duplicateIds = await findDuplicateIds(transaction, userId, importId, newSessions);
    await insertTombstones(transaction, userId, duplicateIds, revision);

    const rows = newSessions
      .filter(({ id }) => !duplicateIds.includes(id))
      .map(({ id, title, startedAt, endedAt, utcOffsetMin, updatedAt, sets }) => ({
        id,
        userId,
        importId,
        title,
        startedAt,
        endedAt,
        utcOffsetMin,
        updatedAt,
        revision,
        sets: JSON.stringify(sets),
      }));
    if (rows.length === 0) return;
    await transaction
      .insertInto('sessions')
      .values(rows)
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

export function undoImport(db: Database, { userId }: Caller, importId: string): Promise<void> {
  return runTransaction(db, async transaction => {
    const revision = await acquireRevision(transaction, userId);
    await transaction
      .insertInto('deletedSessionImports')
      .values({ userId, id: importId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    const deletedRows = await transaction
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('importId', '=', importId)
      .returning('id')
      .execute();
    const deletedIds = deletedRows.map(({ id }) => id);
    await insertTombstones(transaction, userId, deletedIds, revision);
  });
}
