import type { FeatureScreen } from '@app/utils/screens';

import RequestScreen from './screens/RequestScreen';

export { default as PartnerPanel } from './components/PartnerPanel';

export const screens: FeatureScreen[] = [
  { name: 'Request', component: RequestScreen, isModal: true },
];
