import type { Screens } from '@app/routes';

import PlansScreen from './screens/PlansScreen';

export { default as useClaimPurchases } from './hooks/useClaimPurchases';
export { planSummary } from './planWords';

export const screens = {
  Plans: PlansScreen,
} satisfies Partial<Screens>;
