import { hash } from 'node:crypto';
import { userRoutes } from '@traction/core/api/users';
import { expect, test } from 'vitest';
import { signIdentityToken } from '../../../../dev/server/standIns/auth';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function postForm(step, fields) {
  const response = await fetch(`${server.url}/account/delete/${step}`, {
    method: 'POST',
    body: new URLSearchParams(fields),
  });
  return response.text();
}

async function openConfirmationPage(athlete) {
  const idToken = await signIdentityToken('google', {
    sub: athlete.subject,
    nonce: hash('sha256', 'state'),
  });
  return postForm('google', { id_token: idToken, state: 'state' });
}

function readHiddenFields(page) {
  const inputs = page.matchAll(/name="(\w+)" type="hidden" value="([^"]*)"/g);
  return Object.fromEntries([...inputs].map(([, name, value]) => [name, value]));
}

test('deletes the account that a Google token proves', async () => {
  const athlete = await server.createAthlete();

  await postForm('confirm', readHiddenFields(await openConfirmationPage(athlete)));

  expect((await athlete.send(userRoutes.getMe)).status).toBe(401);
});

test('a confirmation does not delete another account', async () => {
  const [athlete, other] = await Promise.all([server.createAthlete(), server.createAthlete()]);

  await postForm('confirm', {
    ...readHiddenFields(await openConfirmationPage(athlete)),
    userId: other.id,
  });

  expect((await other.send(userRoutes.getMe)).status).toBe(200);
});

test('shows the display name as text', async () => {
  const athlete = await server.createAthlete({ displayName: '<b>bold</b>' });

  expect(await openConfirmationPage(athlete)).toContain('&lt;b&gt;bold&lt;/b&gt;');
});
