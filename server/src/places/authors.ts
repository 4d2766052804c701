import type { Page } from '@traction/core/api/page';
import type { Athlete } from '@traction/core/api/users';
import { sql } from 'kysely';
import type { Context } from '../context';
import { ATHLETE_COLUMNS, toAthlete } from '../users/athlete';
import { mapPage } from './timePage';

/** Adds each row's `author`, which is null once the account is deleted. */
export async function attachAuthors<Row extends { userId: string | null }>(
  { db, settings }: Context,
  page: Page<Row>,
): Promise<Page<Row & { author: Athlete | null }>> {
  const users = await db
    .selectFrom('users')
    .select(ATHLETE_COLUMNS)
    .where('id', '=', sql<string>`any(${page.items.map(row => row.userId)})`)
    .execute();
  return mapPage(page, row => {
    const user = users.find(({ athleteId }) => athleteId === row.userId);
    return { ...row, author: user ? toAthlete(settings, user) : null };
  });
}
