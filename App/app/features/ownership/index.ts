import type { Screens } from '@app/routes';

import EditPurchaseScreen from './screens/EditPurchaseScreen';
import MoveAssetScreen from './screens/MoveAssetScreen';
import PastEquipmentScreen from './screens/PastEquipmentScreen';
import RetireAssetScreen from './screens/RetireAssetScreen';

export { default as OwnershipRows } from './components/OwnershipRows';
export { default as PastEquipmentRow } from './components/PastEquipmentRow';
export { default as PurchaseAndWarranty } from './components/PurchaseAndWarranty';
export { default as RetiredBanner } from './components/RetiredBanner';

export const screens = {
  EditPurchase: EditPurchaseScreen,
  RetireAsset: RetireAssetScreen,
  MoveAsset: MoveAssetScreen,
  PastEquipment: PastEquipmentScreen,
} satisfies Partial<Screens>;
