import type { Screens } from '@app/routes';

import AssetScreen from './screens/AssetScreen';
import EditAssetScreen from './screens/EditAssetScreen';
import ModuleScreen from './screens/ModuleScreen';
import PlaceScreen from './screens/PlaceScreen';
import PlacesScreen from './screens/PlacesScreen';

export { default as AddPhotoTile } from './components/AddPhotoTile';
export { default as AssetCard } from './components/AssetCard';
export { default as AssetForm } from './components/AssetForm';
export { default as ManualAssetForm } from './components/ManualAssetForm';
export { default as PlacedPhoto } from './components/PlacedPhoto';
export { default as PlatePicture } from './components/PlatePicture';
export { default as PlateStrip } from './components/PlateStrip';
export {
  type AssetFormState,
  choose,
  showUnit,
  unitOf,
  default as useAssetForm,
} from './hooks/useAssetForm';
export { default as usePhotoSource } from './hooks/usePhotoSource';
export * from './plateGeometry';
export * from './plateReview';

export const screens = {
  Asset: AssetScreen,
  Module: ModuleScreen,
  Places: PlacesScreen,
  Place: PlaceScreen,
  EditAsset: EditAssetScreen,
} satisfies Partial<Screens>;
