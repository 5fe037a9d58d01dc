import { Platform } from 'react-native';

import { sentryDsn, serverUrl } from '../../settings.json';

import type { BuildConfig } from './config.types';

// Each emulator's name for the computer that it runs on.
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

export const config: BuildConfig = {
  defaultServerUrl:
    serverUrl.replace(/\/+$/, '') ||
    (__DEV__ ? `http://${DEVELOPMENT_HOST}:4280` : ''),
  sentryDsn,
};
