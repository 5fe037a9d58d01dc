import type { Screens } from '@app/routes';

import HomeScreen from './screens/HomeScreen';

export const screens = {
  Home: HomeScreen,
} satisfies Partial<Screens>;
