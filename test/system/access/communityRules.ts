import { DAY_MS } from '@traction/core/duration';
import { getTimeFromNow } from '../../support/contributions';
import { PARIS } from '../../support/testServer';
import { ATHLETES, defineRule, OWNER_ELSE_NOT_FOUND, UNBLOCKED } from './rule';

const ORGANIZER = { ...UNBLOCKED, stranger: 403, moderator: 403 };
const OTHER_ATHLETES = { ...ATHLETES, owner: 422 };

// A caller who passes the access check gets a 400, because the request is not an upgrade.
const SOCKET_CLIENTS = { ...ATHLETES, blocked: 400, stranger: 400, owner: 400, moderator: 400 };

const params = { type: 'fire' };

async function createEventInput(scene) {
  const { id: placeId } = await scene.get('place');
  return { placeId, title: 'New Meetup', capacity: 5, startsAt: getTimeFromNow(DAY_MS) };
}

export const COMMUNITY_RULES = [
  defineRule('GET /realtime', SOCKET_CLIENTS),

  defineRule('GET /feed', ATHLETES, { query: { scope: 'friends' } }),
  defineRule('GET /feed', ATHLETES, { query: { scope: 'community' } }),
  defineRule('GET /activities/:id/reactions', UNBLOCKED, { resource: 'sessionActivity' }),
  defineRule('GET /activities/:id/reactions', OWNER_ELSE_NOT_FOUND, {
    resource: 'checkInActivity',
  }),
  defineRule('PUT /activities/:id/reactions/:type', UNBLOCKED, {
    resource: 'sessionActivity',
    params,
  }),
  defineRule('PUT /activities/:id/reactions/:type', OWNER_ELSE_NOT_FOUND, {
    resource: 'checkInActivity',
    params,
  }),
  defineRule('DELETE /activities/:id/reactions/:type', ATHLETES, {
    resource: 'sessionActivity',
    params,
  }),

  defineRule('GET /users/search', ATHLETES, { query: { q: 'persona' } }),
  defineRule('GET /users/suggestions', ATHLETES),
  defineRule('GET /users/:id', UNBLOCKED, { resource: 'owner' }),
  defineRule('GET /users/:id/activities', UNBLOCKED, { resource: 'owner' }),
  defineRule('GET /users/:id/badges', UNBLOCKED, { resource: 'owner' }),
  defineRule('GET /users/:id/followers', UNBLOCKED, { resource: 'owner' }),
  defineRule('GET /users/:id/following', UNBLOCKED, { resource: 'owner' }),
  defineRule('PUT /users/:id/follow', { ...OTHER_ATHLETES, blocked: 404 }, { resource: 'owner' }),
  defineRule('DELETE /users/:id/follow', ATHLETES, { resource: 'owner' }),

  defineRule('GET /me/blocks', ATHLETES),
  defineRule('PUT /users/:id/block', OTHER_ATHLETES, { resource: 'owner' }),
  defineRule('DELETE /users/:id/block', ATHLETES, { resource: 'owner' }),
  // A block does not protect its author from being reported.
  defineRule('POST /content-reports', OTHER_ATHLETES, {
    async body(scene) {
      return { target: { kind: 'athlete', id: (await scene.get('owner')).id }, category: 'spam' };
    },
  }),

  defineRule('GET /events', ATHLETES, { query: PARIS }),
  defineRule('GET /me/events', ATHLETES),
  defineRule('GET /events/:id', UNBLOCKED, { resource: 'event' }),
  defineRule('POST /events', ATHLETES, { body: createEventInput }),
  defineRule('POST /events', ORGANIZER, {
    async body(scene) {
      return { ...(await createEventInput(scene)), id: (await scene.get('event')).id };
    },
  }),
  defineRule('PATCH /events/:id', ORGANIZER, { resource: 'event', body: { title: 'Renamed' } }),
  defineRule('POST /events/:id/cancel', ORGANIZER, { resource: 'event' }),
  defineRule('POST /events/:id/join', UNBLOCKED, { resource: 'event' }),
  defineRule('POST /events/:id/leave', { ...UNBLOCKED, owner: 409 }, { resource: 'event' }),
  defineRule('PUT /events/:id/seat-alert', UNBLOCKED, { resource: 'fullEvent' }),
  defineRule('DELETE /events/:id/seat-alert', UNBLOCKED, { resource: 'event' }),
];
