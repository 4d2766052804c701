import { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { createMapDevice } from '../../../test/app/mapDevice';
import { createMemoryStorage } from '../../../test/app/memoryStorage';
import { pressButton } from '../../../test/app/workoutScreens';
import {
  listReleases,
  listStoredQueueEntries,
  listStoredSessions,
  listStoredValues,
  readPhoneSample,
  sortById,
} from '../../../test/support/releaseFixtures';
import { navigationRef } from '../../navigation/links';
import { openActiveWorkoutStore } from '../activeWorkout';
import { hasChosenAudience } from '../checkInAudience';
import { loadDeviceState } from '../deviceState';
import { openHistoryStore } from '../history/historyStore';
import { readMapState } from '../mapState';
import { openOfflineQueue } from '../offlineQueue';
import { readCachedPlaces } from '../placeCache';
import { restoreQueryCache } from '../queryCache';
import { recordStanding } from '../standing';
import { createAccountStore, QUARANTINE_KEY_PREFIX } from '../store';
import { openTrainingStore } from '../trainingStore';

// At the top level, so that it runs after Testing Library has unmounted the app.
afterEach(() => jest.useRealTimers());

describe.each(listReleases())('the phone storage of %s', release => {
  const sample = readPhoneSample(release);
  const getStoredValue = keyPart => listStoredValues(sample, keyPart)[0];
  const { user } = getStoredValue('device/login');
  let device;
  let store;

  beforeEach(async () => {
    jest.useFakeTimers({ now: Date.parse(sample.capturedAt) });
    device = createMapDevice();
    device.services.storage = createMemoryStorage({ items: new Map(Object.entries(sample.items)) });
    device.services.network.setOnline(false);
    await device.services.tokenStorage.setToken('bearer-token');
    store = createAccountStore(device.services.storage, user.id);
  });

  async function launchApp() {
    await device.renderApp();
    await screen.findByRole('searchbox');
  }

  async function openHistory() {
    await launchApp();
    await act(() => navigationRef.navigate('History'));
  }

  describe('in the app', () => {
    it('resumes the live workout with its sets', async () => {
      await launchApp();
      await pressButton(/^Resume workout/);
      expect(await screen.findByRole('button', { name: /^Set 1: 8 × \+5/ })).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: /^Set 2: 7 × \+5/ })).toBeOnTheScreen();
    });

    it('resumes the rest timer', async () => {
      await launchApp();
      await pressButton(/^Resume workout/);
      expect(await screen.findByRole('timer')).toHaveTextContent(/^1:\d\d$/);
    });

    it('lists the unsent workout in History', async () => {
      await openHistory();
      expect(await screen.findByRole('button', { name: /1 set.*Towel pull-up/ })).toBeOnTheScreen();
    });

    it('shows the cached places on the map', async () => {
      await launchApp();
      const pin = await screen.findByRole('button', { name: 'Quai des Anneaux (demo)' });
      expect(pin).toBeOnTheScreen();
    });

    it('quarantines nothing', async () => {
      await openHistory();
      await (await openHistoryStore(store)).loadAllSessions();
      const keys = await device.services.storage.getAllKeys();
      expect(keys.filter(key => key.includes(QUARANTINE_KEY_PREFIX))).toEqual([]);
    });
  });

  it('keeps the login', async () => {
    expect((await loadDeviceState(device.services)).initialLogin).toMatchObject({ user });
  });

  it('keeps the preferences', async () => {
    device.services.system.getLanguageTag.mockReturnValue('fr');
    const { initialPreferences } = await loadDeviceState(device.services);
    expect(initialPreferences).toMatchObject(getStoredValue('device/preferences'));
  });

  it('keeps the live workout', async () => {
    const workout = (await openActiveWorkoutStore(store, jest.fn())).getWorkout();
    expect(workout).toMatchObject(getStoredValue('/activeWorkout').workout);
  });

  it('keeps the pending and refused queue entries, in order', async () => {
    const queue = await openOfflineQueue(store, jest.fn());
    expect(queue.getEntries()).toMatchObject(listStoredQueueEntries(sample));
  });

  it('keeps every finished workout', async () => {
    const sessions = await (await openHistoryStore(store)).loadAllSessions();
    expect(sortById(sessions)).toMatchObject(sortById(listStoredSessions(sample)));
  });

  it.each(['exercises', 'plans', 'deletedPlanIds', 'savedLoads', 'planSelection'])(
    'keeps the training field %s',
    async field => {
      const training = await openTrainingStore(store, await openOfflineQueue(store, jest.fn()));
      expect(training.getData()[field]).toMatchObject(getStoredValue(`/training/${field}`));
    },
  );

  it('keeps the map filters and camera', async () => {
    expect(await readMapState(store)).toMatchObject(getStoredValue('/map'));
  });

  it('keeps the check-in audience choice', async () => {
    expect(await hasChosenAudience(store)).toBe(true);
  });

  it('keeps the place cache', async () => {
    expect(await readCachedPlaces(store)).toMatchObject(getStoredValue('/cache/places'));
  });

  it('keeps the query cache', async () => {
    const queryClient = new QueryClient();
    await restoreQueryCache(store, queryClient);
    const expected = getStoredValue('/cache/queries').map(({ queryKey, data }) => [queryKey, data]);
    expect(queryClient.getQueriesData({})).toEqual(expected);
  });

  it('celebrates only the milestones after the stored standing', async () => {
    const standing = getStoredValue('/cache/standing');
    const milestones = await recordStanding(store, { ...standing, xpLevel: standing.xpLevel + 1 });
    expect(milestones).toHaveLength(1);
  });
});
