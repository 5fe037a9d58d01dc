import type { HomeModule } from '@home-equipment/data/modules';
import type { Feature } from '@home-equipment/data/rules/plans';

export type AssetTab = 'blueprint' | 'service' | 'documents' | 'lifecycle';

// The routes that one feature opens in another. A feature declares its private ones the same way.
declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
      Scan: undefined;
      Reminders: undefined;
      Assistant: undefined;
      Settings: undefined;
      Scanner: { module?: HomeModule } | undefined;
      Module: { module: HomeModule };
      Asset: { assetId: string; tab?: AssetTab };
      Property: { propertyId: string };
      Properties: undefined;
      SwitchProperty: undefined;
      EditProperty: { propertyId?: string } | undefined;
      EditAsset: { assetId?: string; module?: HomeModule } | undefined;
      Document: { documentId: string; page?: number };
      Search: { assetId?: string } | undefined;
      Receipts: { propertyId: string };
      EditReceipt: { propertyId: string; receiptId?: string; assetId?: string };
      EditServiceEntry: { assetId: string; entryId?: string };
      Partners: undefined;
      EditPartner: { partnerId?: string };
      EditTask: { assetId: string; taskId?: string };
      Request: {
        assetId: string;
        type: 'service' | 'quote' | 'replacement';
        message?: string;
      };
      ShoppingList: undefined;
      Plans: { feature?: Feature } | undefined;
    }
  }
}
