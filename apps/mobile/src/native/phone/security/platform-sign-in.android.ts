import { GoogleSignin } from '@react-native-google-signin/google-signin';
import type { PlatformCredential, PlatformSignIn } from '../../capabilities';
import type { Settings } from '../settings';

async function requestCredential(): Promise<PlatformCredential | null> {
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // Otherwise the next sign-in on this phone reuses the account without showing the chooser.
  await GoogleSignin.signOut();
  const { idToken, user } = response.data;
  if (!idToken) throw new Error('Google returned no idToken');
  return { identityToken: idToken, displayName: user.name ?? undefined };
}

export function createPlatformSignIn({ googleWebClientId }: Settings): PlatformSignIn | null {
  if (!googleWebClientId) return null;
  GoogleSignin.configure({ webClientId: googleWebClientId });
  return { provider: 'google', requestCredential };
}
