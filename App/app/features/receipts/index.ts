import type { FeatureScreen } from '@app/utils/screens';

export { default as AssetReceipts } from './components/AssetReceipts';

export const screens: FeatureScreen[] = [];
