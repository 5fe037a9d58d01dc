import type { FeatureScreen } from '@app/utils/screens';

export { default as BlueprintTab } from './components/BlueprintTab';
export { default as BuyRow } from './components/BuyRow';

export const screens: FeatureScreen[] = [];
