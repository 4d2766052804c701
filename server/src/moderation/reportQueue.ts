import type { Page, PageQuery } from '@traction/core/api/page';
import type { PendingReport, ReportDecision } from '@traction/core/api/placeModeration';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import { assertCanDecide, logDecision } from './decisions';
import { createNotFoundError, publishDecision, toOutcome } from './outcome';
import { selectQueuePage } from './queuePage';

export function selectPendingReports(db: Database, moderator: Caller) {
  return db
    .selectFrom('reports')
    .selectAll()
    .where('status', '=', 'open')
    .where('userId', '<>', moderator.userId);
}

export function listPendingReports(
  context: Context,
  moderator: Caller,
  pageQuery: PageQuery,
): Promise<Page<PendingReport>> {
  return selectQueuePage(context, selectPendingReports(context.db, moderator), pageQuery);
}

export function decideReport(
  { db }: Context,
  moderator: Caller,
  reportId: string,
  input: ReportDecision,
): Promise<void> {
  return runTransaction(db, async transaction => {
    const report = await transaction
      .selectFrom('reports')
      .selectAll()
      .where('id', '=', reportId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(createNotFoundError);
    assertCanDecide(moderator, { authorId: report.userId, isPending: report.status === 'open' });

    const isApproved = input.decision === 'approve';
    await transaction
      .updateTable('reports')
      .set({
        status: isApproved ? 'resolved' : 'dismissed',
        rejectReason: toOutcome(input).rejectReason,
      })
      .where('id', '=', reportId)
      .execute();
    if (isApproved && input.notice) {
      const { placeId, kind } = report;
      // A place shows one notice of each kind.
      await transaction
        .deleteFrom('notices')
        .where('placeId', '=', placeId)
        .where('kind', '=', kind)
        .execute();
      await transaction
        .insertInto('notices')
        .values({ ...input.notice, placeId, kind })
        .execute();
    }
    await publishDecision(transaction, moderator, { ...report, subject: 'report' }, input);
  });
}

export function endNotice({ db }: Context, moderator: Caller, noticeId: string): Promise<void> {
  return runTransaction(db, async transaction => {
    const { placeId } = await transaction
      .deleteFrom('notices')
      .where('id', '=', noticeId)
      .returning('placeId')
      .executeTakeFirstOrThrow(createNotFoundError);
    await logDecision(transaction, moderator, {
      queue: 'notices',
      targetId: placeId,
      action: 'end',
    });
  });
}
