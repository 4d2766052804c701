import { screen } from '@testing-library/react-native';
import { createTestDevice } from '../../../../test/app/renderApp';
import { advanceTime, pressButton, renderWorkoutScreen } from '../../../../test/app/workoutScreens';
import { buildEntry, buildWorkout, START_MS } from '../../../../test/support/liveWorkouts';
import { EntryCard } from '../../../components/workout/live/EntryCard';

// Counts the renders of the real card.
jest.mock('../../../components/workout/live/EntryCard', () => ({
  EntryCard: jest.fn(jest.requireActual('../../../components/workout/live/EntryCard').EntryCard),
}));

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

/** Logs a set, which starts a rest of 90 s. */
async function startRest() {
  const device = await renderWorkoutScreen('LiveWorkout', {
    workout: buildWorkout([buildEntry('dip'), buildEntry('squat')]),
  });
  await screen.findByText('Log set 1');
  EntryCard.mockClear();
  await pressButton('Log set 1');
  await advanceTime(0);
  return device;
}

describe('rest timer', () => {
  it('re-renders no exercise card on a tick', async () => {
    await startRest();
    EntryCard.mockClear();
    await advanceTime(1000);
    expect(screen.getByRole('timer')).toHaveTextContent('1:29');
    expect(EntryCard).not.toHaveBeenCalled();
  });

  it('re-renders only the logged exercise when it starts', async () => {
    await startRest();
    expect(EntryCard.mock.calls.map(([props]) => props.entry.id)).toEqual(['dip']);
  });

  it('has 30 s left after 60 s in the background', async () => {
    await startRest();
    jest.setSystemTime(Date.now() + 59_000);
    await advanceTime(1000);
    expect(screen.getByRole('timer')).toHaveTextContent('0:30');
  });

  it('has 30 s left after 60 s with the app killed', async () => {
    const device = await startRest();
    await device.view.unmount();
    jest.setSystemTime(Date.now() + 60_000);
    await device.renderScreen('LiveWorkout');
    expect(await screen.findByRole('timer')).toHaveTextContent('0:30');
  });

  it('vibrates and plays its sound at zero', async () => {
    const { services } = await startRest();
    await advanceTime(90_000);
    expect(services.haptics.trigger).toHaveBeenLastCalledWith('alert');
    expect(services.sounds.play.mock.calls.flat()).toEqual([
      'countdown',
      'countdown',
      'countdown',
      'timerEnd',
    ]);
  });

  it('stays silent when it ended while the app was suspended', async () => {
    const { services } = await startRest();
    jest.setSystemTime(Date.now() + 300_000);
    await advanceTime(90_000);
    expect(services.sounds.play).not.toHaveBeenCalled();
  });

  it('schedules a notification for its end', async () => {
    const { services } = await startRest();
    expect(services.localNotifications.schedule.mock.calls).toMatchObject([
      [{ title: 'Rest is over', fireAtMs: Date.now() + 90_000 }],
    ]);
  });

  it('moves the notification when extended', async () => {
    const { services } = await startRest();
    const expectedFireAtMs = Date.now() + 105_000;
    await pressButton('Rest +15 s');
    await advanceTime(0);
    expect(services.localNotifications.schedule.mock.lastCall).toMatchObject([
      { fireAtMs: expectedFireAtMs },
    ]);
  });

  it('cancels the notification when skipped', async () => {
    const { localNotifications } = (await startRest()).services;
    await pressButton('Skip');
    await advanceTime(0);
    expect(localNotifications.cancel).toHaveBeenCalledWith(
      localNotifications.schedule.mock.lastCall[0].id,
    );
  });
});

describe('hold stopwatch', () => {
  it('logs the time held after the lead-in', async () => {
    await renderWorkoutScreen('LiveWorkout', {
      workout: buildWorkout([buildEntry('plank', { unit: 'seconds' })]),
    });
    await pressButton('Time the hold');
    await advanceTime(17_000);
    await pressButton('Stop and log');
    expect(await screen.findByRole('button', { name: 'Set 1: 12 s' })).toBeOnTheScreen();
  });
});

describe('device settings', () => {
  it('keeps the screen awake during the workout', async () => {
    const { services } = await startRest();
    expect(services.keepAwake.activate).toHaveBeenCalledTimes(1);
  });

  it('lets the screen sleep when the workout is minimized', async () => {
    const { services } = await startRest();
    await pressButton('Minimize workout');
    expect(services.keepAwake.deactivate).toHaveBeenCalledTimes(1);
  });

  it('offers the alarm setting where exact alarms are not allowed', async () => {
    const device = createTestDevice();
    const exactAlarms = { isAllowed: async () => false, openSettings: jest.fn(async () => {}) };
    device.services.localNotifications.exactAlarms = exactAlarms;
    await renderWorkoutScreen('LiveWorkout', { device, workout: buildWorkout([]) });
    await pressButton('Allow');
    expect(exactAlarms.openSettings).toHaveBeenCalled();
  });
});
