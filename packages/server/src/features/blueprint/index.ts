import {
  findParts,
  getBlueprint,
  getLoadedFits,
  getManualFindings,
  loadFits,
} from '@home-equipment/data/api/blueprint';
import { scanPartLabel } from '@home-equipment/data/api/scans';
import { Refusal } from '@home-equipment/data/refusal';
import {
  type BlueprintPart,
  isIdentified,
  numbersOf,
} from '@home-equipment/data/rules/blueprint';
import { plainCode } from '@home-equipment/data/words';

import type { Api } from '../../http/api';
import { callerOf } from '../../http/caller';
import { getReadable, listReadable, loadAccess } from '../../records/access';
import type { Services } from '../../services';
import { requireOperator } from '../operator/key';
import { runScan } from '../scans/run-scan';
import { loadPages } from '../search/pages';

import { loadBlueprints } from './blueprints';
import { findLoadedFits, storeFits } from './loaded-fits';
import { replaceFits } from './replace-fits';

const BATCH_BYTES = 16 * 1024 * 1024;

export function addBlueprint(api: Api, services: Services): void {
  const { db, folder, reader } = services;

  api.route(getBlueprint, async ({ userId, params }) => {
    const access = await loadAccess(db, userId);
    const { record: asset } = await getReadable(db, access, 'asset', params.id);
    const stored = await listReadable(db, access, 'part', {
      assetId: asset.id,
    });
    return { parts: (await loadBlueprints(db, [asset], stored))(asset) };
  });

  api.route(findParts, async ({ userId, params, query }) => {
    const access = await loadAccess(db, userId);
    await getReadable(db, access, 'property', params.id);
    const filter = { propertyId: params.id };
    const assets = await listReadable(db, access, 'asset', filter);
    const stored = await listReadable(db, access, 'part', filter);
    const wanted = plainCode(query.number);
    const hasNumber = (part: BlueprintPart): boolean =>
      isIdentified(part) &&
      [...numbersOf(part), part.size].some(number =>
        plainCode(number).includes(wanted),
      );
    const blueprintOf = await loadBlueprints(db, assets, stored);
    return {
      parts: assets.flatMap(asset => blueprintOf(asset).filter(hasNumber)),
    };
  });

  api.route(getManualFindings, async ({ userId, params, reply }) => {
    const access = await loadAccess(db, userId);
    const {
      record: { fileKey, assetId, kind },
    } = await getReadable(db, access, 'document', params.id);
    const pages = fileKey && (await loadPages(db, fileKey));
    if (!pages) return { findings: null };
    const asset = assetId
      ? (await getReadable(db, access, 'asset', assetId)).record
      : undefined;
    return {
      findings: await reader.run(
        kind === 'receipt' ? 'findInvoiceParts' : 'findManualParts',
        { pages, brand: asset?.brand, model: asset?.model },
        callerOf(reply),
      ),
    };
  });

  api.route(scanPartLabel, async ({ userId, body: { documentId }, reply }) => {
    const { reading } = await runScan(services, {
      kind: 'part',
      userId,
      documentId,
      async read(path) {
        const fields = await reader.run(
          'readPartLabel',
          { path },
          callerOf(reply),
        );
        if (
          fields.partNumber.value ||
          fields.size.value ||
          fields.barcode.value
        )
          return fields;
        throw new Refusal(
          422,
          'no_plate',
          'No part number or size could be read in this photo.',
        );
      },
    });
    return { fields: reading };
  });

  api.route(getLoadedFits, async ({ query }) => ({
    fits: (await findLoadedFits(db, [query]))(query),
  }));

  api.route(
    loadFits,
    async ({ body: { rows, replace, batchOf }, request }) => {
      await requireOperator(folder.path, request);
      if (replace) await replaceFits(services, rows, batchOf);
      else await storeFits(db, rows);
      return {};
    },
    { bodyLimit: BATCH_BYTES },
  );
}
