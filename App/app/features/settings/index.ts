import type { FeatureScreen } from '@app/utils/screens';

export const screens: FeatureScreen[] = [];
