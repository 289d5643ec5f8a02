// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { baseConfig } from '../app.config';

// The server listens on PORT, but Expo passes only EXPO_PUBLIC_ variables to the bundle.
process.env.EXPO_PUBLIC_API_PORT ??= process.env.PORT ?? '3000';

const config: ExpoConfig = {
  ...baseConfig,
  slug: 'heftwell-dev',
  web: { favicon: '../assets/brand/favicon.png' },
};

export default config;
