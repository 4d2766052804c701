import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@traction/core/api/page';
import type { ListedReview, Review, ReviewInput } from '@traction/core/api/reviews';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { sql } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { awardBadges } from '../progress/badges';
import { awardXp } from '../progress/xp';
import { isNotBlocked, isNotSuspended } from '../users/athlete';
import { attachAuthors } from './authors';
import { runContribution } from './contribution';
import { recordReviewDeletion } from './removal';
import { selectTimePage } from './timePage';
import { getVisiblePlace } from './visibility';

type OwnReview = Review & { userId: string };

export async function listReviews(
  context: Context,
  caller: Caller,
  placeId: string,
  pageQuery: PageQuery,
): Promise<Page<ListedReview>> {
  const place = await getVisiblePlace(context.db, caller, placeId);
  const reviews = context.db
    .selectFrom('reviews')
    .selectAll()
    .where('placeId', '=', place.id)
    .where(isNotBlocked(caller.userId, 'reviews.userId'))
    .where(isNotSuspended('reviews.userId'));
  return attachAuthors(context, await selectTimePage(context.db, reviews, 'desc', pageQuery));
}

async function isVersionDeleted(transaction: Database, review: OwnReview): Promise<boolean> {
  const deletion = await transaction
    .selectFrom('reviewDeletions')
    .select('deletedAt')
    .where('userId', '=', review.userId)
    .where('placeId', '=', review.placeId)
    .executeTakeFirst();
  return deletion !== undefined && review.updatedAt <= deletion.deletedAt;
}

/** Pays once per place, counting the duplicates that were merged into it. */
async function awardReviewXp(
  transaction: Database,
  { userId, placeId }: OwnReview,
): Promise<number> {
  const duplicateAward = await transaction
    .selectFrom('xpAwards')
    .innerJoin('places', 'places.id', 'xpAwards.refId')
    .select('refId')
    .where('userId', '=', userId)
    .where('cause', '=', 'review')
    .where('mergedIntoId', '=', placeId)
    .executeTakeFirst();
  return duplicateAward ? 0 : awardXp(transaction, userId, 'review', placeId);
}

/** Returns the XP awarded. */
async function insertReview(transaction: Database, review: OwnReview): Promise<number> {
  await transaction
    .insertInto('reviews')
    .values(review)
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new RefusalError(commonRefusals.forbidden));
  const xpAwarded = await awardReviewXp(transaction, review);
  await awardBadges(transaction, review.userId, 'review');
  return xpAwarded;
}

export function saveReview(
  { db }: Context,
  { userId }: Caller,
  placeId: string,
  input: ReviewInput,
): Promise<Review & { xpAwarded: number }> {
  const now = new Date().toISOString();
  const { id = randomUUID(), stars, text, createdAt = now, updatedAt = createdAt } = input;
  const version = { stars, text, updatedAt };

  return runContribution(db, userId, placeId, async (transaction, place) => {
    const storedReview = await transaction
      .selectFrom('reviews')
      .selectAll()
      .where('userId', '=', userId)
      .where('placeId', '=', place.id)
      .forNoKeyUpdate()
      .executeTakeFirst();

    if (!storedReview) {
      // A future createdAt would pin the review to the top of the list.
      const review = {
        ...version,
        id,
        userId,
        placeId: place.id,
        createdAt: createdAt < now ? createdAt : now,
      };
      const isLateReplay = await isVersionDeleted(transaction, review);
      return { ...review, xpAwarded: isLateReplay ? 0 : await insertReview(transaction, review) };
    }
    if (updatedAt < storedReview.updatedAt) return { ...storedReview, xpAwarded: 0 };
    await transaction
      .updateTable('reviews')
      .set(version)
      .where('id', '=', storedReview.id)
      .execute();
    return { ...storedReview, ...version, xpAwarded: 0 };
  });
}

/** Without `deletedAt`, deletes the stored review whatever its version. */
export function deleteReview(
  { db }: Context,
  { userId }: Caller,
  placeId: string,
  deletedAt: string | undefined,
): Promise<void> {
  return runContribution(db, userId, placeId, async (transaction, place) => {
    const deletedReview = await transaction
      .deleteFrom('reviews')
      .where('userId', '=', userId)
      .where('placeId', '=', place.id)
      .where('updatedAt', '<=', deletedAt ?? 'infinity')
      .returning(sql<string>`greatest(updated_at, now())`.as('deletedAt'))
      .executeTakeFirst();
    await recordReviewDeletion(transaction, {
      userId,
      placeId: place.id,
      deletedAt: deletedAt ?? deletedReview?.deletedAt ?? new Date().toISOString(),
    });
  });
}
