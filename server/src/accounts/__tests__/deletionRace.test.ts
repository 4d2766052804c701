import { accountRoutes } from '@traction/core/api/accounts';
import { DAY_MS } from '@traction/core/duration';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { createAthletes, followAthlete } from '../../../../test/support/community';
import { getTimeFromNow } from '../../../../test/support/contributions';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function isLockAwaited() {
  const { rows } = await sql`
    select pid from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(server.db);
  return rows.length > 0;
}

test('cancels an event that commits while its organizer is being deleted', async () => {
  const athlete = await server.createAthlete();
  const { id: placeId } = await server.insertPlace();
  const event = { placeId, title: 'Meetup', capacity: 5, startsAt: getTimeFromNow(DAY_MS) };
  const transaction = await server.db.startTransaction().execute();
  await transaction
    .insertInto('events')
    .values({ ...event, organizerId: athlete.id })
    .execute();

  const deletion = athlete.call(accountRoutes.deleteAccount);
  await vi.waitUntil(isLockAwaited, { timeout: 30_000 });
  await transaction.commit().execute();
  await deletion;

  expect(await server.db.selectFrom('events').select('status').execute()).toEqual([
    { status: 'cancelled' },
  ]);
});

test('deletes at once several accounts that follow each other', async () => {
  const athletes = await createAthletes(server, 6);
  for (const follower of athletes) {
    for (const followee of athletes)
      if (followee !== follower) await followAthlete(follower, followee);
  }

  const responses = await Promise.all(
    athletes.map(athlete => athlete.send(accountRoutes.deleteAccount)),
  );

  expect(responses.map(response => response.status)).toEqual(Array(6).fill(204));
});
