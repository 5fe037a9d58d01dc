import type { FeatureScreen } from '@app/utils/screens';

import EditPartnerScreen from './screens/EditPartnerScreen';
import PartnersScreen from './screens/PartnersScreen';

export const screens: FeatureScreen[] = [
  { name: 'Partners', component: PartnersScreen },
  { name: 'EditPartner', component: EditPartnerScreen, isModal: true },
];
