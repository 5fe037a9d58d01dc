import type { Screens } from '@app/routes';

import EditReceiptScreen from './screens/EditReceiptScreen';
import ReceiptsScreen from './screens/ReceiptsScreen';

export { default as AddReceiptRow } from './components/AddReceiptRow';
export { default as AssetReceipts } from './components/AssetReceipts';
export { default as ReceiptRow } from './components/ReceiptRow';
export { default as useLinkOffer } from './hooks/useLinkOffer';

export const screens = {
  Receipts: ReceiptsScreen,
  EditReceipt: EditReceiptScreen,
} satisfies Partial<Screens>;
