import type { Screens } from '@app/routes';

import ServiceEntryScreen from './screens/ServiceEntryScreen';

export { default as ServiceLogTab } from './components/ServiceLogTab';

export const screens = {
  EditServiceEntry: ServiceEntryScreen,
  NewServiceEntry: ServiceEntryScreen,
} satisfies Partial<Screens>;
