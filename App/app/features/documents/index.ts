import type { FeatureScreen } from '@app/utils/screens';

export { default as DocumentsTab } from './components/DocumentsTab';

export const screens: FeatureScreen[] = [];
