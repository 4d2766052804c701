import type { ActivityDetails } from '@traction/core/api/activityDetails';
import {
  sessionRefusals,
  type OwnedSession,
  type Session,
  type SessionInput,
} from '@traction/core/api/sessions';
import { BADGES } from '@traction/core/badges';
import { findCatalogExercise } from '@traction/core/catalog/exercises';
import { computeTotals, getDurationSec, listExerciseIds } from '@traction/core/history/totals';
import { parseSessionInput } from '@traction/core/history/validation';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { XP_AWARDS } from '@traction/core/xp';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { defineStatement } from '../database/statement';
import { runTransaction } from '../database/transaction';
import { awardBadges } from '../progress/badges';
import { listSessionLoads } from '../training/savedLoads';
import { parseCustomExerciseIds } from './exerciseIds';
import { toSession } from './sessionRow';

interface SaveResult {
  outcome: 'saved' | 'ignored' | 'unknown_exercise';
  placeId: string | null;
  importId: string | null;
  awardCount: number | null;
}

const callSaveSession = defineStatement<[string, string[], string, string, number], SaveResult>(
  'save_session',
  `select outcome, saved_place_id as "placeId", saved_import_id as "importId",
     award_count as "awardCount"
   from save_session($1, $2, $3, $4, $5)`,
);

function serializeRow(session: OwnedSession): string {
  return JSON.stringify({
    id: session.id,
    user_id: session.userId,
    plan_id: session.planId,
    plan_day_index: session.planDayIndex,
    place_id: session.placeId,
    import_id: session.importId,
    title: session.title,
    started_at: session.startedAt,
    ended_at: session.endedAt,
    utc_offset_min: session.utcOffsetMin,
    updated_at: session.updatedAt,
    sets: session.sets,
  });
}

function buildActivityDetails(session: Session): ActivityDetails {
  const { setCount, totalReps, totalHoldSec } = computeTotals(session.sets);
  const exerciseIds = listExerciseIds(session.sets).filter(id => findCatalogExercise(id));
  const durationSec = getDurationSec(session);
  return { session: { setCount, totalReps, totalHoldSec, durationSec, exerciseIds } };
}

function awardSessionBadges(db: Database, userId: string): Promise<void> {
  return runTransaction(db, transaction => awardBadges(transaction, userId, 'session'));
}

/**
 * Answers a request that changed no workout. It awards badges again, because the first request may
 * have failed between the save and that step.
 */
async function completeReplay(db: Database, session: OwnedSession): Promise<OwnedSession> {
  const row = await db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', session.id)
    .executeTakeFirst();
  const isDeleted = row === undefined;
  if (isDeleted) return session;
  if (row.userId !== session.userId) throw new RefusalError(commonRefusals.forbidden);
  await awardSessionBadges(db, session.userId);
  return toSession(row);
}

export async function saveSession(
  { pool, db }: Context,
  { userId }: Caller,
  sessionId: string,
  input: SessionInput,
): Promise<OwnedSession> {
  const session = { ...parseSessionInput(sessionId, input), userId };
  const [result] = await callSaveSession(pool, [
    serializeRow(session),
    parseCustomExerciseIds(session.sets),
    JSON.stringify(listSessionLoads(session)),
    JSON.stringify(buildActivityDetails(session)),
    XP_AWARDS.session,
  ]);
  if (result?.outcome === 'unknown_exercise')
    throw new RefusalError(sessionRefusals.unknownExercise);
  if (result?.outcome !== 'saved') return completeReplay(db, session);

  const hasReachedBadge = BADGES.some(
    ({ metric, target }) => metric === 'sessions' && target === result.awardCount,
  );
  if (hasReachedBadge) await awardSessionBadges(db, userId);
  return {
    ...session,
    placeId: result.placeId ?? undefined,
    importId: result.importId ?? undefined,
  };
}
