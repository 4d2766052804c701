import { act, fireEvent, screen } from '@testing-library/react-native';
import { openActiveWorkoutStore } from '../../src/storage/activeWorkout';
import { loadDeviceState } from '../../src/storage/deviceState';
import { openHistoryStore } from '../../src/storage/history/historyStore';
import { createAccountStore } from '../../src/storage/store';
import { buildUser, createTestDevice } from './renderApp';

export async function pressButton(name) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

export async function pressKeys(characters) {
  for (const character of characters) await pressButton(character);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders a screen on a phone that already holds `sessions` and the live `workout`. */
export async function renderWorkoutScreen(
  name,
  { workout, sessions = [], user = buildUser(), params, device = createTestDevice() } = {},
) {
  await (await loadDeviceState(device.services)).savePreferences(user);
  const store = createAccountStore(device.services.storage, user.id);
  await (await openHistoryStore(store)).mergeSessions(sessions);
  if (workout) await (await openActiveWorkoutStore(store, jest.fn())).startWorkout(workout);
  return { ...device, view: await device.renderScreen(name, { user, params }) };
}
