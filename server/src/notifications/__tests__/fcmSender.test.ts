import { auth } from '@googleapis/fcm';
import { afterAll, expect, test } from 'vitest';
import { buildOutgoingPush, startFcmServer } from '../../../../test/support/pushServers';
import { createFcmSender } from '../fcmSender';

const CREDENTIALS = { projectId: 'traction-test', accessToken: 'access-token' };
const fcmServer = await startFcmServer(CREDENTIALS);

afterAll(() => fcmServer.close());

function createSender(overrides = {}) {
  const { projectId, accessToken } = { ...CREDENTIALS, ...overrides };
  return createFcmSender(projectId, {
    auth: new auth.OAuth2({ credentials: { access_token: accessToken } }),
    rootUrl: `http://127.0.0.1:${fcmServer.port}`,
  });
}

test('sends a notification on the notices channel with the link as data', async () => {
  const push = buildOutgoingPush();

  expect(await createSender().send(push)).toBe('sent');

  expect(fcmServer.requests.at(-1).body.message).toMatchObject({
    token: push.token,
    notification: { title: push.title, body: push.body },
    data: { link: push.link },
    android: { notification: { channelId: 'notices', tag: push.id } },
  });
});

test.each(['unregistered', 'malformed'])('reports the %s token as invalid', async token => {
  expect(await createSender().send(buildOutgoingPush({ token }))).toBe('invalid_token');
});

test('throws when FCM is unavailable', async () => {
  await expect(createSender().send(buildOutgoingPush({ token: 'unavailable' }))).rejects.toThrow(
    'UNAVAILABLE',
  );
});

test.each([
  [{ accessToken: 'other' }, 'UNAUTHENTICATED'],
  [{ projectId: 'other' }, 'NOT_FOUND'],
])(
  'throws on the wrong setting %o instead of reporting an invalid token',
  async (settings, expectedStatus) => {
    await expect(createSender(settings).send(buildOutgoingPush())).rejects.toThrow(expectedStatus);
  },
);

test('throws on an invalid field other than the token', async () => {
  await expect(createSender().send(buildOutgoingPush({ expiresAtMs: NaN }))).rejects.toThrow(
    'INVALID_ARGUMENT',
  );
});
