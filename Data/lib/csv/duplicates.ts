import type { Asset } from '../entities/asset';
import { plainCode } from '../words';

type Identity = Pick<Asset, 'brand' | 'model' | 'serial' | 'name' | 'place'> & {
  propertyId: string | null;
};

export type ExistingAsset = Identity & { id: string };
export type DuplicateOf = { assetId: string } | { row: number };

const NO_SERIAL = /^(?:NA|NONE|UNKNOWN|TBD|X*|0*)$/;

/**
 * Finds what a row repeats. A brand and serial name one unit anywhere. Rows with no serial may be
 * a dozen like smoke alarms, so each of them only pairs off with one like asset that exists.
 */
export function duplicateFinder(
  existing: readonly ExistingAsset[],
): (unit: Identity, row: number) => DuplicateOf | null {
  const hasSerial = (unit: Identity): boolean =>
    !NO_SERIAL.test(plainCode(unit.serial));
  const keyOf = (unit: Identity): string =>
    JSON.stringify(
      hasSerial(unit)
        ? [plainCode(unit.brand), plainCode(unit.serial)]
        : [unit.propertyId, unit.brand, unit.model, unit.name, unit.place],
    ).toLowerCase();

  const seen = new Map<string, DuplicateOf[]>();
  for (const unit of existing) {
    const key = keyOf(unit);
    const alike = seen.get(key) ?? [];
    alike.push({ assetId: unit.id });
    seen.set(key, alike);
  }
  return (unit, row) => {
    const key = keyOf(unit);
    const alike = seen.get(key);
    if (!hasSerial(unit)) return alike?.shift() ?? null;
    if (!alike) seen.set(key, [{ row }]);
    return alike?.[0] ?? null;
  };
}
