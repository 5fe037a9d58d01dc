import type { FeatureScreen } from '@app/utils/screens';

import ReadPhotoScreen from './screens/ReadPhotoScreen';
import ReviewScreen from './screens/ReviewScreen';
import ScannedAssetScreen from './screens/ScannedAssetScreen';
import ScannerScreen from './screens/ScannerScreen';

export { default as ScanUsage } from './components/ScanUsage';

export const screens: FeatureScreen[] = [
  { name: 'Scan', component: ScannerScreen },
  { name: 'Scanner', component: ScannerScreen },
  { name: 'ReviewScan', component: ReviewScreen, isModal: true },
  { name: 'ReadPhoto', component: ReadPhotoScreen, isModal: true },
  { name: 'ScannedAsset', component: ScannedAssetScreen },
];
