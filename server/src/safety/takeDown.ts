import { safetyRefusals, type ContentDecision, type ReportTarget } from '@traction/core/api/safety';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { foldText } from '@traction/core/text';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { removeEvent } from '../events/cancellation';
import { deleteMedia } from '../media/lifecycle';
import { assertCanDecide, logDecision } from '../moderation/decisions';
import { notifyUser } from '../notifications/notify';
import { removePhoto, removeReview } from '../places/removal';
import { revokeRecord } from '../records/judging';
import { findPublishedContent } from './reports';
import { applySuspension } from './suspensions';

async function resetProfile(transaction: Database, userId: string): Promise<void> {
  const displayName = `Athlete ${userId.slice(0, 4).toUpperCase()}`;
  const { avatarMediaId } = await transaction
    .updateTable('users')
    .set({ displayName, searchName: foldText(displayName) })
    .where('id', '=', userId)
    .returning('avatarMediaId')
    .executeTakeFirstOrThrow();
  if (avatarMediaId) await deleteMedia(transaction, [avatarMediaId]);
}

const CONTENT_REMOVERS = {
  athlete: resetProfile,
  review: removeReview,
  photo: removePhoto,
  event: removeEvent,
};

/** Removes `target`, unless it is already gone, and tells its author why. */
async function takeDownContent(
  transaction: Database,
  moderator: Caller,
  target: ReportTarget,
  reason: string,
): Promise<void> {
  const content = await findPublishedContent(transaction, target);
  if (!content) return;
  if (target.kind === 'video') {
    // A revocation sends its own notification.
    await revokeRecord(transaction, moderator, target.id, reason);
    return;
  }

  await CONTENT_REMOVERS[target.kind](transaction, target.id, reason);
  if (content.authorId) {
    const subject = target.kind === 'athlete' ? 'profile' : target.kind;
    await notifyUser(transaction, content.authorId, { kind: 'enforcement', subject, reason });
  }
}

export async function decideContentReport(
  { db, callers }: Context,
  moderator: Caller,
  reportId: string,
  input: ContentDecision,
): Promise<void> {
  const { decision, suspendsAuthor = false } = input;
  const reason = input.reason ?? '';
  const isApproved = decision === 'approve';
  if (isApproved && reason === '') throw new RefusalError(safetyRefusals.reasonRequired);

  const authorId = await runTransaction(db, async transaction => {
    const report = await transaction
      .selectFrom('contentReports')
      .selectAll()
      .where('id', '=', reportId)
      .forUpdate()
      .executeTakeFirst();
    if (!report) throw new RefusalError(commonRefusals.notFound);
    const isPending = report.status === 'open';
    assertCanDecide(moderator, { authorId: report.authorId, isPending });
    assertCanDecide(moderator, { authorId: report.reporterId, isPending });

    await transaction
      .updateTable('contentReports')
      .set({ status: isApproved ? 'resolved' : 'dismissed' })
      .where('targetId', '=', report.targetId)
      .where('kind', '=', report.kind)
      .where('status', '=', 'open')
      .execute();
    await logDecision(transaction, moderator, {
      queue: 'content',
      targetId: reportId,
      action: decision,
      reason: reason || null,
    });
    if (isApproved) {
      await takeDownContent(
        transaction,
        moderator,
        { kind: report.kind, id: report.targetId },
        reason,
      );
    }
    if (isApproved && suspendsAuthor && report.authorId) {
      await applySuspension(transaction, moderator, report.authorId, reason);
    }
    return report.authorId;
  });
  if (authorId) callers.evictUser(authorId);
}
