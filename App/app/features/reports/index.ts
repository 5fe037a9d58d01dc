export { default as ShareAssetRecord } from './components/ShareAssetRecord';
export { default as SharePassport } from './components/SharePassport';
