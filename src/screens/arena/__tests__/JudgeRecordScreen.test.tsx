import { act, fireEvent, screen } from '@testing-library/react-native';
import { recordRoutes } from '@traction/core/api/records';
import { buildUser } from '../../../../test/app/renderApp';
import { buildRecord, createArenaDevice } from './arenaFixtures';

async function renderJudging(record = buildRecord()) {
  const device = createArenaDevice();
  device.api.on(recordRoutes.getRecord, () => record);
  await device.renderScreen('JudgeRecord', {
    params: { recordId: record.id },
    user: buildUser({ role: 'moderator' }),
  });
  await screen.findByText('Claims 12 s');
  const getPlayerProps = () => device.services.VideoPlayer.mock.lastCall[0];

  async function markHold(startSec, stopSec) {
    await act(() => getPlayerProps().onProgress(startSec));
    await fireEvent.press(screen.getByRole('button', { name: 'Mark start' }));
    await act(() => getPlayerProps().onProgress(stopSec));
    await fireEvent.press(screen.getByRole('button', { name: 'Mark stop' }));
  }

  return { getPlayerProps, markHold };
}

test('plays in slow motion', async () => {
  const { getPlayerProps } = await renderJudging();

  await fireEvent.press(screen.getByRole('button', { name: /Playback speed/ }));

  expect(getPlayerProps().playbackRate).toBe(0.5);
});

test('rounds a timed hold down', async () => {
  const { markHold } = await renderJudging();

  await markHold(2, 11.7);

  expect(screen.getByRole('button', { name: 'Approve 9 s' })).toBeOnTheScreen();
});

test('does not raise the value above the claim', async () => {
  const { markHold } = await renderJudging();

  await markHold(0, 20);

  expect(screen.getByText('12 s · Silver')).toBeOnTheScreen();
});

test('explains a stop mark that precedes the start mark', async () => {
  const { markHold } = await renderJudging();

  await markHold(8, 3);

  expect(screen.getByText(/has to come after/)).toBeOnTheScreen();
});

test('allows a decision while the video is being prepared', async () => {
  await renderJudging(buildRecord({ videoStatus: 'processing' }));

  expect(screen.getByText(/is being prepared/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('restores the player on a retry after a playback error', async () => {
  const { getPlayerProps } = await renderJudging();
  await act(() => getPlayerProps().onError());

  await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});
