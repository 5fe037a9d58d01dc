import { scanReceipt } from '@home-equipment/data/api/scans';
import { todayIn } from '@home-equipment/data/dates';
import { Refusal } from '@home-equipment/data/refusal';
import {
  suggestAsset,
  suggestCategory,
} from '@home-equipment/data/rules/receipts';

import type { Api } from '../../http/api';
import { callerOf } from '../../http/caller';
import { listReadable } from '../../records/access';
import type { Services } from '../../services';
import { loadBlueprints } from '../blueprint/blueprints';
import { runScan } from '../scans/run-scan';

export function addReceipts(api: Api, services: Services): void {
  const { db, reader, now } = services;

  api.route(scanReceipt, async ({ userId, reply, body: { documentId } }) => {
    const { reading } = await runScan(services, {
      kind: 'receipt',
      userId,
      documentId,
      async read(path, { property, owner, access }) {
        const { text, ...fields } = await reader.run(
          'readReceipt',
          {
            path,
            today: todayIn(owner.timeZone, now()),
          },
          callerOf(reply),
        );
        // Any large print passes for a vendor, so that alone is no receipt.
        if (fields.date.value === null && fields.total.value === null) {
          throw new Refusal(
            422,
            'no_receipt',
            'No date or total could be read in this file.',
          );
        }
        const filter = { propertyId: property.id };
        const parts = await listReadable(db, access, 'part', filter);
        const assets = await listReadable(db, access, 'asset', filter);
        const blueprintOf = await loadBlueprints(db, assets, parts);
        const clues = assets.map(asset => ({
          ...asset,
          codes: blueprintOf(asset)
            .map(part => part.partNumber)
            .concat(asset.model, asset.serial),
        }));
        return {
          fields,
          suggested: {
            assetId: suggestAsset(text, clues),
            taxCategory: suggestCategory(text),
          },
        };
      },
    });
    return reading;
  });
}
