import './global.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createSentryCrashReporter } from '@/lib/services/adapters/crash-reporter';
import { createDeviceServices } from '@/lib/services/adapters/device-services';
import { createNativeSocialSignIn } from '@/lib/services/adapters/social-sign-in';
import { parseApiUrl } from '@/lib/services/api-url';
import type { Services } from '@/lib/services/services';

const services: Services = {
  // First, so that an error in building another service is reported.
  crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  api: { baseUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL) },
  socialSignIn: createNativeSocialSignIn({
    isAppleEnabled: process.env.EXPO_PUBLIC_APPLE_SIGN_IN === 'true',
    googleWebClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    googleIosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
  ...createDeviceServices({ restSound: 'rest_end.wav' }),
};

registerRootComponent(() => createElement(App, { services }));
