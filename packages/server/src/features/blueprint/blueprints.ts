import { groupBy } from 'es-toolkit';

import type { Asset } from '@home-equipment/data/entities/asset';
import type { Part } from '@home-equipment/data/entities/part';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import { blueprintOf } from '@home-equipment/equipment-catalog/blueprint';

import type { Database } from '../../database/open';

import { findLoadedFits } from './loaded-fits';

export type BlueprintOf = (asset: Asset) => BlueprintPart[];

/** Gives the parts of any of these assets as its card shows them: stored, or from a template or a catalogue. */
export async function loadBlueprints(
  db: Database,
  assets: Asset[],
  storedParts: Part[],
): Promise<BlueprintOf> {
  const fitsOf = await findLoadedFits(db, assets);
  const storedOf = groupBy(storedParts, part => part.assetId);
  return asset =>
    blueprintOf(asset, storedOf[asset.id] ?? [], { loadedFits: fitsOf(asset) });
}
