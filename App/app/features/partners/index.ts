import type { Screens } from '@app/routes';

import EditPartnerScreen from './screens/EditPartnerScreen';
import PartnersScreen from './screens/PartnersScreen';

export const screens = {
  Partners: PartnersScreen,
  EditPartner: EditPartnerScreen,
} satisfies Partial<Screens>;
