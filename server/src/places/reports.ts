import type { Report, ReportInput } from '@traction/core/api/reports';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { runContribution } from './contribution';
import { assertWithinPendingLimit } from './submissions';

export function createReport(
  { db }: Context,
  { userId }: Caller,
  placeId: string,
  { kind, note }: ReportInput,
): Promise<Report> {
  return runContribution(db, userId, placeId, async (transaction, place) => {
    const editedReport = await transaction
      .updateTable('reports')
      .set({ note })
      .where('placeId', '=', place.id)
      .where('userId', '=', userId)
      .where('kind', '=', kind)
      .where('status', '=', 'open')
      .returningAll()
      .executeTakeFirst();
    if (editedReport) return editedReport;

    const report = await transaction
      .insertInto('reports')
      .values({ placeId: place.id, userId, kind, note })
      .returningAll()
      .executeTakeFirstOrThrow();
    await assertWithinPendingLimit(transaction, userId);
    return report;
  });
}
