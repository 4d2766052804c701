import { randomUUID } from 'node:crypto';
import { feedRoutes } from '@traction/core/api/feed';
import { peopleRoutes } from '@traction/core/api/people';
import { safetyRoutes } from '@traction/core/api/safety';
import { sessionRoutes } from '@traction/core/api/sessions';
import { MINUTE_MS } from '@traction/core/duration';
import { buildSession } from './sessions';

export function createAthletes(server, count) {
  return Promise.all(Array.from({ length: count }, () => server.createAthlete()));
}

export function followAthlete(follower, { id }) {
  return follower.call(peopleRoutes.followAthlete, { params: { id } });
}

export function blockAthlete(blocker, { id }) {
  return blocker.call(safetyRoutes.blockAthlete, { params: { id } });
}

/** Creates an author and a viewer who is a 'stranger', 'follower', 'followee' or 'mutual' of theirs. */
export async function createAthletePair(server, relation, whereabouts = 'mutual') {
  const author = await server.createAthlete({ whereabouts });
  const viewer = await server.createAthlete();
  if (['follower', 'mutual'].includes(relation)) await followAthlete(viewer, author);
  if (['followee', 'mutual'].includes(relation)) await followAthlete(author, viewer);
  return { author, viewer };
}

/** Rows of [the author's whereabouts, the viewer's relation, whether the viewer sees them]. */
export const WHEREABOUTS_CASES = [
  ['private', 'mutual', false],
  ['mutual', 'mutual', true],
  ['mutual', 'follower', false],
  ['mutual', 'followee', false],
  ['followers', 'follower', true],
  ['followers', 'stranger', false],
];

export function insertActivity(server, author, columns = {}) {
  return server.db
    .insertInto('activities')
    .values({ userId: author.id, kind: 'session', refId: randomUUID(), ...columns })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Saves a workout that has just ended, through the API. */
export function postWorkout(athlete, overrides = {}) {
  const session = buildSession({
    startedAt: new Date(Date.now() - 45 * MINUTE_MS).toISOString(),
    ...overrides,
  });
  return athlete.call(sessionRoutes.saveSession, { params: { id: session.id }, body: session });
}

export async function listFeedItems(viewer, scope = 'friends') {
  return (await viewer.call(feedRoutes.listFeed, { query: { scope } })).items;
}

/** Follows `nextCursor` to the end of a list. */
export async function listAllItems(client, route, { params, query }) {
  const items = [];
  let cursor;
  do {
    const page = await client.call(route, { params, query: { ...query, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export function getIds(items) {
  return items.map(item => item.id);
}
