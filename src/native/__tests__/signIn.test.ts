import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import { requestAppleCredential } from '../appleSignIn';
import { requestGoogleCredential } from '../googleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { performRequest: jest.fn(), Operation: {}, Scope: {}, Error: { CANCELED: '1001' } },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    Scope: {},
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
  },
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: async () => null,
  },
}));

const settings = {
  apiUrl: 'https://api.invalid',
  appleServiceId: 'service-id',
  googleIosClientId: 'ios-client-id',
  googleWebClientId: 'web-client-id',
};

describe('Apple on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('returns the token with the raw nonce of its request', async () => {
    const fullName = { givenName: 'Léa', familyName: null };
    appleAuth.performRequest.mockResolvedValue({
      identityToken: 'token',
      fullName,
      authorizationCode: 'code',
    });

    const credential = await requestAppleCredential(settings);

    const [{ nonce }] = appleAuth.performRequest.mock.lastCall;
    expect(credential).toEqual({ idToken: 'token', nonce, name: 'Léa', authorizationCode: 'code' });
  });

  test('maps a cancellation to null', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1001' });

    expect(await requestAppleCredential(settings)).toBeNull();
  });

  test('rethrows any other error', async () => {
    appleAuth.performRequest.mockRejectedValue({ code: '1000' });

    await expect(requestAppleCredential(settings)).rejects.toEqual({ code: '1000' });
  });
});

describe('Apple on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('returns the token with the raw nonce of its request', async () => {
    appleAuthAndroid.signIn.mockResolvedValue({ id_token: 'token', code: 'code' });

    const credential = await requestAppleCredential(settings);

    const [{ nonce }] = appleAuthAndroid.configure.mock.lastCall;
    expect(credential).toEqual({ idToken: 'token', nonce, authorizationCode: 'code' });
  });

  test('maps a cancellation to null', async () => {
    appleAuthAndroid.signIn.mockRejectedValue({
      code: 'EUNSPECIFIED',
      message: 'E_SIGNIN_CANCELLED_ERROR',
    });

    expect(await requestAppleCredential(settings)).toBeNull();
  });
});

describe('Google', () => {
  test('returns the token without a nonce', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });

    expect(await requestGoogleCredential(settings)).toEqual({ idToken: 'token' });
  });

  test('maps a cancellation to null', async () => {
    GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

    expect(await requestGoogleCredential(settings)).toBeNull();
  });

  test('names the build setting that is missing', async () => {
    await expect(requestGoogleCredential({ ...settings, googleWebClientId: '' })).rejects.toThrow(
      'TRACTION_GOOGLE_WEB_CLIENT_ID',
    );
  });
});
