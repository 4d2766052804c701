import { randomUUID } from 'node:crypto';
import { userRoutes } from '@traction/core/api/users';
import { expect, test } from 'vitest';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { OperatorError } from '../../commands/runCommand';
import { runModeratorCommand } from '../moderators';

const server = setUpTestServer();

function runCommand(...words: string[]) {
  return runModeratorCommand(server.db, words);
}

test('appoints a moderator by user id', async () => {
  const athlete = await server.createAthlete();

  await runCommand('appoint', athlete.id);

  expect((await athlete.call(userRoutes.getMe)).role).toBe('moderator');
});

test('lists moderators', async () => {
  const moderator = await server.createModerator();

  expect(await runCommand('list')).toContain(moderator.id);
});

test('removes a moderator', async () => {
  const moderator = await server.createModerator();

  await runCommand('remove', moderator.id);

  expect(await runCommand('list')).not.toContain(moderator.id);
});

test('searches names without accents', async () => {
  const athlete = await server.createAthlete({ displayName: 'Chloé Lefèvre' });

  expect(await runCommand('search', 'chloe', 'lef')).toContain(athlete.id);
});

test.each([[[]], [['search']], [['appoint', 'Chloé']], [['appoint', randomUUID()]]])(
  'explains invalid arguments (case %#)',
  async words => {
    await expect(runCommand(...words)).rejects.toThrow(OperatorError);
  },
);
