import type { Place } from '@traction/core/api/places';
import {
  reviewContentSchema,
  reviewRoutes,
  reviewSchema,
  type ReviewContent,
} from '@traction/core/api/reviews';
import { useEffect } from 'react';
import { useAccount, useQueueEntries } from '../context/AccountContext';
import type { QueueEntry } from '../storage/offlineQueue';
import { createId } from '../utils/createId';
import { updateCachedPlace } from './places';

interface MyReview {
  /** The queued version if there is one, else the server's. Null when a deletion is queued. */
  content: ReviewContent | null;
  queueEntry: QueueEntry | undefined;
  saveReview(content: ReviewContent): Promise<void>;
  deleteReview(): Promise<void>;
}

/** The athlete's review of `place`, written through the offline queue. */
export function useMyReview({ id: placeId, myReview }: Place): MyReview {
  const { queue, queryClient } = useAccount();
  const key = `review:${placeId}`;
  const params = { id: placeId };
  const queueEntry = useQueueEntries().find(entry => entry.key === key);

  // Without this, the previous version would show between the reply and the refetch.
  useEffect(
    () =>
      queue.onResult(({ entry, response }) => {
        if (entry.key !== key || entry.refusal) return;
        updateCachedPlace(queryClient, placeId, {
          myReview: reviewSchema.safeParse(response).data ?? null,
        });
      }),
    [queue, queryClient, key, placeId],
  );

  /** Later than the server's version, even if that came from a phone whose clock is ahead. */
  function createVersion(): string {
    const storedVersionMs = myReview ? Date.parse(myReview.updatedAt) : 0;
    return new Date(Math.max(Date.now(), storedVersionMs + 1)).toISOString();
  }

  return {
    content: queueEntry
      ? (reviewContentSchema.safeParse(queueEntry.request.body).data ?? null)
      : myReview,
    queueEntry,
    saveReview(content) {
      const updatedAt = createVersion();
      const { id, createdAt } = myReview ?? { id: createId(), createdAt: updatedAt };
      const body = { ...content, id, createdAt, updatedAt };
      return queue.enqueue({ kind: 'review', key }, reviewRoutes.saveReview, { params, body });
    },
    deleteReview() {
      const query = { deletedAt: createVersion() };
      return queue.enqueue({ kind: 'review', key }, reviewRoutes.deleteReview, { params, query });
    },
  };
}
