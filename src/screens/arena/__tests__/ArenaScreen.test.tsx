import { screen } from '@testing-library/react-native';
import { skillRoutes } from '@traction/core/api/skills';
import { createArenaDevice } from './arenaFixtures';

test('shows the tier of a skill and the distance to the next one', async () => {
  const device = createArenaDevice({ bests: [{ skillId: 'muscle-up', value: 7, tier: 'Silver' }] });

  await device.renderScreen('Arena');

  expect((await screen.findAllByText('Silver · 3 reps to Gold'))[0]).toBeOnTheScreen();
});

test('lists the skills offline with an empty cache', async () => {
  const device = createArenaDevice();
  device.services.network.setOnline(false);

  await device.renderScreen('Arena');

  expect(await screen.findByText('Muscle-up')).toBeOnTheScreen();
});

test('shows a blocked athlete on a board without a name or a link', async () => {
  const device = createArenaDevice();
  const entry = {
    rank: 1,
    value: 30,
    tier: 'Diamond',
    userId: null,
    athlete: null,
    recordId: null,
  };
  device.api.on(skillRoutes.getSkillBoard, () => ({
    items: [entry],
    nextCursor: null,
    ownEntry: null,
  }));

  await device.renderScreen('Skill', { params: { skillId: 'front-lever' } });

  expect(await screen.findByText('Hidden athlete')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Hidden athlete/ })).toBeNull();
});
