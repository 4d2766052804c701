import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderWorkoutScreen } from '../../../../test/app/workoutScreens';
import { buildEntry, buildWorkout } from '../../../../test/support/liveWorkouts';
import { buildSession, buildSets, getTimeDaysAgo } from '../../../../test/support/sessions';

const params = { planId: 'first-pull-up' };

describe('Workout tab', () => {
  it('invites a new athlete to start', async () => {
    await renderWorkoutScreen('Workout');
    expect(await screen.findByText('Start your first workout')).toBeOnTheScreen();
  });

  it.each([
    [0, 'Up next · day 2 of 3'],
    [2, 'Up next · day 1 of 3'],
  ])('after the day at index %d, shows "%s"', async (planDayIndex, expectedText) => {
    await renderWorkoutScreen('Workout', { sessions: [buildSession({ ...params, planDayIndex })] });
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('guided start', () => {
  it('raises a target that two workouts have met', async () => {
    const sessions = [3, 6].map(dayCount =>
      buildSession({
        startedAt: getTimeDaysAgo(dayCount),
        sets: buildSets('scapular-pull-up', [6, 6, 6]),
      }),
    );
    await renderWorkoutScreen('Plan', { params, sessions });
    await pressButton('Start Foundations');
    expect(await screen.findByRole('button', { name: '7 Reps' })).toBeOnTheScreen();
  });

  it('opens the live workout instead of starting a second one', async () => {
    await renderWorkoutScreen('Plan', { params, workout: buildWorkout([buildEntry('dip')]) });
    await pressButton('Start Foundations');
    expect(await screen.findByRole('button', { name: 'Options for Dip' })).toBeOnTheScreen();
  });
});

describe('plan editor', () => {
  it('asks for an exercise in an empty day', async () => {
    await renderWorkoutScreen('PlanEditor', { params: {} });
    await pressButton('Save');
    expect(await screen.findByText('Add at least one exercise to this day.')).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved changes', async () => {
    await renderWorkoutScreen('PlanEditor', { params: {} });
    await fireEvent.changeText(await screen.findByLabelText('Plan name'), 'Winter');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
