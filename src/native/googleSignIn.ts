import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { Credential } from '@traction/core/api/auth';
import type { BuildSettings } from './specs/NativeBuildSettings';

/** The library has no nonce option, so the credential carries none. */
export async function requestGoogleCredential({
  googleIosClientId,
  googleWebClientId,
}: BuildSettings): Promise<Credential | null> {
  if (!googleWebClientId) throw new Error('Build setting TRACTION_GOOGLE_WEB_CLIENT_ID is empty');
  GoogleSignin.configure({ webClientId: googleWebClientId, iosClientId: googleIosClientId });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;

  // Otherwise Android skips the account chooser at the next sign-in.
  await GoogleSignin.signOut().catch(() => undefined);
  const { idToken } = response.data;
  if (!idToken)
    throw new Error(`Google sign-in returned no idToken: webClientId=${googleWebClientId}`);
  return { idToken };
}
