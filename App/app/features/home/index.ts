import type { FeatureScreen } from '@app/utils/screens';

import HomeScreen from './screens/HomeScreen';

export const screens: FeatureScreen[] = [
  { name: 'Home', component: HomeScreen },
];
