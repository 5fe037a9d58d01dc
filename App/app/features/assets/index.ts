import './routes';

import type { FeatureScreen } from '@app/utils/screens';

import AssetScreen from './screens/AssetScreen';
import EditAssetScreen from './screens/EditAssetScreen';
import ModuleScreen from './screens/ModuleScreen';

export { default as AssetCard } from './components/AssetCard';
export { default as AssetForm } from './components/AssetForm';
export { serialDates } from './hooks/useAssetForm';

export const screens: FeatureScreen[] = [
  { name: 'Asset', component: AssetScreen },
  { name: 'Module', component: ModuleScreen },
  { name: 'EditAsset', component: EditAssetScreen, isModal: true },
];
