import type { FeatureScreen } from '@app/utils/screens';

export { default as FleetTools } from './components/FleetTools';

export const screens: FeatureScreen[] = [];
