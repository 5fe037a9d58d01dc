import type { FeatureScreen } from '@app/utils/screens';

import AssistantScreen from './screens/AssistantScreen';

export const screens: FeatureScreen[] = [
  { name: 'Assistant', component: AssistantScreen },
];
