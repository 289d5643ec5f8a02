import Constants from 'expo-constants';

import { createDeviceServices } from '@/lib/services/adapters/device-services';
import type { Services } from '@/lib/services/services';

import { consoleCrashReporter } from './console-crash-reporter';
import { getDevApiUrl } from './dev-api-url';
import { createDevSocialSignIn } from './dev-social-sign-in';

export function createExpoGoServices(): Services {
  // "localhost" would be the phone itself. hostUri names the computer that serves the bundle.
  const baseUrl = getDevApiUrl(new URL(`http://${Constants.expoConfig?.hostUri}`).hostname);
  // Only a native build bundles the notification's own sound.
  const deviceServices = createDeviceServices({ restSound: null });
  return {
    ...deviceServices,
    api: { baseUrl },
    socialSignIn: createDevSocialSignIn(baseUrl, deviceServices.createId),
    crashReporter: consoleCrashReporter,
  };
}
