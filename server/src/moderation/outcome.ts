import type { Decision } from '@traction/core/api/moderation';
import type { Submission } from '@traction/core/api/submissions';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import type { Caller } from '../auth/caller';
import type { Database } from '../database/connection';
import { notifyUser } from '../notifications/notify';
import { awardBadges } from '../progress/badges';
import { logDecision } from './decisions';

interface Contribution {
  subject: Submission['subject'];
  id: string;
  placeId: string;
  userId: string | null;
}

interface Outcome {
  status: 'approved' | 'rejected';
  rejectReason: string | null;
}

export function createNotFoundError(): RefusalError {
  return new RefusalError(commonRefusals.notFound);
}

export function toOutcome({ decision, reason }: Decision): Outcome {
  return decision === 'approve'
    ? { status: 'approved', rejectReason: null }
    : { status: 'rejected', rejectReason: reason || null };
}

/** The last step of a decision on a contribution: the log, the author's notice and their badges. */
export async function publishDecision(
  transaction: Database,
  moderator: Caller,
  { subject, id, placeId, userId }: Contribution,
  input: Decision,
): Promise<void> {
  const reason = input.reason || null;
  await logDecision(transaction, moderator, {
    queue: `${subject}s`,
    targetId: id,
    action: input.decision,
    reason,
  });
  if (userId === null) return;

  const outcome = toOutcome(input).status;
  await notifyUser(transaction, userId, {
    kind: 'contribution',
    subject,
    outcome,
    placeId,
    reason,
  });
  if (outcome === 'approved') await awardBadges(transaction, userId, 'contribution');
}
