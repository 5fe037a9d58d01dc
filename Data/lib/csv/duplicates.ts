import type { Asset } from '../entities/asset';
import { spotKey } from '../rules/places';
import { isSerialNumber, isUnknown } from '../rules/unknown';
import { plainCode } from '../words';

export type Identity = Pick<
  Asset,
  'brand' | 'model' | 'serial' | 'name' | 'place' | 'retiredOn' | 'importKey'
> & { propertyId: string | null };

export type ExistingAsset = Identity & { id: string };
export type DuplicateOf =
  { assetId: string; by: 'import' | 'serial' | 'likeness' } | { row: number };

const modelKey = ({ brand, model }: Identity): string =>
  [brand, model].map(text => (isUnknown(text) ? '' : plainCode(text))).join();

const serialKey = (unit: Identity): string | null =>
  isSerialNumber(unit.serial)
    ? `${modelKey(unit)},${plainCode(unit.serial)}`
    : null;

const likenessKey = (unit: Identity): string =>
  [
    unit.propertyId,
    modelKey(unit),
    plainCode(unit.name),
    spotKey(unit.place),
    !unit.retiredOn,
  ].join();

function indexBy(
  assets: readonly ExistingAsset[],
  keyOf: (unit: Identity) => string | null,
): (unit: Identity) => ExistingAsset[] {
  const index = new Map<string | null, ExistingAsset[]>();
  for (const asset of assets) {
    const key = keyOf(asset);
    if (key && !index.get(key)?.push(asset)) index.set(key, [asset]);
  }
  return unit => index.get(keyOf(unit)) ?? [];
}

/**
 * What each row repeats, by its number. A brand, model and serial name one unit anywhere. Other rows may be a dozen
 * like smoke alarms, so each pairs off with one asset: the one that it was imported as, or else a like one.
 */
export function findDuplicates(
  rows: readonly { row: number; fields: Identity }[],
  existing: readonly ExistingAsset[],
): Map<number, DuplicateOf> {
  const found = new Map<number, DuplicateOf>();
  const paired = new Set<ExistingAsset>();
  function pairOff(
    by: 'import' | 'serial' | 'likeness',
    find: (unit: Identity) => ExistingAsset | undefined,
  ): void {
    for (const { row, fields } of rows) {
      const asset = !found.has(row) && find(fields);
      if (!asset) continue;
      found.set(row, { assetId: asset.id, by });
      paired.add(asset);
    }
  }

  const imported = indexBy(existing, unit => unit.importKey);
  pairOff('import', unit => imported(unit).find(one => !paired.has(one)));
  const numbered = indexBy(existing, serialKey);
  pairOff('serial', unit => numbered(unit)[0]);

  const firstRows = new Map<string | null, number>();
  for (const { row, fields } of rows) {
    const key = serialKey(fields);
    const first = firstRows.get(key);
    if (key && !first) firstRows.set(key, row);
    if (first && !found.has(row)) found.set(row, { row: first });
  }

  // What is typed into the grid has no key, and is new however like another it is.
  const alike = indexBy(existing, likenessKey);
  pairOff('likeness', unit =>
    alike(unit).find(
      one =>
        unit.importKey &&
        !paired.has(one) &&
        !(serialKey(one) && serialKey(unit)),
    ),
  );
  return found;
}
