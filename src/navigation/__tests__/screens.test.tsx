import { screen } from '@testing-library/react-native';
import { LADDERS } from '@traction/core/catalog/ladders';
import { CATALOG_PLANS } from '@traction/core/catalog/plans';
import { SKILLS } from '@traction/core/skills/index';
import { listNativeViewErrors } from '../../../test/app/nativeViewChecks';
import { buildUser } from '../../../test/app/renderApp';
import { advanceTime, renderWorkoutScreen } from '../../../test/app/workoutScreens';
import { buildEntry, buildWorkout, START_MS } from '../../../test/support/liveWorkouts';
import { buildSession } from '../../../test/support/sessions';
import { listScreens } from '../screens';

const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';
const SESSION = buildSession();

// Each screen reads its own parameters. Those that need the server show their error state.
const PARAMS = {
  activityId: UNKNOWN_ID,
  category: 'Strength',
  day: '2026-03-02',
  equipment: ['bars'],
  exerciseId: 'pull-up',
  initialIndex: 0,
  kind: 'profile',
  ladderId: LADDERS[0].id,
  list: 'followers',
  placeId: UNKNOWN_ID,
  planId: CATALOG_PLANS[0].id,
  previousXp: 0,
  eventId: UNKNOWN_ID,
  recordId: UNKNOWN_ID,
  sessionId: SESSION.id,
  skillId: SKILLS[0].id,
  title: 'Pull day',
  userId: UNKNOWN_ID,
};

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => {
  jest.useRealTimers();
  console.error.mockRestore();
});

test.each(listScreens().map(({ name }) => name))('%s renders valid native views', async name => {
  // React logs a failed render, such as one with a string outside Text.
  jest.spyOn(console, 'error');

  await renderWorkoutScreen(name, {
    params: PARAMS,
    user: buildUser({ isPro: true, role: 'moderator' }),
    sessions: [SESSION],
    workout: buildWorkout([buildEntry('dip')]),
  });
  await advanceTime(100);

  expect(console.error).not.toHaveBeenCalled();
  expect(listNativeViewErrors(screen.root)).toEqual([]);
});
