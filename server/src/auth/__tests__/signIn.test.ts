import { hash, randomUUID } from 'node:crypto';
import { signInRoutes } from '@traction/core/api/auth';
import { expect, test } from 'vitest';
import { signIdentityToken } from '../../../../dev/server/standIns/auth';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function signIn({ provider = 'apple', claims = {}, credential = {} } = {}) {
  const idToken = await signIdentityToken(provider, { sub: randomUUID(), ...claims });
  return server.anonymous.send(signInRoutes[provider], { body: { idToken, ...credential } });
}

test('a first sign-in creates a beginner with 0 XP', async () => {
  const { body } = await signIn({ credential: { name: 'New Athlete' } });

  expect(body.user).toMatchObject({
    displayName: 'New Athlete',
    level: 'beginner',
    xp: 0,
    role: 'athlete',
    isPro: false,
    isOnboarded: false,
  });
});

test('concurrent first sign-ins create one account', async () => {
  const claims = { sub: randomUUID() };

  const responses = await Promise.all([signIn({ claims }), signIn({ claims }), signIn({ claims })]);

  expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
});

test('a matching e-mail address does not join two providers', async () => {
  const claims = { sub: randomUUID(), email: 'same@example.org' };

  const apple = await signIn({ provider: 'apple', claims });
  const google = await signIn({ provider: 'google', claims });

  expect(google.body.user.id).not.toBe(apple.body.user.id);
});

test.each([
  ['another issuer', { claims: { iss: 'https://other.invalid' } }],
  ['another audience', { claims: { aud: 'other-app' } }],
  ['a past expiry', { claims: { exp: 1 } }],
  ['no expiry', { claims: { exp: undefined } }],
  ['a nonce that was not sent', { claims: { nonce: hash('sha256', 'secret') } }],
  [
    'another nonce',
    { claims: { nonce: hash('sha256', 'secret') }, credential: { nonce: 'guess' } },
  ],
  ['no JWT structure', { credential: { idToken: 'text' } }],
])('refuses a token with %s', async (_name, options) => {
  expect(await signIn(options)).toMatchObject({
    status: 401,
    body: { code: 'invalid_identity_token' },
  });
});

test("refuses a token that carries another token's signature", async () => {
  const [header, payload] = (await signIdentityToken('apple', { sub: 'first' })).split('.');
  const [, , signature] = (await signIdentityToken('apple', { sub: 'second' })).split('.');

  expect(
    (await signIn({ credential: { idToken: [header, payload, signature].join('.') } })).status,
  ).toBe(401);
});

test('accepts a token whose nonce claim is the hash of the nonce sent', async () => {
  const response = await signIn({
    claims: { nonce: hash('sha256', 'secret') },
    credential: { nonce: 'secret' },
  });

  expect(response.status).toBe(200);
});

test("accepts the nonce that Google's iOS SDK adds by itself", async () => {
  expect((await signIn({ provider: 'google', claims: { nonce: 'sdk-nonce' } })).status).toBe(200);
});

test('does not store the bearer token', async () => {
  const { body } = await signIn();

  const rows = await server.db.selectFrom('authTokens').selectAll().execute();

  expect(JSON.stringify(rows)).not.toContain(body.token);
});
