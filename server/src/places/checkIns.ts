import { checkInRefusals, type CheckIn, type CheckInInput } from '@traction/core/api/checkIns';
import {
  CHECK_IN_INTERVAL_MS,
  isCheckInTimeValid,
  isWithinCheckInRadius,
} from '@traction/core/checkIn';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { upsertActivity } from '../feed/activities';
import { awardBadges } from '../progress/badges';
import { awardXp } from '../progress/xp';
import { runContribution } from './contribution';

type CheckInRow = Omit<CheckIn, 'xpAwarded'>;

/** The interval runs both ways, because replays arrive out of order. */
async function assertIntervalIsFree(transaction: Database, checkIn: CheckInRow): Promise<void> {
  const atMs = Date.parse(checkIn.at);
  const conflictingCheckIn = await transaction
    .selectFrom('checkIns')
    .select('id')
    .where('userId', '=', checkIn.userId)
    .where('placeId', '=', checkIn.placeId)
    .where('at', '>', new Date(atMs - CHECK_IN_INTERVAL_MS).toISOString())
    .where('at', '<', new Date(atMs + CHECK_IN_INTERVAL_MS).toISOString())
    .executeTakeFirst();
  if (conflictingCheckIn) throw new RefusalError(checkInRefusals.tooSoon);
}

async function insertCheckIn(transaction: Database, checkIn: CheckInRow): Promise<CheckIn> {
  const { id, userId, placeId, at } = checkIn;
  await transaction
    .insertInto('checkIns')
    .values(checkIn)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new RefusalError(commonRefusals.forbidden));
  const xpAwarded = await awardXp(transaction, userId, 'checkin', id);
  await upsertActivity(transaction, { userId, kind: 'checkin', refId: id, placeId, createdAt: at });
  await awardBadges(transaction, userId, 'checkin');
  return { ...checkIn, xpAwarded };
}

export function createCheckIn(
  { db }: Context,
  { userId }: Caller,
  placeId: string,
  input: CheckInInput,
): Promise<CheckIn> {
  return runContribution(db, userId, placeId, async (transaction, place) => {
    const storedCheckIn = await transaction
      .selectFrom('checkIns')
      .selectAll()
      .where('id', '=', input.id)
      .executeTakeFirst();
    if (storedCheckIn?.userId === userId) return { ...storedCheckIn, xpAwarded: 0 };

    if (!isCheckInTimeValid(input.at, Date.now()))
      throw new RefusalError(checkInRefusals.invalidTime);
    if (!isWithinCheckInRadius(input, place)) throw new RefusalError(checkInRefusals.tooFar);
    const checkIn = { id: input.id, userId, placeId: place.id, at: input.at };
    await assertIntervalIsFree(transaction, checkIn);
    return insertCheckIn(transaction, checkIn);
  });
}
