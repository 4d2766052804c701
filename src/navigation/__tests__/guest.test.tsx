import { screen } from '@testing-library/react-native';
import { userRoutes } from '@traction/core/api/users';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { buildUser, createTestDevice } from '../../../test/app/renderApp';

test('asks a guest to sign in on a screen that needs an account', async () => {
  await createTestDevice().renderScreen('Arena', { user: null });

  expect(await screen.findByText('Sign in to join in')).toBeOnTheScreen();
});

test('returns to Sign-in after a 401', async () => {
  const device = createTestDevice();
  await device.storeLogin(buildUser());
  device.api.on(userRoutes.getMe, () => {
    throw new RefusalError(commonRefusals.unauthenticated);
  });

  await device.renderApp();

  expect(await screen.findByRole('button', { name: /Google/ })).toBeOnTheScreen();
});
