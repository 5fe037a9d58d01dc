import type { FeatureScreen } from '@app/utils/screens';

import PlansScreen from './screens/PlansScreen';

export { default as useClaimPurchases } from './hooks/useClaimPurchases';
export { planSummary } from './planWords';

export const screens: FeatureScreen[] = [
  { name: 'Plans', component: PlansScreen },
];
