import type { Screens } from '@app/routes';

import SearchScreen from './screens/SearchScreen';

export { default as SearchResults } from './components/SearchResults';

export const screens = {
  Search: SearchScreen,
} satisfies Partial<Screens>;
