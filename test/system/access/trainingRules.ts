import { randomUUID } from 'node:crypto';
import { buildRecordInput } from '../../support/records';
import { buildSession } from '../../support/sessions';
import {
  ACCOUNTS,
  ATHLETES,
  defineRule,
  OWNER_AND_MODERATOR,
  OWNER_ELSE_FORBIDDEN,
  OWNER_ELSE_NOT_FOUND,
  UNBLOCKED,
} from './rule';
import { PLAN_INPUT } from './scene';

// The owner is the only persona who has Pro.
const PRO_ATHLETES = OWNER_ELSE_FORBIDDEN;

export const TRAINING_RULES = [
  defineRule('GET /exercises', ATHLETES),
  defineRule('GET /plans', ATHLETES),
  defineRule('GET /me/training', ATHLETES),
  defineRule('PUT /me/active-plan', ATHLETES, { body: { planId: null } }),
  defineRule('PUT /exercises/:id/load', OWNER_ELSE_NOT_FOUND, {
    resource: 'exercise',
    body: { loadKg: 10 },
  }),

  // These ids are scoped to the caller, so the owner's id names another row for anyone else.
  defineRule('PUT /exercises/:id', ATHLETES, {
    resource: 'exercise',
    body: { name: 'Renamed Exercise', category: 'Static' },
  }),
  defineRule('PUT /plans/:id', ATHLETES, { resource: 'plan', body: PLAN_INPUT }),
  defineRule('DELETE /plans/:id', ATHLETES, { resource: 'plan' }),
  defineRule('POST /session-imports/:id', ATHLETES, {
    resource: 'sessionImport',
    body: () => ({ sessions: [buildSession()] }),
  }),
  defineRule('DELETE /session-imports/:id', ATHLETES, { resource: 'sessionImport' }),

  defineRule('GET /sessions', ATHLETES),
  defineRule('GET /sessions/changes', ACCOUNTS),
  defineRule('GET /exercises/:id/trend', PRO_ATHLETES, { resource: 'exercise' }),
  defineRule('PUT /sessions/:id', ATHLETES, {
    params: () => ({ id: randomUUID() }),
    body: buildSession(),
  }),
  defineRule('PUT /sessions/:id', OWNER_ELSE_FORBIDDEN, {
    resource: 'session',
    body: buildSession({ updatedAt: '2100-01-01T00:00:00Z' }),
  }),
  defineRule('DELETE /sessions/:id', OWNER_ELSE_FORBIDDEN, { resource: 'session' }),

  defineRule('GET /skills', ATHLETES),
  defineRule('GET /skills/:id/leaderboard', ATHLETES, { params: { id: 'front-lever' } }),
  defineRule('GET /skills/:id/leaderboard', ATHLETES, {
    params: { id: 'front-lever' },
    query: async scene => ({ placeId: (await scene.get('place')).id }),
  }),
  defineRule('GET /categories/:category/leaderboard', ATHLETES, { params: { category: 'Static' } }),
  defineRule('GET /users/:id/bests', UNBLOCKED, { resource: 'owner' }),
  defineRule('GET /me/records', ATHLETES),
  defineRule('GET /records/:id', UNBLOCKED, { resource: 'record' }),
  defineRule('GET /records/:id', OWNER_AND_MODERATOR, { resource: 'pendingRecord' }),
  defineRule('POST /records', ATHLETES, {
    body: ({ server }, id) => buildRecordInput(server, { id }),
  }),
  defineRule('DELETE /records/:id', OWNER_ELSE_NOT_FOUND, { resource: 'pendingRecord' }),
];
