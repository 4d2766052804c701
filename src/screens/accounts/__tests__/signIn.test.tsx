import { fireEvent, screen } from '@testing-library/react-native';
import { signInRoutes } from '@traction/core/api/auth';
import { commonRefusals, RefusalError } from '@traction/core/refusal';
import { buildUser, createTestDevice } from '../../../../test/app/renderApp';

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('Onboarding asks for a name when the retry of a failed Apple sign-in carries none', async () => {
  const device = createTestDevice();
  const handleSignIn = jest
    .fn()
    .mockRejectedValueOnce(new RefusalError(commonRefusals.unavailable))
    .mockResolvedValue({
      token: 'token',
      user: buildUser({ displayName: '', isOnboarded: false }),
    });
  device.api.on(signInRoutes.apple, handleSignIn);
  await device.renderApp();

  await pressButton('Continue with Apple');
  await pressButton('Retry');
  await pressButton('Continue');

  expect(await screen.findByText('Use at least 3 characters.')).toBeOnTheScreen();
});

test('a cancelled sign-in sends no request', async () => {
  const device = createTestDevice();
  const fetchSpy = jest.spyOn(device.services.network, 'fetch');
  device.services.identity.requestCredential.mockResolvedValue(null);
  await device.renderApp();

  await pressButton('Continue with Google');

  expect(fetchSpy).not.toHaveBeenCalled();
});

test("Sign-in uses the phone's language", async () => {
  const device = createTestDevice();
  device.services.system.getLanguageTag.mockReturnValue('fr-CA');

  await device.renderApp();

  expect(await screen.findByRole('button', { name: 'Continuer avec Apple' })).toBeOnTheScreen();
});
