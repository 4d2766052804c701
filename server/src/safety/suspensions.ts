import { idSchema } from '@traction/core/api/fields';
import type { Page, PageQuery } from '@traction/core/api/page';
import { safetyRefusals, type Suspension } from '@traction/core/api/safety';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { NotNull } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { buildPage, decodeCursor } from '../database/pagination';
import { runTransaction } from '../database/transaction';
import { cancelEventsByOrganizer } from '../events/cancellation';
import { logDecision } from '../moderation/decisions';
import { notifyUser } from '../notifications/notify';
import { ATHLETE_COLUMNS, toAthlete } from '../users/athlete';

export async function applySuspension(
  transaction: Database,
  moderator: Caller,
  userId: string,
  reason: string,
): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select(['role', 'suspensionReason'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!user) throw new RefusalError(commonRefusals.notFound);
  if (user.role === 'moderator') throw new RefusalError(safetyRefusals.moderatorSuspension);
  if (user.suspensionReason === reason) return;

  await transaction
    .updateTable('users')
    .set({ suspensionReason: reason })
    .where('id', '=', userId)
    .execute();
  await cancelEventsByOrganizer(transaction, userId);
  await notifyUser(transaction, userId, { kind: 'enforcement', subject: 'account', reason });
  await logDecision(transaction, moderator, {
    queue: 'suspensions',
    targetId: userId,
    action: 'suspend',
    reason,
  });
}

export async function suspendAthlete(
  { db, callers }: Context,
  moderator: Caller,
  userId: string,
  reason: string,
): Promise<void> {
  await runTransaction(db, transaction => applySuspension(transaction, moderator, userId, reason));
  callers.evictUser(userId);
}

export async function liftSuspension(
  { db, callers }: Context,
  moderator: Caller,
  userId: string,
): Promise<void> {
  await runTransaction(db, async transaction => {
    const user = await transaction
      .updateTable('users')
      .set({ suspensionReason: null })
      .where('id', '=', userId)
      .where('suspensionReason', 'is not', null)
      .returning('id')
      .executeTakeFirst();
    if (!user) return;
    await logDecision(transaction, moderator, {
      queue: 'suspensions',
      targetId: userId,
      action: 'lift',
    });
  });
  callers.evictUser(userId);
}

export async function listSuspensions(
  { db, settings }: Context,
  { cursor, limit }: PageQuery,
): Promise<Page<Suspension>> {
  const cursorId = decodeCursor(idSchema, cursor);
  const rows = await db
    .selectFrom('users')
    .select([...ATHLETE_COLUMNS, 'suspensionReason'])
    .where('suspensionReason', 'is not', null)
    .$narrowType<{ suspensionReason: NotNull }>()
    .$if(cursorId !== null, query => query.where('users.id', '>', cursorId))
    .orderBy('users.id')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => ({ athlete: toAthlete(settings, row), reason: row.suspensionReason }),
    row => row.athleteId,
  );
}
