import type { Screens } from '@app/routes';

import PassportScreen from './screens/PassportScreen';

export { default as ShareAssetRecord } from './components/ShareAssetRecord';
export { default as SharePassport } from './components/SharePassport';

export const screens = { Passport: PassportScreen } satisfies Partial<Screens>;
