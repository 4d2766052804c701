import { moderationRefusals } from '@traction/core/api/moderation';
import { RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';

interface Submission {
  authorId: string | null;
  isPending: boolean;
}

interface LogEntry {
  queue: string;
  targetId: string;
  action: string;
  reason?: string | null;
}

/** Call with the submission's row locked, so that one of two concurrent decisions is refused. */
export function assertCanDecide(moderator: Caller, submission: Submission): void {
  if (submission.authorId === moderator.userId) {
    throw new RefusalError(moderationRefusals.ownSubmission);
  }
  if (!submission.isPending) throw new RefusalError(moderationRefusals.alreadyDecided);
}

export async function logDecision(
  transaction: Database,
  moderator: Caller,
  entry: LogEntry,
): Promise<void> {
  await transaction
    .insertInto('moderationLog')
    .values({ ...entry, moderatorId: moderator.userId })
    .execute();
}
