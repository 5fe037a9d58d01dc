import type { FeatureScreen } from '@app/utils/screens';

import PlansScreen from './screens/PlansScreen';

export const screens: FeatureScreen[] = [
  { name: 'Plans', component: PlansScreen },
];
