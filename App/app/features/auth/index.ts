import type { FeatureScreen } from '@app/utils/screens';

export { default as SignInFlow } from './components/SignInFlow';
export { default as useDeclineSignInLinks } from './hooks/useDeclineSignInLinks';

export const screens: FeatureScreen[] = [];
