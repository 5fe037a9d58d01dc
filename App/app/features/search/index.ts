import type { FeatureScreen } from '@app/utils/screens';

export { default as SearchResults } from './components/SearchResults';

export const screens: FeatureScreen[] = [];
