import { accountRoutes } from '@traction/core/api/accounts';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { requestEmailCode } from '../../../../test/support/emailCodes';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

const signIn = body => server.anonymous.send(accountRoutes.signInWithEmailCode, { body });
const sendCode = email => server.anonymous.send(accountRoutes.sendEmailCode, { body: { email } });

function submitWrongCodes({ email, code }, attemptCount) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () => signIn({ email, code: wrongCode })),
  );
}

test('an address reaches the same account in any letter case', async () => {
  const first = await signIn(await requestEmailCode(server, 'Case@Example.org'));
  const second = await signIn(await requestEmailCode(server, ' case@example.org '));

  expect(second.body.user.id).toBe(first.body.user.id);
});

test('a code works once', async () => {
  const emailCode = await requestEmailCode(server);

  const responses = await Promise.all([signIn(emailCode), signIn(emailCode)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a code expires after 10 minutes', async () => {
  const emailCode = await requestEmailCode(server);
  await server.db
    .updateTable('emailCodes')
    .set({ createdAt: sql`now() - interval '601 seconds'` })
    .execute();

  expect((await signIn(emailCode)).body.code).toBe('invalid_code');
});

test.each([
  [4, 200],
  [5, 400],
])(
  'after %i wrong attempts, the right code gets status %i',
  async (attemptCount, expectedStatus) => {
    const emailCode = await requestEmailCode(server);
    await submitWrongCodes(emailCode, attemptCount);

    expect((await signIn(emailCode)).status).toBe(expectedStatus);
  },
);

test('the reply is the same for a known and an unknown address', async () => {
  const emailCode = await requestEmailCode(server);
  await signIn(emailCode);

  expect(await sendCode(emailCode.email)).toEqual(await sendCode('unknown@example.org'));
});

test('an address gets at most five codes an hour', async () => {
  const responses = await Promise.all(
    Array.from({ length: 6 }, () => sendCode('busy@example.org')),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 429]);
});
