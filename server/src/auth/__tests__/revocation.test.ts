import { accountRoutes } from '@traction/core/api/accounts';
import { authRoutes } from '@traction/core/api/auth';
import { moderationRoutes } from '@traction/core/api/moderation';
import { userRoutes } from '@traction/core/api/users';
import { expect, onTestFinished, test } from 'vitest';
import { createDevClient, signInDevAthlete } from '../../../../dev/server/apiClient';
import { startDevServer } from '../../../../dev/server/startDevServer';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const POLL_OPTIONS = { timeout: 10_000 };

const server = setUpTestServer();

/** Returns a client of a second server, which has already cached the athlete's token. */
async function connectToSecondServer(athlete) {
  const secondServer = await startDevServer({
    databaseUrl: server.database.url,
    mediaDirectory: server.mediaDirectory,
  });
  onTestFinished(() => secondServer.app.close());
  const client = createDevClient(secondServer.url, athlete.token);
  await client.call(userRoutes.getMe);
  return client;
}

test.each([
  ['sign-out', authRoutes.revokeToken],
  ['account deletion', accountRoutes.deleteAccount],
])('%s takes effect on another server', async (_name, route) => {
  const athlete = await server.createAthlete();
  const client = await connectToSecondServer(athlete);

  await athlete.call(route);

  await expect
    .poll(() => client.send(accountRoutes.listIdentities), POLL_OPTIONS)
    .toMatchObject({ status: 401 });
});

test('a role change takes effect on another server', async () => {
  const moderator = await server.createModerator();
  const client = await connectToSecondServer(moderator);

  await server.updateUser(moderator.id, { role: 'athlete' });

  await expect
    .poll(() => client.send(moderationRoutes.getSummary), POLL_OPTIONS)
    .toMatchObject({ status: 403 });
});

test.each([
  ['keeps', authRoutes.revokeToken, 200],
  ['everywhere revokes', authRoutes.revokeAllTokens, 401],
])("signing out %s the other phone's token", async (_name, route, expectedStatus) => {
  const athlete = await server.createAthlete();
  const otherPhone = await signInDevAthlete(server.url, athlete.subject, {
    displayName: 'Test Athlete',
  });

  await athlete.call(route);

  expect((await otherPhone.send(userRoutes.getMe)).status).toBe(expectedStatus);
});
