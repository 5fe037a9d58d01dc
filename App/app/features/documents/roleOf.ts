import type { Document } from '@home-equipment/data/entities/document';

import type { Device } from '@app/data';

/** What shows this document as its own, such as "the asset's nameplate photo". Null for a document that stands alone. */
export async function roleOf(
  device: Device,
  { id, assetId, propertyId }: Document,
): Promise<string | null> {
  const limit = 1;
  const [asset, [receipt], [part]] = await Promise.all([
    assetId ? device.get('asset', assetId) : null,
    device.list('receipt', { where: { propertyId, documentId: id }, limit }),
    assetId
      ? device.list('part', { where: { assetId, photoId: id }, limit })
      : [],
  ]);
  if (asset?.nameplatePhotoId === id) return 'the asset’s nameplate photo';
  if (receipt) return `the file of the receipt from ${receipt.vendor}`;
  return part ? `the photo of the part “${part.description}”` : null;
}
