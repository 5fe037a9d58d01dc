import { hasFeature } from '../rules/plans';

import { displayName } from './account';
import { type Asset, assetTitle } from './asset';
import type { Effects } from './effect-types';
import type { Receipt } from './receipt';

export const receiptEffects: Effects<Receipt> = {
  follow: (_, before, { author, owner, now }) => ({
    ...(!before && { byName: displayName(author) }),
    ...(hasFeature(owner, 'taxLedger', now) && { inLedger: true }),
  }),
  // A rental's receipts are its tax ledger, which outlives the equipment.
  outlive: ({ type, record }, property) =>
    type === 'asset' && property?.kind === 'rental'
      ? { formerAssetName: assetTitle(record as Asset) }
      : null,
};
