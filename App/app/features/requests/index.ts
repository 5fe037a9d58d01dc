import type { FeatureScreen } from '@app/utils/screens';

export { default as PartnerPanel } from './components/PartnerPanel';

export const screens: FeatureScreen[] = [];
