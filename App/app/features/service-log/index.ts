import type { FeatureScreen } from '@app/utils/screens';

import ServiceEntryScreen from './screens/ServiceEntryScreen';

export { default as ServiceLogTab } from './components/ServiceLogTab';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** An entry that starts from a common job, or from a receipt. */
      NewServiceEntry: {
        assetId: string;
        description?: string;
        partId?: string;
        receiptId?: string;
      };
    }
  }
}

export const screens: FeatureScreen[] = [
  { name: 'EditServiceEntry', component: ServiceEntryScreen, isModal: true },
  { name: 'NewServiceEntry', component: ServiceEntryScreen, isModal: true },
];
