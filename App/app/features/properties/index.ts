import type { FeatureScreen } from '@app/utils/screens';

export { default as FirstProperty } from './components/FirstProperty';

export const screens: FeatureScreen[] = [];
