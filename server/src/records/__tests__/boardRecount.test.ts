import { accountRoutes } from '@traction/core/api/accounts';
import { skillRoutes } from '@traction/core/api/skills';
import { DAY_MS } from '@traction/core/duration';
import { findSkill } from '@traction/core/skills/index';
import { MAX_PENDING_RECORDS } from '@traction/core/skills/recordLimits';
import { getTier, getTierPoints } from '@traction/core/tiers';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPendingRecord, decideRecord, revokeRecord } from '../../../../test/support/records';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { moveRecordsToPlace } from '../moveRecords';

const ATHLETE_COUNT = 4;
const SKILL_IDS = ['front-lever', 'planche'];
const START_TIME_MS = Date.UTC(2026, 0, 1);

const server = setUpTestServer();

// Few distinct values over three weeks, so that ties occur within a week and across weeks.
const submissionFields = {
  athleteIndex: fc.nat(ATHLETE_COUNT - 1),
  skillId: fc.constantFrom(...SKILL_IDS),
  value: fc.constantFrom(1, 5, 10, 12, 30),
  // Index 2 means no place.
  placeIndex: fc.nat(2),
  dayOffset: fc.nat(20),
};
const decisionFields = { recordIndex: fc.nat(), maxValue: fc.constantFrom(5, 30, 30) };

function createActionArbitrary(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const actionArbitrary = fc.oneof(
  createActionArbitrary(12, 'submit', submissionFields),
  createActionArbitrary(12, 'approve', decisionFields),
  createActionArbitrary(1, 'reject', decisionFields),
  createActionArbitrary(2, 'revoke', decisionFields),
  createActionArbitrary(1, 'merge', { placeIndex: fc.nat(1) }),
  createActionArbitrary(1, 'deleteAccount', { athleteIndex: submissionFields.athleteIndex }),
);

function pickRecord(model, status, index) {
  const candidates = model.records.filter(record => record.status === status);
  return candidates[index % candidates.length];
}

/** Each action changes the server and the in-memory model in the same way. */
const ACTIONS = {
  async submit(model, { athleteIndex, skillId, value, placeIndex, dayOffset }, actionIndex) {
    const athlete = model.athletes[athleteIndex];
    const pendingRecords = model.records.filter(
      ({ userId, status }) => userId === athlete.id && status === 'pending',
    );
    if (pendingRecords.length === MAX_PENDING_RECORDS) return;
    const record = await createPendingRecord(server, athlete, {
      skillId,
      value,
      placeId: model.placeIds[placeIndex],
    });
    const createdAt = new Date(START_TIME_MS + dayOffset * DAY_MS + actionIndex).toISOString();
    await server.db.updateTable('records').set({ createdAt }).where('id', '=', record.id).execute();
    model.records.push({ ...record, createdAt });
  },
  async approve(model, { recordIndex, maxValue }) {
    const record = pickRecord(model, 'pending', recordIndex);
    if (!record) return;
    Object.assign(record, { status: 'validated', value: Math.min(record.value, maxValue) });
    await decideRecord(server, record, { decision: 'approve', value: record.value });
  },
  async reject(model, { recordIndex }) {
    const record = pickRecord(model, 'pending', recordIndex);
    if (!record) return;
    record.status = 'rejected';
    await decideRecord(server, record, { decision: 'reject' });
  },
  async revoke(model, { recordIndex }) {
    const record = pickRecord(model, 'validated', recordIndex);
    if (!record) return;
    record.status = 'rejected';
    await revokeRecord(server, record);
  },
  async merge(model, { placeIndex }) {
    const [fromPlaceId, toPlaceId] = [model.placeIds[placeIndex], model.placeIds[1 - placeIndex]];
    for (const record of model.records) {
      if (record.placeId === fromPlaceId) record.placeId = toPlaceId;
    }
    await moveRecordsToPlace(server.db, fromPlaceId, toPlaceId);
  },
  async deleteAccount(model, { athleteIndex }) {
    const athlete = model.athletes[athleteIndex];
    model.records = model.records.filter(({ userId }) => userId !== athlete.id);
    model.athletes[athleteIndex] = await server.createAthlete();
    await athlete.call(accountRoutes.deleteAccount);
  },
};

const getBestValue = records => Math.max(0, ...records.map(({ value }) => value));

function sumTierPoints(records) {
  return SKILL_IDS.reduce((sum, skillId) => {
    const bestValue = getBestValue(records.filter(record => record.skillId === skillId));
    return sum + getTierPoints(getTier(findSkill(skillId).tierThresholds, bestValue));
  }, 0);
}

/** Replays validated records in time order, and notes when each athlete's score last rose. */
function recountBoard(records, computeScore) {
  const history = records
    .filter(({ status }) => status === 'validated')
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const entriesByUserId = new Map();
  history.forEach(({ userId }, index) => {
    const value = computeScore(
      history.slice(0, index + 1).filter(record => record.userId === userId),
    );
    if (value > (entriesByUserId.get(userId)?.value ?? 0))
      entriesByUserId.set(userId, { userId, value, index });
  });
  return [...entriesByUserId.values()]
    .sort((a, b) => b.value - a.value || a.index - b.index)
    .map(({ userId, value }, index) => ({ rank: index + 1, userId, value }));
}

/** Each athlete reads the next one-entry page, which checks paging and every own rank. */
async function expectBoard({ athletes }, route, { params, query }, expectedEntries) {
  const entries = [];
  let cursor;
  for (const athlete of athletes) {
    const page = await athlete.call(route, { params, query: { ...query, cursor, limit: 1 } });
    const expectedRank = expectedEntries.find(({ userId }) => userId === athlete.id)?.rank;
    expect(page.ownEntry?.rank).toBe(expectedRank);
    if (cursor === null) continue;
    entries.push(...page.items);
    cursor = page.nextCursor;
  }
  expect({ entries, cursor }).toMatchObject({ entries: expectedEntries, cursor: null });
}

async function expectBoardsToMatchModel(model) {
  for (const id of SKILL_IDS) {
    for (const placeId of [undefined, ...model.placeIds]) {
      const records = model.records.filter(
        record => record.skillId === id && (!placeId || record.placeId === placeId),
      );
      const input = { params: { id }, query: { placeId } };
      await expectBoard(
        model,
        skillRoutes.getSkillBoard,
        input,
        recountBoard(records, getBestValue),
      );
    }
  }
  const input = { params: { category: 'Static' } };
  await expectBoard(
    model,
    skillRoutes.getCategoryBoard,
    input,
    recountBoard(model.records, sumTierPoints),
  );
}

test('boards equal a recount after any sequence of decisions, merges and deletions', async () => {
  const placeIds = [(await server.insertPlace()).id, (await server.insertPlace()).id];

  await fc.assert(
    fc.asyncProperty(fc.array(actionArbitrary, { minLength: 40, maxLength: 60 }), async actions => {
      await server.db.deleteFrom('records').execute();
      const athletes = await Promise.all(
        Array.from({ length: ATHLETE_COUNT }, () => server.createAthlete()),
      );
      const model = { athletes, placeIds, records: [] };

      for (const [index, action] of actions.entries())
        await ACTIONS[action.type](model, action, index);

      await expectBoardsToMatchModel(model);
    }),
    { numRuns: 15 },
  );
}, 180_000);
