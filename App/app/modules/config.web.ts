import type { BuildConfig } from './config.types';

export const config: BuildConfig = {
  defaultServerUrl: window.location.origin,
  sentryDsn: '',
};
