import type { User, UserUpdate } from '@traction/core/api/users';
import { GOALS } from '@traction/core/profile';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { foldText } from '@traction/core/text';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { attachMedia, deleteMedia, setMediaVisibility } from '../media/lifecycle';
import type { Settings } from '../settings';
import { toAthlete } from './athlete';

function createDeletedUserError(): RefusalError {
  return new RefusalError(commonRefusals.unauthenticated);
}

export async function getUser(db: Database, settings: Settings, userId: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(createDeletedUserError);
  return {
    ...row,
    ...toAthlete(settings, { ...row, athleteId: row.id }),
    goals: GOALS.filter(goal => row.goals.includes(goal)),
  };
}

async function replaceAvatar(
  transaction: Database,
  userId: string,
  previousMediaId: string | null,
  mediaId: string | null,
): Promise<void> {
  if (mediaId === previousMediaId) return;
  if (mediaId) {
    await attachMedia(transaction, userId, 'photo', [mediaId]);
    await setMediaVisibility(transaction, [mediaId], 'public');
  }
  if (previousMediaId) await deleteMedia(transaction, [previousMediaId]);
}

export async function updateUser(
  context: Context,
  { userId }: Caller,
  update: UserUpdate,
): Promise<User> {
  const user = await runTransaction(context.db, async transaction => {
    const current = await transaction
      .selectFrom('users')
      .select(['displayName', 'avatarMediaId', 'isOnboarded'])
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createDeletedUserError);
    const displayName = update.displayName ?? current.displayName;
    const isOnboarded = update.isOnboarded || current.isOnboarded;
    if (isOnboarded && displayName === '') {
      throw new RefusalError(commonRefusals.invalidRequest);
    }
    if (update.avatarMediaId !== undefined) {
      await replaceAvatar(transaction, userId, current.avatarMediaId, update.avatarMediaId);
    }
    await transaction
      .updateTable('users')
      .set({ ...update, isOnboarded, searchName: foldText(displayName) })
      .where('id', '=', userId)
      .execute();
    return getUser(transaction, context.settings, userId);
  });
  context.callers.evictUser(userId);
  return user;
}
