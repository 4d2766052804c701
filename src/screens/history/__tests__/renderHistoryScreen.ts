import { fireEvent, screen } from '@testing-library/react-native';
import { serveSessions } from '../../../../test/app/fakeSessionRoutes';
import { createTestDevice } from '../../../../test/app/renderApp';

/** Opens screen `name` on a new phone, for an account whose `sessions` are on the server. */
export async function renderHistoryScreen(name, { sessions = [], ...options } = {}) {
  const device = createTestDevice();
  const server = serveSessions(device.api, sessions);
  await device.renderScreen(name, options);
  return { ...device, server };
}

export async function pressButton(name) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}
