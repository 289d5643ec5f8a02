import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { limits } from '@/lib/api/limits';
import { truncateText } from '@/lib/domain/truncate-text';

import type { SocialCredential, SocialProvider, SocialSignIn } from '../social-sign-in';

interface SocialSignInSettings {
  isAppleEnabled: boolean;
  googleWebClientId?: string;
  googleIosClientId?: string;
}

const isAppleCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';

/** The server refuses a whole sign-in whose name is empty or too long. */
function toDisplayName(name: string | null): string | undefined {
  return truncateText(name ?? '', limits.account.displayNameLength.max) || undefined;
}

async function signInWithApple(): Promise<SocialCredential | null> {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  // The token holds only the nonce's hash, so a leaked token alone cannot sign in.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error('Apple returned a credential without identityToken');
    const name = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      idToken: identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: toDisplayName(name),
    };
  } catch (error) {
    if (isAppleCancellation(error)) return null;
    throw error;
  }
}

async function signInWithGoogle(settings: SocialSignInSettings): Promise<SocialCredential | null> {
  GoogleSignin.configure({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return null;
  // A remembered Google session would skip the account chooser at the next sign-in.
  await GoogleSignin.signOut();
  const { idToken, user } = response.data;
  if (!idToken) throw new Error('Google returned no idToken: check googleWebClientId');
  return { idToken, displayName: toDisplayName(user.name) };
}

function getProviders(settings: SocialSignInSettings): SocialProvider[] {
  if (Platform.OS !== 'ios') return settings.googleWebClientId ? ['google'] : [];
  // The App Store allows Google sign-in only beside Apple's.
  if (!settings.isAppleEnabled) return [];
  return settings.googleWebClientId && settings.googleIosClientId ? ['apple', 'google'] : ['apple'];
}

/** Importing this module throws in Expo Go, which lacks Google's native module. */
export function createNativeSocialSignIn(settings: SocialSignInSettings): SocialSignIn {
  return {
    getProviders: () => getProviders(settings),
    signIn: (provider) => (provider === 'apple' ? signInWithApple() : signInWithGoogle(settings)),
  };
}
