import type { FeatureScreen } from '@app/utils/screens';

export { default as LifecycleTab } from './components/LifecycleTab';
export { default as ReminderScheduler } from './components/ReminderScheduler';
export { type NewAsset, useAddAssets } from './hooks/useAddAssets';

export const screens: FeatureScreen[] = [];
