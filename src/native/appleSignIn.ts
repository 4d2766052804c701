import { appleAuth, appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import type { Credential } from '@traction/core/api/auth';
import { Platform } from 'react-native';
import { createId } from '../utils/createId';
import type { BuildSettings } from './specs/NativeBuildSettings';

function joinNames(...names: (string | null | undefined)[]): string | undefined {
  return names.filter(Boolean).join(' ') || undefined;
}

async function signInOnIos(nonce: string): Promise<Credential> {
  const { identityToken, fullName, authorizationCode } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME],
    nonce,
  });
  if (!identityToken) throw new Error('Apple sign-in returned no identityToken');
  return {
    idToken: identityToken,
    nonce,
    name: joinNames(fullName?.givenName, fullName?.familyName),
    authorizationCode: authorizationCode ?? undefined,
  };
}

async function signInOnAndroid(nonce: string, settings: BuildSettings): Promise<Credential> {
  appleAuthAndroid.configure({
    clientId: settings.appleServiceId,
    // Apple must know this address. The library reads the form that Apple's page posts to it.
    redirectUri: `${settings.apiUrl}/auth/apple/callback`,
    scope: appleAuthAndroid.Scope.NAME,
    nonce,
  });
  const { id_token: idToken, user, code } = await appleAuthAndroid.signIn();
  if (!idToken) throw new Error('Apple sign-in returned no id_token');
  const name = joinNames(user?.name?.firstName, user?.name?.lastName);
  return { idToken, nonce, name, authorizationCode: code };
}

/** iOS reports a cancellation in `code`, and Android in `message`. */
function isCancellation(error: unknown): boolean {
  const { code, message } = error as { code?: string; message?: string };
  return Platform.OS === 'ios'
    ? code === appleAuth.Error.CANCELED
    : message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
}

export async function requestAppleCredential(settings: BuildSettings): Promise<Credential | null> {
  // On both platforms, the library gives Apple the SHA-256 of this nonce, as the server expects.
  const nonce = createId();
  try {
    return await (Platform.OS === 'ios' ? signInOnIos(nonce) : signInOnAndroid(nonce, settings));
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}
