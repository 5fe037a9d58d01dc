import type { Purchase, Shop } from '@home-equipment/data/rules/buying';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Part: { assetId: string; partId: string };
      EditPart: { assetId: string; partId?: string };
      ManualParts: { assetId: string; documentId: string };
      Shop: { shop: Shop; purchase: Purchase };
    }
  }
}
