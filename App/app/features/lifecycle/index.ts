import type { FeatureScreen } from '@app/utils/screens';

export { default as LifecycleTab } from './components/LifecycleTab';
export { default as ReminderScheduler } from './components/ReminderScheduler';

export const screens: FeatureScreen[] = [];
