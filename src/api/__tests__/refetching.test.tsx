import { act, screen, waitFor } from '@testing-library/react-native';
import { mapRoutes } from '@traction/core/api/map';
import { trainingRoutes } from '@traction/core/api/training';
import { userRoutes } from '@traction/core/api/users';
import { MINUTE_MS } from '@traction/core/duration';
import { createMapDevice } from '../../../test/app/mapDevice';
import { buildPlaceSummary } from '../../../test/app/placeSummary';
import { buildUser, createTestDevice } from '../../../test/app/renderApp';
import { advanceTime, pressButton, renderWorkoutScreen } from '../../../test/app/workoutScreens';
import { buildEntry, buildWorkout, START_MS } from '../../../test/support/liveWorkouts';
import { navigationRef } from '../../navigation/links';

beforeEach(() => jest.useFakeTimers({ now: START_MS }));
afterEach(() => jest.useRealTimers());

/** Returns a function that counts the requests to `route` from now on. */
function startCountingRequests({ api }, route) {
  const initialCount = api.getRequests(route).length;
  return () => api.getRequests(route).length - initialCount;
}

describe('a hidden screen with stale data', () => {
  let device;
  let countMapRequests;

  beforeEach(async () => {
    device = createMapDevice([buildPlaceSummary(0)]);
    await device.storeLogin(buildUser());
    await device.renderApp();
    await screen.findByRole('button', { name: 'Park 0' });
    await act(() => navigationRef.navigate('Credits'));
    await advanceTime(MINUTE_MS);
    countMapRequests = startCountingRequests(device, mapRoutes.getViewport);
  });

  it('does not refetch on a navigation between other screens', async () => {
    await act(() => navigationRef.navigate('OfflineQueue'));
    await advanceTime(0);
    expect(countMapRequests()).toBe(0);
  });

  it('does not refetch on a reconnection', async () => {
    await act(() => device.services.network.setOnline(false));
    await act(() => device.services.network.setOnline(true));
    await advanceTime(0);
    expect(countMapRequests()).toBe(0);
  });

  it('refetches once when it is shown again', async () => {
    await act(() => navigationRef.goBack());
    await advanceTime(0);
    expect(countMapRequests()).toBe(1);
  });
});

test('saving a load refetches nothing but the training data', async () => {
  const device = createTestDevice();
  device.api.on(trainingRoutes.saveLoad, () => undefined);
  device.api.on(trainingRoutes.getTrainingData, () => ({
    exercises: [],
    plans: [],
    deletedPlanIds: [],
    savedLoads: [],
    planSelection: null,
  }));
  const entry = buildEntry('dip', { draft: { value: 8, loadKg: 10, restSec: 90 } });
  await renderWorkoutScreen('LiveWorkout', { device, workout: buildWorkout([entry]) });
  await advanceTime(0);
  const countUserRequests = startCountingRequests(device, userRoutes.getMe);
  const countTrainingRequests = startCountingRequests(device, trainingRoutes.getTrainingData);

  await pressButton('Log set 1');

  await waitFor(() => expect(countTrainingRequests()).toBe(1));
  expect(countUserRequests()).toBe(0);
});
