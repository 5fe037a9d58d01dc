import type { Screens } from '@app/routes';

import AssetScreen from './screens/AssetScreen';
import EditAssetScreen from './screens/EditAssetScreen';
import ModuleScreen from './screens/ModuleScreen';
import PlaceScreen from './screens/PlaceScreen';
import PlacesScreen from './screens/PlacesScreen';

export { default as AssetCard } from './components/AssetCard';
export { default as AssetForm } from './components/AssetForm';
export { serialDates } from './hooks/useAssetForm';

export const screens = {
  Asset: AssetScreen,
  Module: ModuleScreen,
  Places: PlacesScreen,
  Place: PlaceScreen,
  EditAsset: EditAssetScreen,
} satisfies Partial<Screens>;
