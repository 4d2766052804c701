import { z } from 'zod';
import { TIERS } from '../tiers';

export const ACTIVITY_KINDS = ['record', 'session', 'checkin', 'badge'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/**
 * What a feed card shows, stored with the activity so that the feed joins no source table.
 * The key that is set equals the activity's kind; a check-in has none.
 */
export const activityDetailsSchema = z
  .object({
    record: z.object({ skillId: z.string(), value: z.int(), tier: z.enum(TIERS).nullable() }),
    session: z.object({
      setCount: z.int(),
      totalReps: z.int(),
      totalHoldSec: z.int(),
      durationSec: z.int(),
      /** Catalog exercises only: an athlete's own exercises are private. */
      exerciseIds: z.array(z.string()),
    }),
    badge: z.object({ code: z.string() }),
  })
  .partial();
export type ActivityDetails = z.output<typeof activityDetailsSchema>;
