import { version } from '../../package.json';

import type { AppFacts } from './appFacts.types';

export const appFacts = (): AppFacts => ({
  release: `web@${version}`,
  build: version,
  system: 'Browser',
  systemVersion: '',
  model: navigator.userAgent,
});
