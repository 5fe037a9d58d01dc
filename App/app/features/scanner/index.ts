import type { Screens } from '@app/routes';

import ReadPhotoScreen from './screens/ReadPhotoScreen';
import ReviewScreen from './screens/ReviewScreen';
import ScannedAssetScreen from './screens/ScannedAssetScreen';
import ScannerScreen from './screens/ScannerScreen';

export { default as Checklist } from './components/Checklist';
export { default as ScanUsage } from './components/ScanUsage';

export const screens = {
  Scan: ScannerScreen,
  Scanner: ScannerScreen,
  ReviewScan: ReviewScreen,
  ReadPhoto: ReadPhotoScreen,
  ScannedAsset: ScannedAssetScreen,
} satisfies Partial<Screens>;
