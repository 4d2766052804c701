import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationRoutes } from '@traction/core/api/notifications';
import { createTestDevice } from '../../../test/app/renderApp';
import { navigationRef } from '../../navigation/links';

const MESSAGE = { title: 'New follower', body: 'Awa now follows you.', link: 'traction://inbox' };

function createPushDevice(permission = 'granted') {
  const device = createTestDevice();
  device.services.push.getPermission = jest.fn(async () => permission);
  device.api.on(notificationRoutes.registerDevice, () => undefined);
  return device;
}

function listRegisteredTokens(device) {
  return device.api.getRequests(notificationRoutes.registerDevice).map(({ body }) => body.token);
}

function returnToForeground() {
  return act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

test('registers the token only after permission is granted in the system settings', async () => {
  const device = createPushDevice('denied');
  await device.renderScreen('EventForm');
  expect(listRegisteredTokens(device)).toEqual([]);

  device.services.push.getPermission.mockResolvedValue('granted');
  await returnToForeground();

  await waitFor(() => expect(listRegisteredTokens(device)).toEqual(['push-token']));
});

test('registers a rotated token, and an unchanged one only once', async () => {
  const device = createPushDevice();
  await device.renderScreen('EventForm');
  await waitFor(() => expect(listRegisteredTokens(device)).toEqual(['push-token']));
  await returnToForeground();

  device.services.push.getToken = async () => ({ platform: 'android', token: 'rotated' });
  await returnToForeground();

  await waitFor(() => expect(listRegisteredTokens(device)).toEqual(['push-token', 'rotated']));
});

test('registers on reconnection after an offline launch', async () => {
  const device = createPushDevice();
  const getToken = jest.spyOn(device.services.push, 'getToken');
  device.services.network.setOnline(false);
  await device.renderScreen('EventForm');
  await waitFor(() => expect(getToken).toHaveBeenCalled());

  await act(() => device.services.network.setOnline(true));

  await waitFor(() => expect(listRegisteredTokens(device)).toEqual(['push-token']));
});

test('shows a foreground message as a toast, which opens its link only when pressed', async () => {
  const device = createPushDevice();
  await device.renderScreen('EventForm');

  await act(() => device.services.push.emitMessage({ ...MESSAGE, wasTapped: false }));
  expect(navigationRef.getCurrentRoute().name).toBe('EventForm');
  await fireEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(navigationRef.getCurrentRoute().name).toBe('Inbox');
});
