import type { Screens } from '@app/routes';

import RequestScreen from './screens/RequestScreen';

export { default as PartnerPanel } from './components/PartnerPanel';

export const screens = {
  Request: RequestScreen,
} satisfies Partial<Screens>;
