import { text } from 'node:stream/consumers';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { exportPKCS8, generateKeyPair, jwtVerify } from 'jose';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createAccountsAdapters } from '../adapters';
import { createAppleTokenClient } from '../appleTokenClient';

async function startAppleServer() {
  const { publicKey, privateKey } = await generateKeyPair('ES256', { extractable: true });
  const requests = [];
  const app = Fastify().register(formBody);
  app.post('/auth/:operation', async ({ url, body }) => {
    await jwtVerify(body.client_secret, publicKey, {
      issuer: 'TEAM',
      subject: body.client_id,
      audience: 'https://appleid.apple.com',
    });
    requests.push({ url, ...body });
    return { refresh_token: 'refresh-token' };
  });
  onTestFinished(() => app.close());
  const redirectUris = { 'service-id': 'https://api.example.org/auth/apple/callback' };
  const credentials = {
    teamId: 'TEAM',
    keyId: 'KEY',
    privateKey: await exportPKCS8(privateKey),
    redirectUris,
  };
  return {
    requests,
    client: createAppleTokenClient(credentials, await app.listen({ host: '127.0.0.1', port: 0 })),
  };
}

test('exchanges an Apple authorization code for its refresh token', async () => {
  const { client } = await startAppleServer();

  expect(await client.exchangeCode('bundle-id', 'code')).toBe('refresh-token');
});

test("sends the redirect URI with a code from Apple's web flow", async () => {
  const { client, requests } = await startAppleServer();

  await client.exchangeCode('service-id', 'code');

  expect(requests[0].redirect_uri).toBe('https://api.example.org/auth/apple/callback');
});

test('revokes an Apple refresh token', async () => {
  const { client, requests } = await startAppleServer();

  await client.revokeToken('bundle-id', 'refresh-token');

  expect(requests).toMatchObject([
    { url: '/auth/revoke', token: 'refresh-token', token_type_hint: 'refresh_token' },
  ]);
});

test('delivers mail over SMTP', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      messages.push(await text(stream));
      done();
    },
  });
  await new Promise(resolve => smtpServer.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => smtpServer.close());
  const { mailer } = createAccountsAdapters({
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    MAIL_FROM: 'codes@example.org',
  });

  await mailer.sendMail({ to: 'athlete@example.org', subject: 'Code', text: '123456' });

  expect(messages).toEqual([expect.stringMatching(/To: athlete@example.org[^]*123456/)]);
});
