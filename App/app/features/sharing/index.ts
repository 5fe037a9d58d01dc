import type { FeatureScreen } from '@app/utils/screens';

export { default as PendingInvitations } from './components/PendingInvitations';
export { default as SharingRows } from './components/SharingRows';

export const screens: FeatureScreen[] = [];
