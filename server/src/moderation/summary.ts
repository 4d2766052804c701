import { MAX_QUEUE_COUNT, type ModerationSummary } from '@traction/core/api/moderation';
import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { selectContentQueue } from '../safety/reportQueue';
import { selectPendingCorrections } from './correctionQueue';
import { selectPendingPhotos } from './photoQueue';
import { selectPendingPlaces } from './placeQueue';
import { selectPendingReports } from './reportQueue';

function countRows(rowQuery: Expression<unknown>): RawBuilder<number> {
  return sql`(select count(*) from (select from ${rowQuery} as queue limit ${MAX_QUEUE_COUNT}) as counted)`;
}

/** Like the queues, the counts leave out the moderator's own submissions. */
export function getSummary({ db }: Context, moderator: Caller): Promise<ModerationSummary> {
  const pendingRecords = db
    .selectFrom('records')
    .select('id')
    .where('status', '=', 'pending')
    .where('userId', '<>', moderator.userId);
  return db
    .selectNoFrom([
      countRows(pendingRecords).as('records'),
      countRows(selectPendingPlaces(db, moderator)).as('places'),
      countRows(selectPendingCorrections(db, moderator)).as('corrections'),
      countRows(selectPendingPhotos(db, moderator)).as('photos'),
      countRows(selectPendingReports(db, moderator)).as('reports'),
      countRows(selectContentQueue(db, moderator).select('id')).as('contentReports'),
    ])
    .executeTakeFirstOrThrow();
}
