import type { FeatureScreen } from '@app/utils/screens';

export { default as ServiceLogTab } from './components/ServiceLogTab';

export const screens: FeatureScreen[] = [];
