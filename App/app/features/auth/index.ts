import type { FeatureScreen } from '@app/utils/screens';

export { default as SignInFlow } from './components/SignInFlow';

export const screens: FeatureScreen[] = [];
