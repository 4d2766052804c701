import { signInRoutes } from '@traction/core/api/auth';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIdentityToken } from '../../../dev/server/standIns/auth';
import { createTemporaryDatabase } from '../../../dev/server/temporaryDatabase';
import { createAdapters } from '../adapters';
import { createServer } from '../createServer';
import { migrateDatabase } from '../database/migrate';
import { createLogger } from '../logger';
import { readSettings } from '../settings';

const ENVIRONMENT = {
  PUBLIC_URL: 'https://api.example.org',
  SIGNING_SECRET: 's'.repeat(32),
  OPERATOR_NAME: 'Test Operator',
  OPERATOR_ADDRESS: 'Test address',
  OPERATOR_EMAIL: 'hello@example.org',
};

const logLines = [];
let database;
let app;

beforeAll(async () => {
  database = await createTemporaryDatabase(migrateDatabase);
  ({ app } = await createServer({
    settings: readSettings({ ...ENVIRONMENT, DATABASE_URL: database.url }),
    adapters: createAdapters(ENVIRONMENT),
    logger: createLogger('debug', { write: line => logLines.push(line) }),
  }));
});

afterAll(async () => {
  await app.close();
  await database.drop();
});

test('requires DATABASE_URL', () => {
  expect(() => readSettings(ENVIRONMENT)).toThrow('DATABASE_URL');
});

test('answers the health check', async () => {
  expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
});

test.each(['/health', '/me', '/unknown'])('sends security headers from %s', async url => {
  const { headers } = await app.inject(url);

  expect(headers['x-content-type-options']).toBe('nosniff');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
});

test('sends the full set of security headers with an HTML page', async () => {
  const { headers } = await app.inject('/legal/privacy');

  expect(headers).toMatchObject({
    'content-security-policy': expect.stringContaining("style-src 'self' https: 'unsafe-inline'"),
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
});

test('has no dev route', () => {
  expect(app.printRoutes({ commonPrefix: false })).not.toContain('/dev/');
});

test.each(['apple', 'google'])('refuses a dev %s login', async provider => {
  const body = { idToken: await signIdentityToken(provider, { sub: 'moderator' }) };

  const response = await app.inject({ method: 'POST', url: signInRoutes[provider].path, body });

  expect(response.statusCode).toBe(401);
});

test('logs a request without its token, position or address', async () => {
  const { token } = (await app.inject({ method: 'POST', url: '/auth/guest' })).json();

  await app.inject({
    url: '/geo/reverse?lat=48.85661&lon=2.35222',
    headers: { authorization: `Bearer ${token}` },
    remoteAddress: '127.0.0.77',
  });

  expect(logLines.join('')).toContain('/geo/reverse');
  expect(logLines.join('')).not.toMatch(new RegExp(`${token}|48\\.85661|127\\.0\\.0\\.77`));
});
