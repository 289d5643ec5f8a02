import { GoogleSignin, type SignInResponse } from '@react-native-google-signin/google-signin';
import { signInAsync, type AppleAuthenticationCredential } from 'expo-apple-authentication';
import { Platform } from 'react-native';

import { createNativeSocialSignIn } from './social-sign-in';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
  randomUUID: () => 'nonce-1',
}));
jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { FULL_NAME: 'fullName', EMAIL: 'email' },
  signInAsync: jest.fn(),
}));
jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const SETTINGS = { isAppleEnabled: true, googleWebClientId: 'web-id', googleIosClientId: 'ios-id' };
const socialSignIn = createNativeSocialSignIn(SETTINGS);

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', {}, ['apple', 'google']],
  ['ios', { googleIosClientId: undefined }, ['apple']],
  ['ios', { isAppleEnabled: false }, []],
  ['android', {}, ['google']],
  ['android', { googleWebClientId: undefined }, []],
] as const)('providers on %s with %p are %p', (os, overrides, expectedProviders) => {
  jest.replaceProperty(Platform, 'OS', os);
  const providers = createNativeSocialSignIn({ ...SETTINGS, ...overrides }).getProviders();
  expect(providers).toEqual(expectedProviders);
});

test("returns Apple's credential with the nonce whose hash Apple received", async () => {
  jest.mocked(signInAsync).mockResolvedValue({
    identityToken: 'apple-token',
    authorizationCode: 'code-1',
    fullName: { givenName: 'Given', familyName: 'Family' },
  } as AppleAuthenticationCredential);

  expect(await socialSignIn.signIn('apple')).toEqual({
    idToken: 'apple-token',
    nonce: 'nonce-1',
    authorizationCode: 'code-1',
    displayName: 'Given Family',
  });
  expect(signInAsync).toHaveBeenLastCalledWith({
    requestedScopes: ['fullName', 'email'],
    nonce: 'SHA-256(nonce-1)',
  });
});

test("returns null when Apple's dialog is cancelled", async () => {
  const error = Object.assign(new Error('Cancelled'), { code: 'ERR_REQUEST_CANCELED' });
  jest.mocked(signInAsync).mockRejectedValue(error);
  expect(await socialSignIn.signIn('apple')).toBeNull();
});

test("rejects with Apple's other errors", async () => {
  jest.mocked(signInAsync).mockRejectedValue(new Error('Request failed'));
  await expect(socialSignIn.signIn('apple')).rejects.toThrow('Request failed');
});

test("returns Google's ID token for the configured clients", async () => {
  const response = { type: 'success', data: { idToken: 'google-token', user: { name: null } } };
  jest.mocked(GoogleSignin.signIn).mockResolvedValue(response as SignInResponse);

  expect(await socialSignIn.signIn('google')).toEqual({ idToken: 'google-token' });
  expect(GoogleSignin.configure).toHaveBeenLastCalledWith({
    webClientId: 'web-id',
    iosClientId: 'ios-id',
  });
});

test('cuts a name to the length that the server accepts', async () => {
  const data = { idToken: 'google-token', user: { name: 'a'.repeat(61) } };
  jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'success', data } as SignInResponse);

  expect((await socialSignIn.signIn('google'))?.displayName).toBe('a'.repeat(60));
});

test("returns null when Google's dialog is cancelled", async () => {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: 'cancelled', data: null });
  expect(await socialSignIn.signIn('google')).toBeNull();
});
