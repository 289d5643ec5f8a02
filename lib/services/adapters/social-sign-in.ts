import { GoogleSignin } from '@react-native-google-signin/google-signin';
import * as AppleAuthentication from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { SocialCredential, SocialProvider, SocialSignIn } from '../social-sign-in';

interface SocialSignInSettings {
  isAppleEnabled: boolean;
  googleWebClientId?: string;
  googleIosClientId?: string;
}

const isAppleCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';

async function signInWithApple(): Promise<SocialCredential | null> {
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  // The library passes the nonce on unhashed, so the token's claim equals this value.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode, fullName } = await AppleAuthentication.signInAsync({
      requestedScopes: [FULL_NAME, EMAIL],
      nonce,
    });
    if (!identityToken) throw new Error('Apple returned a credential without identityToken');
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return {
      idToken: identityToken,
      nonce,
      authorizationCode: authorizationCode ?? undefined,
      displayName: displayName || undefined,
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
  return { idToken, displayName: user.name ?? undefined };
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
