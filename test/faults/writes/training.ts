import { recordRoutes } from '@traction/core/api/records';
import { sessionRoutes } from '@traction/core/api/sessions';
import { trainingRoutes } from '@traction/core/api/training';
import { insertVideo } from '../../../dev/server/videos';
import { buildSession, buildSets } from '../../support/sessions';

export const SKILL_IDS = ['front-lever', 'planche', 'muscle-up'];

function saveSession({ random, createVersion }, athlete, id) {
  const repCounts = Array.from({ length: random.drawInteger(1, 20) }, () =>
    random.drawInteger(1, 30),
  );
  const body = buildSession({ id, sets: buildSets('dip', repCounts), updatedAt: createVersion() });
  return {
    route: sessionRoutes.saveSession,
    input: { params: { id }, body },
    canArriveLate: true,
    recordEffects(ledger) {
      ledger.setRow('sessions', [athlete.id, id], repCounts);
      ledger.setRow('activities', [athlete.id, id], 'session');
      ledger.awardXp(athlete, 'session', id);
    },
  };
}

export function createSession(world, athlete) {
  const id = world.random.drawId();
  athlete.sessionIds.push(id);
  return saveSession(world, athlete, id);
}

export function editSession(world, athlete) {
  const id = athlete.sessionIds.at(-1);
  return id && saveSession(world, athlete, id);
}

export function deleteSession(_world, athlete) {
  const id = athlete.sessionIds.pop();
  if (!id) return undefined;
  return {
    route: sessionRoutes.deleteSession,
    input: { params: { id } },
    canArriveLate: true,
    recordEffects(ledger) {
      ledger.deleteRow('sessions', [athlete.id, id]);
      ledger.deleteRow('activities', [athlete.id, id]);
      ledger.revokeXp(athlete, 'session', id);
    },
  };
}

export function savePlan({ random, createVersion }, athlete) {
  const isNew = athlete.planIds.length === 0 || random.drawBoolean(0.4);
  if (isNew) athlete.planIds.push(random.drawId());
  const id = athlete.planIds.at(-1);
  const updatedAt = createVersion();
  const name = `Plan ${updatedAt}`;
  const days = [[{ exerciseId: 'dip', sets: 3, reps: 8, restSec: 60 }]];
  return {
    route: trainingRoutes.savePlan,
    input: { params: { id }, body: { name, level: 'beginner', days, updatedAt } },
    canArriveLate: true,
    recordEffects: ledger => ledger.setRow('plans', [athlete.id, id], name),
  };
}

export function deletePlan(_world, athlete) {
  const id = athlete.planIds.pop();
  if (!id) return undefined;
  return {
    route: trainingRoutes.deletePlan,
    input: { params: { id } },
    canArriveLate: true,
    recordEffects: ledger => ledger.deleteRow('plans', [athlete.id, id]),
  };
}

export function saveLoad({ random, createVersion }, athlete) {
  const loadKg = random.drawInteger(-20, 40);
  return {
    route: trainingRoutes.saveLoad,
    input: { params: { id: 'dip' }, body: { loadKg, updatedAt: createVersion() } },
    canArriveLate: true,
    recordEffects: ledger => ledger.setRow('savedLoads', [athlete.id, 'dip'], loadKg),
  };
}

function decideRecord(moderator, athlete, id, isApproved) {
  const status = isApproved ? 'validated' : 'rejected';
  return {
    sender: moderator,
    route: recordRoutes.decideRecord,
    input: { params: { id }, body: { decision: isApproved ? 'approve' : 'reject' } },
    replayRefusalCode: 'already_decided',
    recordEffects(ledger) {
      ledger.setRow('records', [athlete.id, id], status);
      ledger.setRow('notifications', [athlete.id, id], 'record');
      if (!isApproved) return;
      ledger.setRow('activities', [athlete.id, id], 'record');
      ledger.awardXp(athlete, 'record', id);
    },
  };
}

export async function submitRecord({ db, random, moderators }, athlete) {
  const mediaId = await insertVideo(db, athlete.id, { durationSec: 60, status: 'ready' });
  const body = { skillId: random.drawItem(SKILL_IDS), value: random.drawInteger(1, 30), mediaId };
  const moderator = random.drawItem(moderators);
  const isApproved = random.drawBoolean(0.8);
  return {
    route: recordRoutes.submitRecord,
    input: { body },
    expectedRefusalCode: 'too_many_pending_records',
    recordEffects: (ledger, { id }) => ledger.setRow('records', [athlete.id, id], 'pending'),
    buildFollowUp: ({ id }) => decideRecord(moderator, athlete, id, isApproved),
  };
}
