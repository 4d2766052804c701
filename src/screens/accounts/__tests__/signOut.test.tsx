import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { authRoutes } from '@traction/core/api/auth';
import { createTestDevice } from '../../../../test/app/renderApp';

test('an offline sign-out revokes the token after reconnecting', async () => {
  const device = createTestDevice();
  device.api.on(authRoutes.revokeToken, () => undefined);
  await device.renderScreen('Settings');
  await act(() => device.services.network.setOnline(false));

  await fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByRole('button', { name: 'Continue with Google' });
  await act(() => device.services.network.setOnline(true));

  await waitFor(() => expect(device.api.getRequests(authRoutes.revokeToken)).toHaveLength(1));
});
