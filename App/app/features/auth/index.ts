export { default as SignInFlow } from './components/SignInFlow';
export { default as useDeclineSignInLinks } from './hooks/useDeclineSignInLinks';
