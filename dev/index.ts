import '../global.css';
import './preview.css';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/app';
import type { Services } from '@/lib/services/services';

/* eslint-disable @typescript-eslint/no-require-imports -- Each set of modules loads only on its own platform. */
const services: Services =
  Platform.OS === 'web'
    ? require('./services/browser/browser-services').createBrowserServices()
    : require('./services/expo-go-services').createExpoGoServices();

registerRootComponent(() => createElement(App, { services }));
