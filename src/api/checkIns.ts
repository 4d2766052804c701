import { checkInInputSchema, checkInRoutes, type CheckInInput } from '@traction/core/api/checkIns';
import type { Place } from '@traction/core/api/places';
import { userRoutes } from '@traction/core/api/users';
import { CHECK_IN_INTERVAL_MS } from '@traction/core/checkIn';
import type { WhereaboutsAudience } from '@traction/core/profile';
import { useEffect } from 'react';
import { useAccount, useQueueEntries } from '../context/AccountContext';
import { useAuth } from '../context/AuthContext';
import type { QueueEntry } from '../storage/offlineQueue';
import { updateCachedPlace } from './places';

interface MyCheckIn {
  /** True when a stored or queued check-in is too recent to allow another. */
  isCheckedIn: boolean;
  /** The athlete's unsent and refused check-ins at the place. */
  queueEntries: QueueEntry[];
  queueCheckIn(input: CheckInInput, audience?: WhereaboutsAudience): Promise<void>;
}

function getCheckInTime(entry: QueueEntry): string {
  return checkInInputSchema.parse(entry.request.body).at;
}

function isRecent(at: string | null): boolean {
  return at !== null && Date.now() - Date.parse(at) < CHECK_IN_INTERVAL_MS;
}

/** The athlete's check-in at `place`, written through the offline queue. */
export function useMyCheckIn({ id: placeId, lastCheckInAt }: Place): MyCheckIn {
  const { queue, queryClient } = useAccount();
  const { user, setUser } = useAuth();
  const keyPrefix = `checkIn:${placeId}:`;
  const queueEntries = useQueueEntries().filter(entry => entry.key.startsWith(keyPrefix));
  const queuedTimes = queueEntries.filter(entry => !entry.refusal).map(getCheckInTime);

  useEffect(
    () =>
      queue.onResult(({ entry }) => {
        if (!entry.key.startsWith(keyPrefix) || entry.refusal) return;
        updateCachedPlace(queryClient, placeId, { lastCheckInAt: getCheckInTime(entry) });
      }),
    [queue, queryClient, keyPrefix, placeId],
  );

  return {
    isCheckedIn: [lastCheckInAt, ...queuedTimes].some(isRecent),
    queueEntries,
    async queueCheckIn(body, audience) {
      if (user && audience && audience !== user.whereabouts) {
        // The queue sends in order, so the server applies the audience before the check-in exists.
        await queue.enqueue({ kind: 'settings', key: 'whereabouts' }, userRoutes.updateMe, {
          body: { whereabouts: audience },
        });
        setUser({ ...user, whereabouts: audience });
      }
      for (const entry of queueEntries) {
        if (entry.refusal) await queue.discard(entry.key);
      }
      const target = { kind: 'checkIn', key: keyPrefix + body.id } as const;
      await queue.enqueue(target, checkInRoutes.createCheckIn, { params: { id: placeId }, body });
    },
  };
}
