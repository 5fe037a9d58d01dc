import { type Asset, assetTitle } from './asset';
import type { Effects } from './effect-types';
import type { Receipt } from './receipt';

export const receiptEffects: Effects<Receipt> = {
  // A rental's receipts are its tax ledger, which outlives the equipment.
  outlive: ({ type, record }, property) =>
    type === 'asset' && property?.kind === 'rental'
      ? { formerAssetName: assetTitle(record as Asset) }
      : null,
};
