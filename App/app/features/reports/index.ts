import type { FeatureScreen } from '@app/utils/screens';

export { default as ShareAssetRecord } from './components/ShareAssetRecord';
export { default as SharePassport } from './components/SharePassport';

export const screens: FeatureScreen[] = [];
