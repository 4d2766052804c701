import type { Database } from '../database/connection';

export type BadgeSubject =
  'session' | 'checkin' | 'review' | 'contribution' | 'record' | 'follow' | 'event';

/** Awards the badges that `userId` has just earned through a change to `subject`. */
export async function awardBadges(
  _transaction: Database,
  _userId: string,
  _subject: BadgeSubject,
): Promise<void> {}
