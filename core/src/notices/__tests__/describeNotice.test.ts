import { expect, test } from 'vitest';
import { describeNotice } from '../describeNotice';

const ID = '11111111-1111-4111-8111-111111111111';
const RECORD = { kind: 'record', recordId: ID, skillId: 'front-lever', value: 12, tier: 'Silver' };

function describePayload(payload, references = {}) {
  return describeNotice({
    payload,
    followerName: null,
    placeName: null,
    event: null,
    ...references,
  });
}

test('a validated record names its skill, value and tier', () => {
  expect(describePayload({ ...RECORD, outcome: 'validated', reason: null })).toEqual({
    title: { en: 'Record validated', fr: 'Record validé' },
    body: { en: 'Front lever · 12\u00a0s · Silver', fr: 'Front lever · 12\u00a0s · Argent' },
    link: `traction://records/${ID}`,
  });
});

test('a revoked record gives the reason instead of the tier', () => {
  const { body } = describePayload({ ...RECORD, outcome: 'revoked', reason: 'Bent arms' });

  expect(body.en).toBe('Front lever · 12\u00a0s\nReason: Bent arms');
});

test('an event notice gives the start in the time zone of the place', () => {
  const event = { title: 'Jam', startsAt: '2027-04-03T08:00:00.000Z', utcOffsetMin: 120 };

  const { body } = describePayload(
    { kind: 'event', change: 'reminder', eventId: ID },
    { event, placeName: 'Bercy' },
  );

  expect(body.fr).toMatch(/^Jam\nsam\. 3 avr\..* 10:00 · Bercy$/);
});

test('a notice about a deleted event links to the inbox', () => {
  expect(describePayload({ kind: 'event', change: 'cancelled', eventId: ID }).link).toBe(
    'traction://inbox',
  );
});

test.each([
  ['approved', `traction://places/${ID}`],
  ['rejected', 'traction://submissions'],
])('a place that is %s links to %s', (outcome, expectedLink) => {
  const payload = { kind: 'contribution', subject: 'place', outcome, placeId: ID, reason: null };

  expect(describePayload(payload).link).toBe(expectedLink);
});
