import { randomUUID } from 'node:crypto';
import { getTimeFromNow } from '../../support/contributions';
import { PARIS } from '../../support/testServer';
import {
  ANYONE,
  ATHLETES,
  defineRule,
  GUESTS,
  NOBODY,
  OWNER_AND_MODERATOR,
  OWNER_ELSE_FORBIDDEN,
  OWNER_ELSE_NOT_FOUND,
} from './rule';
import { insertUpload } from './scene';

const PLACE_INPUT = { type: 'park', name: 'New Park', ...PARIS };

const PENDING_PLACE_VIEWERS = { ...OWNER_AND_MODERATOR, guest: 404 };
const NO_ATHLETE = { ...OWNER_ELSE_NOT_FOUND, owner: 404 };

/** For a route that any athlete may call on an approved place, and nobody on a pending one. */
function defineApprovedPlaceRules(routeName, parts = {}) {
  return [
    defineRule(routeName, ATHLETES, { ...parts, resource: 'place' }),
    defineRule(routeName, NO_ATHLETE, { ...parts, resource: 'pendingPlace' }),
  ];
}

function createCheckIn(id = randomUUID()) {
  return { id, ...PARIS, at: getTimeFromNow(0) };
}

export const PLACE_RULES = [
  defineRule('GET /places', GUESTS, { query: { bbox: [2.35, 48.85, 2.36, 48.86], zoom: 16 } }),
  defineRule('GET /places', GUESTS, { query: { bbox: [-5, 42, 8, 51], zoom: 5 } }),
  defineRule('GET /places/nearest', GUESTS, { query: PARIS }),
  defineRule('GET /places/search', GUESTS, { query: { q: 'park', ...PARIS } }),
  defineRule('GET /places/duplicates', ATHLETES, { query: { type: 'park', ...PARIS } }),
  defineRule('GET /geo/reverse', GUESTS, { query: PARIS }),
  defineRule('GET /geo/position', GUESTS),

  defineRule('GET /places/:id', GUESTS, { resource: 'place' }),
  defineRule('GET /places/:id', PENDING_PLACE_VIEWERS, { resource: 'pendingPlace' }),
  defineRule('GET /places/:id/photos', GUESTS, { resource: 'place' }),
  defineRule('GET /places/:id/photos', PENDING_PLACE_VIEWERS, { resource: 'pendingPlace' }),
  defineRule('GET /places/:id/reviews', ATHLETES, { resource: 'place' }),
  defineRule('GET /places/:id/reviews', OWNER_AND_MODERATOR, { resource: 'pendingPlace' }),
  defineRule('GET /places/:id/events', ATHLETES, { resource: 'place' }),
  defineRule('GET /places/:id/events', OWNER_AND_MODERATOR, { resource: 'pendingPlace' }),
  defineRule('GET /share/places/:id', ANYONE, { resource: 'place' }),
  defineRule('GET /share/places/:id', NOBODY, { resource: 'pendingPlace' }),
  ...defineApprovedPlaceRules('GET /places/:id/leaders'),
  defineRule('GET /me/favorites', ATHLETES),
  defineRule('GET /me/submissions', ATHLETES),

  defineRule('POST /places', ATHLETES, { body: PLACE_INPUT }),
  ...defineApprovedPlaceRules('PUT /places/:id/votes/:equipment', {
    params: { equipment: 'rings' },
    body: { present: true },
  }),
  ...defineApprovedPlaceRules('DELETE /places/:id/votes/:equipment', {
    params: { equipment: 'rings' },
  }),
  ...defineApprovedPlaceRules('PUT /places/:id/review', { body: { stars: 3 } }),
  ...defineApprovedPlaceRules('DELETE /places/:id/review', {
    query: async scene => ({ deletedAt: (await scene.get('review')).updatedAt }),
  }),
  ...defineApprovedPlaceRules('PUT /places/:id/favorite'),
  ...defineApprovedPlaceRules('DELETE /places/:id/favorite'),
  ...defineApprovedPlaceRules('POST /places/:id/check-ins', { body: () => createCheckIn() }),
  ...defineApprovedPlaceRules('POST /places/:id/reports', { body: { kind: 'other' } }),
  ...defineApprovedPlaceRules('POST /places/:id/corrections', {
    body: { kind: 'details', name: 'Renamed Park', position: PARIS },
  }),
  ...defineApprovedPlaceRules('POST /places/:id/photos', {
    body: async (scene, userId) => ({ mediaIds: [await insertUpload(scene, userId)] }),
  }),
  defineRule('DELETE /photos/:id', OWNER_ELSE_NOT_FOUND, { resource: 'photo' }),

  // These bodies reuse the client-made id of one of the owner's rows.
  defineRule('POST /places', OWNER_ELSE_FORBIDDEN, {
    body: async scene => ({ ...PLACE_INPUT, id: (await scene.get('pendingPlace')).id }),
  }),
  defineRule('PUT /places/:id/review', OWNER_ELSE_FORBIDDEN, {
    resource: 'place',
    body: async scene => ({ id: (await scene.get('review')).id, stars: 1 }),
  }),
  defineRule('POST /places/:id/check-ins', OWNER_ELSE_FORBIDDEN, {
    resource: 'place',
    body: async scene => createCheckIn((await scene.get('checkIn')).id),
  }),
  defineRule('POST /places/:id/corrections', OWNER_ELSE_FORBIDDEN, {
    resource: 'place',
    body: async scene => ({ id: (await scene.get('correction')).id, kind: 'gone' }),
  }),
];
