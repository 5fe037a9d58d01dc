import type { FeatureScreen } from '@app/utils/screens';

export { default as LastRecallCheck } from './components/LastCheck';
export { default as RecallBanners } from './components/RecallBanners';

export const screens: FeatureScreen[] = [];
