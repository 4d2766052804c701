import { randomUUID } from 'node:crypto';
import { authRoutes } from '@traction/core/api/auth';
import { notificationRoutes } from '@traction/core/api/notifications';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { signInDevAthlete } from '../../../../dev/server/apiClient';
import { createTestEvent } from '../../../../test/support/events';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { notifyUser } from '../notify';

const RECORD_PAYLOAD = {
  kind: 'record',
  outcome: 'validated',
  recordId: randomUUID(),
  skillId: 'front-lever',
  value: 12,
  tier: 'Silver',
  reason: null,
};

const pushSenders = {
  ios: { send: vi.fn(async () => 'sent') },
  android: { send: vi.fn(async () => 'sent') },
};
const server = setUpTestServer({ adapters: { pushSenders }, settings: { logLevel: 'silent' } });

beforeEach(() => void vi.clearAllMocks());

async function registerDevice(athlete, { platform = 'ios', token = randomUUID() } = {}) {
  await athlete.call(notificationRoutes.registerDevice, { body: { platform, token } });
  return token;
}

async function createRecipient(profile) {
  const athlete = await server.createAthlete(profile);
  return { athlete, token: await registerDevice(athlete) };
}

async function deliverNotice(athlete, payload = RECORD_PAYLOAD) {
  await notifyUser(server.db, athlete.id, payload);
  await server.runJobs();
}

function listPushes(platform = 'ios') {
  return pushSenders[platform].send.mock.calls.map(([push]) => push);
}

async function retryFailedJobs() {
  await sql`select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`.execute(
    server.db,
  );
  await server.runJobs();
}

describe('a push', () => {
  test('is in the recipient’s language and carries the link', async () => {
    const { athlete, token } = await createRecipient({ locale: 'fr' });

    await deliverNotice(athlete);

    expect(listPushes()).toMatchObject([
      { token, title: 'Record validé', link: `traction://records/${RECORD_PAYLOAD.recordId}` },
    ]);
  });

  test('is not sent for a disabled topic, whose notice still reaches the inbox', async () => {
    const { athlete } = await createRecipient();
    await athlete.call(notificationRoutes.updatePushSettings, { body: { records: false } });

    await deliverNotice(athlete);

    expect(listPushes()).toEqual([]);
    expect(await athlete.call(notificationRoutes.getUnreadCount)).toEqual({ count: 1 });
  });

  test('about a take-down ignores the toggles', async () => {
    const { athlete } = await createRecipient();
    await athlete.call(notificationRoutes.updatePushSettings, {
      body: { records: false, followers: false, events: false, contributions: false },
    });

    await deliverNotice(athlete, { kind: 'enforcement', subject: 'review', reason: 'Spam' });

    expect(listPushes()).toHaveLength(1);
  });

  test('about an event expires at its start', async () => {
    const { athlete } = await createRecipient();
    const { event } = await createTestEvent(server);

    await deliverNotice(athlete, { kind: 'event', change: 'reminder', eventId: event.id });

    expect(listPushes()).toMatchObject([{ expiresAtMs: Date.parse(event.startsAt) }]);
  });

  test('is retried only for the device that failed', async () => {
    const { athlete } = await createRecipient();
    const secondSignIn = await signInDevAthlete(server.url, athlete.subject, {
      displayName: 'Test Athlete',
    });
    await registerDevice(secondSignIn, { platform: 'android' });
    pushSenders.ios.send.mockRejectedValueOnce(new Error('status=503'));

    await deliverNotice(athlete);
    await retryFailedJobs();

    expect(listPushes('ios')).toHaveLength(2);
    expect(listPushes('android')).toHaveLength(1);
  });
});

describe('a device token', () => {
  test('is removed when the push service rejects it', async () => {
    const { athlete } = await createRecipient();
    pushSenders.ios.send.mockResolvedValueOnce('invalid_token');

    await deliverNotice(athlete);
    await deliverNotice(athlete);

    expect(listPushes()).toHaveLength(1);
  });

  test('is removed at sign-out', async () => {
    const { athlete } = await createRecipient();

    await athlete.call(authRoutes.revokeToken);
    await deliverNotice(athlete);

    expect(listPushes()).toEqual([]);
  });

  test('replaces the previous token of the same sign-in', async () => {
    const { athlete } = await createRecipient();

    const token = await registerDevice(athlete);
    await deliverNotice(athlete);

    expect(listPushes()).toMatchObject([{ token }]);
  });

  test('receives no push queued for its previous account', async () => {
    const { athlete, token } = await createRecipient();
    await notifyUser(server.db, athlete.id, RECORD_PAYLOAD);

    await registerDevice(await server.createAthlete(), { token });
    await server.runJobs();

    expect(listPushes()).toEqual([]);
  });

  test('survives the sign-out of its previous account', async () => {
    const { athlete, token } = await createRecipient();
    const nextAthlete = await server.createAthlete();
    await registerDevice(nextAthlete, { token });

    await athlete.call(authRoutes.revokeAllTokens);
    await deliverNotice(nextAthlete);

    expect(listPushes()).toMatchObject([{ token }]);
  });

  test.each(['', 'with/slash', 'with space'])('is refused when it is %j', async token => {
    await expect(registerDevice(await server.createAthlete(), { token })).rejects.toThrow(
      'invalid_request',
    );
  });
});

test('changing one toggle keeps the others', async () => {
  const athlete = await server.createAthlete();

  await athlete.call(notificationRoutes.updatePushSettings, { body: { events: false } });
  await athlete.call(notificationRoutes.updatePushSettings, { body: { records: false } });

  expect(await athlete.call(notificationRoutes.getPushSettings)).toEqual({
    records: false,
    followers: true,
    events: false,
    contributions: true,
  });
});
