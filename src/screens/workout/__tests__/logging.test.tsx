import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sessionRoutes } from '@traction/core/api/sessions';
import { DAY_MS } from '@traction/core/duration';
import { buildUser } from '../../../../test/app/renderApp';
import {
  advanceTime,
  pressButton,
  pressKeys,
  renderWorkoutScreen,
} from '../../../../test/app/workoutScreens';
import {
  buildEntry,
  buildLoggedSets,
  buildWorkout,
  START_MS,
} from '../../../../test/support/liveWorkouts';
import { buildSession, buildSet, buildSets } from '../../../../test/support/sessions';

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

function renderDips(entryOverrides = {}, options = {}) {
  return renderWorkoutScreen('LiveWorkout', {
    workout: buildWorkout([buildEntry('dip', entryOverrides)]),
    ...options,
  });
}

function findButton(name) {
  return screen.findByRole('button', { name });
}

describe('typing a load', () => {
  it.each([
    ['en', '12,5', '+12.5 Load kg'],
    ['en', '12.5', '+12.5 Load kg'],
    ['fr', '12,5', '+12,5 Lest kg'],
    ['fr', '12.5', '+12,5 Lest kg'],
  ])('in %s reads "%s" as 12.5', async (locale, text, expectedLabel) => {
    await renderDips({}, { user: buildUser({ locale }) });
    await pressButton(/^0 .+ kg$/);
    await fireEvent.changeText(screen.getByLabelText(/^Kilo/), text);
    await pressButton('OK');
    expect(await findButton(expectedLabel)).toBeOnTheScreen();
  });

  it('keeps 1, 2, 0 as 120 while the workout is saved between two keys', async () => {
    await renderDips();
    await pressButton('Log set 1');
    await pressButton('0 Load kg');
    await pressKeys('1');
    // The end of the rest writes the workout and re-renders the screen.
    await advanceTime(90_000);
    await pressKeys('20');
    await pressButton('OK');
    expect(await findButton('+120 Load kg')).toBeOnTheScreen();
  });

  it('reads a load in pounds back unchanged', async () => {
    await renderDips({}, { user: buildUser({ weightUnit: 'lb' }) });
    await pressButton('0 Load lb');
    await pressKeys('45');
    await pressButton('OK');
    await pressButton('Log set 1');
    expect(await findButton('Set 1: 8 × +45 lb')).toBeOnTheScreen();
  });

  it('logs assistance as a negative load', async () => {
    await renderDips();
    await pressButton('0 Load kg');
    await fireEvent.press(screen.getByRole('radio', { name: 'Assistance' }));
    await pressKeys('20');
    await pressButton('OK');
    expect(await findButton('−20 Assist kg')).toBeOnTheScreen();
  });

  it('explains the limit of an absurd number', async () => {
    await renderDips();
    await pressButton('0 Load kg');
    await pressKeys('9999');
    await pressButton('OK');
    expect(screen.getByText('Enter a number from 0 to 500.')).toBeOnTheScreen();
  });
});

describe('sets', () => {
  it('reuses one of last time’s sets with one tap', async () => {
    const sets = [30, 20, 10].map(loadKg => buildSet({ exerciseId: 'dip', loadKg }));
    await renderDips({}, { sessions: [buildSession({ sets })] });
    await pressButton('Reuse 8 × +20 kg');
    expect(await findButton('+20 Load kg')).toBeOnTheScreen();
  });

  it('restores a deleted set to its position on Undo', async () => {
    await renderDips({ sets: buildLoggedSets([8, 7, 6]) });
    await pressButton('Set 2: 7 reps');
    await pressButton('Delete');
    await findButton('Set 2: 6 reps');
    await pressButton('Undo');
    expect(await findButton('Set 2: 7 reps')).toBeOnTheScreen();
  });

  it('restores a removed exercise with its sets on Undo', async () => {
    await renderDips({ sets: buildLoggedSets([7]) });
    await pressButton('Options for Dip');
    await pressButton('Remove');
    await pressButton('Undo');
    expect(await findButton('Set 1: 7 reps')).toBeOnTheScreen();
  });

  it('flags a personal best', async () => {
    await renderDips({}, { sessions: [buildSession({ sets: buildSets('dip', [7]) })] });
    await pressButton('Log set 1');
    expect(await findButton('Set 1: 8 reps, personal best')).toBeOnTheScreen();
  });

  it('reports a set that could not be saved', async () => {
    const { services } = await renderDips();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Storage full'));
    await pressButton('Log set 1');
    expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  it('logs a set with one write and no read after five years of history', async () => {
    const sessions = Array.from({ length: 913 }, (_, index) =>
      buildSession({
        startedAt: new Date(START_MS - (index + 1) * 2 * DAY_MS).toISOString(),
        sets: buildSets('dip', [8, 8, 8]),
      }),
    );
    const { storage } = (await renderDips({}, { sessions })).services;
    await advanceTime(60_000);
    const spies = ['setItem', 'getItem', 'getAllKeys'].map(method => jest.spyOn(storage, method));
    await pressButton('Log set 1');
    await findButton('Log set 2');
    expect(spies.map(spy => spy.mock.calls.length)).toEqual([1, 0, 0]);
  });
});

describe('finishing', () => {
  it('is refused with a message when no set is logged', async () => {
    await renderDips();
    await pressButton('Finish');
    expect(screen.getByText('Log at least one set to finish this workout.')).toBeOnTheScreen();
  });

  it('ends a forgotten workout at its last set, at 18:40', async () => {
    const lastSetTime = '2027-01-05T17:40:00.000Z';
    jest.setSystemTime(Date.parse('2027-01-06T07:30:00Z'));
    const { api } = await renderDips({
      sets: buildLoggedSets([8], { loggedAtMs: Date.parse(lastSetTime) }),
    });
    api.on(sessionRoutes.saveSession, ({ params, body }) => ({
      ...body,
      ...params,
      userId: buildUser().id,
    }));
    await pressButton('Finish');
    await pressButton(/^End at 6:40/);
    await waitFor(() =>
      expect(api.getRequests(sessionRoutes.saveSession)).toMatchObject([
        { body: { endedAt: lastSetTime } },
      ]),
    );
  });

  it('shows the XP on the summary while offline', async () => {
    await renderDips({ sets: buildLoggedSets([8]) }, { user: buildUser({ xp: 40 }) });
    await pressButton('Finish');
    await pressButton('Finish workout');
    expect(await screen.findByText('60 XP')).toBeOnTheScreen();
  });
});
