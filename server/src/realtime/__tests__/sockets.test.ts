import { authRoutes } from '@traction/core/api/auth';
import { CLOSE_CODES, realtimeRoutes } from '@traction/core/api/realtime';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { followAthlete } from '../../../../test/support/community';
import { openRealtimeClient } from '../../../../test/support/realtimeClient';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { issueToken } from '../../auth/tokens';
import { MAX_MESSAGES_PER_HEARTBEAT } from '../acceptSocket';
import { MAX_SOCKETS_PER_USER } from '../connections';

const server = setUpTestServer();
let athlete;

beforeEach(async () => {
  athlete = await server.createAthlete();
});

test('refuses a handshake without a bearer token', async () => {
  await expect(openRealtimeClient(server, server.anonymous)).rejects.toThrow('401');
});

test('refuses a handshake from a guest', async () => {
  await expect(openRealtimeClient(server, await server.createGuest())).rejects.toThrow('403');
});

test('refuses a request that is not a handshake', async () => {
  expect((await athlete.send(realtimeRoutes.openSocket)).status).toBe(400);
});

test.each([
  ['sign-out', () => athlete.call(authRoutes.revokeToken)],
  ['deletion', () => server.db.deleteFrom('users').where('id', '=', athlete.id).execute()],
  ['suspension', () => server.updateUser(athlete.id, { suspensionReason: 'Spam' })],
])('%s closes the socket', async (_name, revokeAccess) => {
  const client = await openRealtimeClient(server, athlete);

  await revokeAccess();

  expect(await client.closeCode).toBe(CLOSE_CODES.accessRevoked);
});

test("sign-out leaves the socket of the athlete's other device open", async () => {
  const otherClient = await openRealtimeClient(server, {
    token: await issueToken(server.db, athlete.id),
  });

  await athlete.call(authRoutes.revokeToken);
  await followAthlete(await server.createAthlete(), athlete);

  expect(await otherClient.waitForEvent('followersChanged')).toBeDefined();
});

test.each(['not json', '{"type":"subscribe","topics":["not-an-id"]}'])(
  'the message %s closes the socket',
  async text => {
    const client = await openRealtimeClient(server, athlete);

    client.socket.send(text);

    expect(await client.closeCode).toBe(CLOSE_CODES.policyViolation);
  },
);

test('too many messages close the socket', async () => {
  const client = await openRealtimeClient(server, athlete);

  for (let count = 0; count <= 2 * MAX_MESSAGES_PER_HEARTBEAT; count++) {
    client.socket.send('{"type":"subscribe","topics":[]}');
  }

  expect(await client.closeCode).toBe(CLOSE_CODES.policyViolation);
});

test("a socket beyond the limit closes the athlete's oldest", async () => {
  const oldestClient = await openRealtimeClient(server, athlete);

  for (let count = 0; count < MAX_SOCKETS_PER_USER; count++)
    await openRealtimeClient(server, athlete);

  expect(await oldestClient.closeCode).toBe(CLOSE_CODES.policyViolation);
});

test('a lost LISTEN connection makes clients reconnect', async () => {
  const client = await openRealtimeClient(server, athlete);

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'select 1'`.execute(server.db);

  expect(await client.closeCode).toBe(CLOSE_CODES.serviceRestart);
});
