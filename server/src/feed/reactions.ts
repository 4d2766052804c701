import type { AthleteReactions, ReactionType } from '@traction/core/api/feed';
import { idSchema } from '@traction/core/api/fields';
import type { Page, PageQuery } from '@traction/core/api/page';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { buildPage, decodeCursor } from '../database/pagination';
import { defineStatement } from '../database/statement';
import { isVisibleAthlete } from '../people/person';
import { ATHLETE_COLUMNS, toAthlete } from '../users/athlete';
import { buildVisibilityCondition } from './visibility';

interface ReactionKey {
  /** The activity's id. */
  id: string;
  type: ReactionType;
}

const selectVisibleActivity = defineStatement<[viewerId: string, activityId: string], object>(
  'selectVisibleActivity',
  `select 1 from activities join users on users.id = activities.user_id
  where activities.id = $2 and ${buildVisibilityCondition('$1')}`,
);

async function assertActivityVisible(
  { pool }: Context,
  caller: Caller,
  activityId: string,
): Promise<void> {
  const rows = await selectVisibleActivity(pool, [caller.userId, activityId]);
  if (rows.length === 0) throw new RefusalError(commonRefusals.notFound);
}

export async function addReaction(
  context: Context,
  caller: Caller,
  { id, type }: ReactionKey,
): Promise<void> {
  await assertActivityVisible(context, caller, id);
  await context.db
    .insertInto('reactions')
    .values({ activityId: id, userId: caller.userId, type })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function removeReaction(
  { db }: Context,
  caller: Caller,
  { id, type }: ReactionKey,
): Promise<void> {
  await db
    .deleteFrom('reactions')
    .where('activityId', '=', id)
    .where('userId', '=', caller.userId)
    .where('type', '=', type)
    .execute();
}

export async function listReactions(
  context: Context,
  caller: Caller,
  activityId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<AthleteReactions>> {
  await assertActivityVisible(context, caller, activityId);
  const cursorId = decodeCursor(idSchema, cursor);
  const rows = await context.db
    .selectFrom('reactions')
    .innerJoin('users', 'users.id', 'reactions.userId')
    .select(ATHLETE_COLUMNS)
    .select(sql<ReactionType[]>`json_agg(reactions.type order by reactions.type)`.as('types'))
    .where('reactions.activityId', '=', activityId)
    .where(isVisibleAthlete(caller))
    .$if(cursorId !== null, query => query.where('reactions.userId', '>', cursorId))
    .groupBy('users.id')
    .orderBy('users.id')
    .limit(limit + 1)
    .execute();
  return buildPage(
    rows,
    limit,
    row => ({ athlete: toAthlete(context.settings, row), types: row.types }),
    row => row.athleteId,
  );
}
