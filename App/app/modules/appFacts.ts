import {
  getBuildNumber,
  getBundleId,
  getModel,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';

import type { AppFacts } from './appFacts.types';

export const appFacts = (): AppFacts => ({
  release: `${getBundleId()}@${getVersion()}+${getBuildNumber()}`,
  build: getBuildNumber(),
  system: getSystemName(),
  systemVersion: getSystemVersion(),
  model: getModel(),
});
