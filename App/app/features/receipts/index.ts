import type { FeatureScreen } from '@app/utils/screens';

import EditReceiptScreen from './screens/EditReceiptScreen';
import ReceiptsScreen from './screens/ReceiptsScreen';

export { default as AddReceiptRow } from './components/AddReceiptRow';
export { default as AssetReceipts } from './components/AssetReceipts';
export { default as ReceiptRow } from './components/ReceiptRow';

export const screens: FeatureScreen[] = [
  { name: 'Receipts', component: ReceiptsScreen },
  { name: 'EditReceipt', component: EditReceiptScreen, isModal: true },
];
