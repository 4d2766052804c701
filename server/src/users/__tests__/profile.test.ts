import { userRoutes } from '@traction/core/api/users';
import { commonRefusals } from '@traction/core/refusal';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

const server = setUpTestServer();

async function updateProfile(body, profile = {}) {
  return (await server.createAthlete(profile)).send(userRoutes.updateMe, { body });
}

test('ignores role, xp and isPro', async () => {
  const { body } = await updateProfile({ role: 'moderator', xp: 9000, isPro: true });

  expect(body).toMatchObject({ role: 'athlete', xp: 0, isPro: false });
});

test('accepts a trimmed name in any script', async () => {
  expect((await updateProfile({ displayName: ' 街头健身 ' })).body.displayName).toBe('街头健身');
});

test.each(['ab', '  a  ', 'x'.repeat(31)])('refuses the name "%s"', async displayName => {
  expect((await updateProfile({ displayName })).status).toBe(400);
});

test("refuses in the athlete's language", async () => {
  const { body } = await updateProfile({ level: 'unknown' }, { locale: 'fr' });

  expect(body.message).toBe(commonRefusals.invalidRequest.message.fr);
});

test('onboarding cannot be undone', async () => {
  const athlete = await server.createAthlete();

  const user = await athlete.call(userRoutes.updateMe, { body: { isOnboarded: false } });

  expect(user.isOnboarded).toBe(true);
});
