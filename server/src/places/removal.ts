import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { deleteMedia } from '../media/lifecycle';

interface ReviewDeletion {
  userId: string;
  placeId: string;
  deletedAt: string;
}

/** Writes the tombstone that rejects every version of the review up to `deletedAt`. */
export async function recordReviewDeletion(
  transaction: Database,
  deletion: ReviewDeletion,
): Promise<void> {
  await transaction
    .insertInto('reviewDeletions')
    .values(deletion)
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'placeId'])
        .doUpdateSet({
          deletedAt: sql`greatest(review_deletions.deleted_at, excluded.deleted_at)`,
        }),
    )
    .execute();
}

/** Deletes a review, if it exists, without an access check. */
export async function removeReview(transaction: Database, reviewId: string): Promise<void> {
  const review = await transaction
    .deleteFrom('reviews')
    .where('id', '=', reviewId)
    .returning(['userId', 'placeId', sql<string>`greatest(updated_at, now())`.as('deletedAt')])
    .executeTakeFirst();
  if (review?.userId) await recordReviewDeletion(transaction, { ...review, userId: review.userId });
}

/** Marks a photo as rejected, if it exists, and deletes its files, without an access check. */
export async function removePhoto(
  transaction: Database,
  photoId: string,
  rejectReason: string | null = null,
): Promise<void> {
  const photo = await transaction
    .updateTable('photos')
    .set({ status: 'rejected', rejectReason })
    .where('id', '=', photoId)
    .returning('mediaId')
    .executeTakeFirst();
  if (photo?.mediaId) await deleteMedia(transaction, [photo.mediaId]);
}
