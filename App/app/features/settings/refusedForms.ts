import type { RefusedChange } from '@app/data';
import type { RouteName } from '@app/routes';

type Form = {
  [Name in RouteName]: [Name, ReactNavigation.RootParamList[Name]];
}[RouteName];

/** The form that edits a refused record. Saving there sends the change again. */
export function formOf({
  action,
  type,
  recordId: id,
  record,
}: RefusedChange): Form | null {
  if (!record || (action !== 'create' && action !== 'update')) return null;
  const assetId = String(record.assetId);
  switch (type) {
    case 'property':
      return ['EditProperty', { propertyId: id }];
    case 'partner':
      return ['EditPartner', { partnerId: id }];
    case 'asset':
      return ['EditAsset', { assetId: id }];
    case 'part':
      return ['EditPart', { assetId, partId: id }];
    case 'lifecycleTask':
      return ['EditTask', { assetId, taskId: id }];
    case 'serviceEntry':
      return ['EditServiceEntry', { assetId, entryId: id }];
    case 'document':
      return ['EditDocument', { documentId: id }];
    case 'receipt':
      return [
        'EditReceipt',
        { propertyId: String(record.propertyId), receiptId: id },
      ];
    default:
      return null;
  }
}
