import type { FeatureScreen } from '@app/utils/screens';

import SearchScreen from './screens/SearchScreen';

export { default as SearchResults } from './components/SearchResults';

export const screens: FeatureScreen[] = [
  { name: 'Search', component: SearchScreen },
];
