// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

import { parseApiUrl } from './lib/services/api-url';
import { version } from './package.json';
import { palettes } from './theme.config';

const APPLICATION_ID = 'com.heftwell.app';
const SUPPORTED_LOCALES = ['en', 'es', 'fr', 'de', 'pt-BR', 'ar'];

/** Expo's template and libraries declare these, and the app uses none of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** The reason codes are those in the manifests of React Native and the Expo modules. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};
const ACCOUNT_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'Fitness',
  'OtherUserContent',
  'CustomerSupport',
];

const isAppleSignInEnabled = () => process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true';

function buildPrivacyManifest() {
  return {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
    NSPrivacyCollectedDataTypes: [...ACCOUNT_DATA_TYPES, 'CrashData'].map((dataType) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
      NSPrivacyCollectedDataTypeLinked: ACCOUNT_DATA_TYPES.includes(dataType),
      NSPrivacyCollectedDataTypeTracking: false,
      NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
    })),
  };
}

function buildPlugins(): ExpoConfig['plugins'] {
  const plugins: ExpoConfig['plugins'] = [
    // An app built with Xcode 27 crashes at launch without scene support.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/brand/splash.png',
        imageWidth: 112,
        backgroundColor: palettes.dark.background,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/brand/notification-icon.png',
        color: palettes.dark.brand,
        sounds: ['./assets/sounds/rest_end.wav'],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    // Android's scrim behind its three buttons follows the system's theme instead of the app's.
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // With supportsRTL, iOS would reset the direction that the in-app language picker sets.
    ['expo-localization', { supportedLocales: SUPPORTED_LOCALES }],
  ];
  const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (googleIosClientId) {
    const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  // The plugin's source map upload fails the build when it has no credentials.
  if (process.env.SENTRY_AUTH_TOKEN) {
    const options = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };
    plugins.push(['@sentry/react-native/expo', options]);
  }
  return plugins;
}

/** Libraries add the push and Apple sign-in entitlements whether or not they are used. */
function withoutUnusedEntitlements(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    if (!isAppleSignInEnabled()) delete modConfig.modResults['com.apple.developer.applesignin'];
    return modConfig;
  });
}

/** The part that the development entry shares. */
export const baseConfig = {
  name: 'Heftwell',
  slug: 'heftwell',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: palettes.dark.background,
} satisfies ExpoConfig;

export default function buildConfig(): ExpoConfig {
  const isReleaseBuild = process.env.NODE_ENV === 'production' || process.env.EAS_BUILD === 'true';
  if (isReleaseBuild) parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

  return withoutUnusedEntitlements({
    ...baseConfig,
    platforms: ['ios', 'android'],
    icon: './assets/brand/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: isAppleSignInEnabled(),
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      privacyManifests: buildPrivacyManifest(),
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/brand/adaptive-icon.png',
        monochromeImage: './assets/brand/monochrome-icon.png',
        backgroundColor: palettes.dark.brand,
      },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: buildPlugins(),
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  });
}
