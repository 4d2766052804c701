import * as fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildSession, buildSet, getTimeDaysAgo } from '../../../../test/support/sessions';
import { applySessionDraft, sessionDraftSchema, toSessionDraft } from '../sessionDraft';

function applyEdit(session, changes) {
  const draft = sessionDraftSchema.parse({ ...toSessionDraft(session), ...changes });
  return applySessionDraft(session, draft, Date.now());
}

beforeEach(() => {
  vi.stubEnv('TZ', 'America/Montreal');
});
afterEach(() => vi.unstubAllEnvs());

test('an edit that leaves the times alone changes none of them', () => {
  const startArbitrary = fc.integer({ min: 1.5e12, max: 1.7e12 });

  fc.assert(
    fc.property(
      startArbitrary,
      fc.nat(1e7),
      fc.constantFrom(-300, 60, 345),
      (startMs, durationMs, utcOffsetMin) => {
        const times = {
          startedAt: new Date(startMs).toISOString(),
          endedAt: new Date(startMs + durationMs).toISOString(),
          utcOffsetMin,
        };

        expect(applyEdit(buildSession(times), { title: 'Edited' })).toMatchObject(times);
      },
    ),
  );
});

test('a Paris workout moved from Montréal stays in Paris time', () => {
  const edited = applyEdit(buildSession({ utcOffsetMin: 60 }), {
    start: new Date(2026, 1, 1, 0, 30),
  });

  expect(edited).toMatchObject({ startedAt: '2026-01-31T23:30:00.000Z', utcOffsetMin: 60 });
});

test('a local workout moved into summer follows daylight saving time', () => {
  const edited = applyEdit(buildSession({ utcOffsetMin: -300 }), {
    start: new Date(2025, 6, 1, 12),
  });

  expect(edited).toMatchObject({ startedAt: '2025-07-01T16:00:00.000Z', utcOffsetMin: -240 });
});

test('an edit is newer than a version dated in the future', () => {
  const updatedAt = getTimeDaysAgo(-1);

  expect(Date.parse(applyEdit(buildSession({ updatedAt }), {}).updatedAt)).toBeGreaterThan(
    Date.parse(updatedAt),
  );
});

test.each([
  ['start', new Date(getTimeDaysAgo(-2))],
  ['durationMin', ''],
  ['durationMin', '-5'],
  ['durationMin', '99999'],
  ['sets', []],
  ['sets', [buildSet({ reps: 9999 })]],
])('refuses an invalid %s (case %#)', (field, value) => {
  const { error } = sessionDraftSchema.safeParse({
    ...toSessionDraft(buildSession()),
    [field]: value,
  });

  expect(error.issues[0].path[0]).toBe(field);
});
