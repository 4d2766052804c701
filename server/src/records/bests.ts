import type { Page } from '@traction/core/api/page';
import type { SkillBest } from '@traction/core/api/records';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { isNotBlocked } from '../users/athlete';
import { getSkillTier } from './skills';

export async function listBests(
  { db }: Context,
  caller: Caller,
  userId: string,
): Promise<Page<SkillBest>> {
  await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('suspensionReason', 'is', null)
    .where(isNotBlocked(caller.userId, 'users.id'))
    .executeTakeFirstOrThrow(() => new RefusalError(commonRefusals.notFound));
  const rows = await db
    .selectFrom('boardEntries')
    .innerJoin('records', 'records.id', 'boardEntries.recordId')
    .select(['records.id as recordId', 'records.skillId', 'records.value', 'records.createdAt'])
    .where('boardEntries.userId', '=', userId)
    .whereRef('boardEntries.board', '=', 'records.skillId')
    .orderBy('records.tierPoints', 'desc')
    .orderBy('records.createdAt', 'desc')
    .execute();
  const items = rows.map(row => ({ ...row, tier: getSkillTier(row.skillId, row.value) }));
  return { items, nextCursor: null };
}
