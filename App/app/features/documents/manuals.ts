import type { Asset } from '@home-equipment/data/entities/asset';
import { unitWords } from '@home-equipment/data/rules/buying';
import { supportPageOf } from '@home-equipment/equipment-catalog/support-pages';

import type { Device } from '@app/data';
import { downloadPdf } from '@app/modules/incomingFiles';

export type ManualSite = 'maker' | 'web';

const WEB_SEARCH = 'https://duckduckgo.com/?q=';

/** A brand with no known site gets the search. */
export function siteUrl(asset: Asset, site: ManualSite): string {
  return (
    (site === 'maker' && supportPageOf(asset)) ||
    WEB_SEARCH + encodeURIComponent(`${unitWords(asset)} manual pdf`)
  );
}

/** The phone fetches the PDF; the server only ever gets the file. */
export async function saveManual(
  device: Device,
  asset: Asset,
  url: string,
): Promise<void> {
  const { id: assetId, propertyId } = asset;
  const title = `${unitWords(asset)} manual`.trim();
  const file = await downloadPdf(url, 'manual.pdf');
  await device.create(
    'document',
    { propertyId, assetId, title, kind: 'manual' },
    { id: await device.uploads.keep(propertyId, [file]) },
  );
}
