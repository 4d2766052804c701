import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sessionRefusals, sessionRoutes } from '@traction/core/api/sessions';
import { getUtcOffsetMin } from '@traction/core/history/calendar';
import { RefusalError } from '@traction/core/refusal';
import { serveSessions } from '../../../../test/app/fakeSessionRoutes';
import { buildUser } from '../../../../test/app/renderApp';
import {
  buildSession,
  buildSet,
  buildSets,
  getTimeDaysAgo,
} from '../../../../test/support/sessions';
import { pressButton, renderHistoryScreen } from './renderHistoryScreen';

function buildRecentSession(daysAgo, sets) {
  return buildSession({
    startedAt: getTimeDaysAgo(daysAgo),
    utcOffsetMin: getUtcOffsetMin(new Date()),
    sets,
  });
}

function renderSession(session = buildSession()) {
  return renderHistoryScreen('Session', { sessions: [session], params: { sessionId: session.id } });
}

async function typeTitle(title) {
  await pressButton('Edit');
  await fireEvent.changeText(await screen.findByLabelText('Name (optional)'), title);
}

test('an empty history offers the first workout', async () => {
  await renderHistoryScreen('History');

  expect(await screen.findByRole('button', { name: 'Start your first workout' })).toBeOnTheScreen();
});

test('unloaded pull-ups and 3 × 12 s of front lever chart as reps and 36 s held', async () => {
  const holds = Array(3).fill(buildSet({ exerciseId: 'front-lever', holdSec: 12 }));

  await renderHistoryScreen('History', {
    sessions: [buildRecentSession(0, [...buildSets('pull-up', [8, 7]), ...holds])],
  });

  expect(await screen.findByRole('img', { name: /, 15 reps$/ })).toBeOnTheScreen();
  expect(screen.getByText('36 s held')).toBeOnTheScreen();
});

test('the export shares a CSV file while offline', async () => {
  const { services } = await renderHistoryScreen('History', { sessions: [buildSession()] });
  await screen.findByText('Export workouts');
  await act(() => services.network.setOnline(false));

  await pressButton(/Export workouts/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ content: expect.stringContaining('Pull-up,1,,8') }),
    ),
  );
});

test('a refused workout stays on the phone and syncs once corrected', async () => {
  const { api } = await renderSession();
  api.on(sessionRoutes.saveSession, () => {
    throw new RefusalError(sessionRefusals.unknownExercise);
  });
  await typeTitle('Edited');
  await pressButton('Save');
  await pressButton('Correct the workout');
  const server = serveSessions(api);

  await pressButton('Save');

  await waitFor(() => expect(server.listSessions()).toMatchObject([{ title: 'Edited' }]));
});

test('a workout without sets is not saved', async () => {
  const { server } = await renderHistoryScreen('AddSession', { params: { day: '2026-03-02' } });

  await pressButton('Save');

  expect(await screen.findByText('Add at least one set.')).toBeOnTheScreen();
  expect(server.listSessions()).toEqual([]);
});

test('a failed save keeps the form', async () => {
  const { services } = await renderSession();
  await typeTitle('Edited');
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage full'));

  await pressButton('Save');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Edited')).toBeOnTheScreen();
});

test('leaving the editor with changes asks first', async () => {
  await renderSession();
  await typeTitle('Edited');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a trend is locked without Pro', async () => {
  await renderHistoryScreen('ExerciseTrend', {
    sessions: [buildSession()],
    params: { exerciseId: 'pull-up' },
  });

  expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
});

test('a trend shows less assistance as progress', async () => {
  await renderHistoryScreen('ExerciseTrend', {
    sessions: [
      buildRecentSession(9, buildSets('dip', [8], -20)),
      buildRecentSession(2, buildSets('dip', [8], -10)),
    ],
    params: { exerciseId: 'dip' },
    user: buildUser({ isPro: true }),
  });

  expect(await screen.findByRole('img', { name: 'Load: from −20 kg to −10 kg' })).toBeOnTheScreen();
  expect(screen.getByText('Best')).toBeOnTheScreen();
});
