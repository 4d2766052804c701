import { accountRoutes } from '@traction/core/api/accounts';
import { signInRoutes } from '@traction/core/api/auth';
import { expect, test } from 'vitest';
import { signIdentityToken } from '../../../../dev/server/standIns/auth';
import { requestEmailCode } from '../../../../test/support/emailCodes';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

test('a linked provider signs in to the same account', async () => {
  const athlete = await server.createAthlete();
  const body = { idToken: await signIdentityToken('apple', { sub: 'linked' }) };

  await athlete.call(accountRoutes.linkProvider, { params: { provider: 'apple' }, body });

  expect((await server.anonymous.call(signInRoutes.apple, { body })).user.id).toBe(athlete.id);
});

test('a linked address is listed', async () => {
  const athlete = await server.createAthlete();
  const body = await requestEmailCode(server);

  await athlete.call(accountRoutes.linkEmail, { body });

  expect((await athlete.call(accountRoutes.listIdentities)).items).toContainEqual({
    provider: 'email',
    email: body.email,
  });
});

test("refuses to link another account's identity", async () => {
  const [athlete, owner] = await Promise.all([server.createAthlete(), server.createAthlete()]);
  const body = { idToken: await signIdentityToken('google', { sub: owner.subject }) };

  const response = await athlete.send(accountRoutes.linkProvider, {
    params: { provider: 'google' },
    body,
  });

  expect(response.body.code).toBe('identity_in_use');
});
