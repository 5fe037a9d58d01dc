import { type Asset, UNKNOWN } from '@home-equipment/data/entities/asset';
import type { NameplateReading } from '@home-equipment/data/readings';
import { plainCode } from '@home-equipment/data/words';

const TEXT_FIELDS = [
  'brand',
  'model',
  'serial',
  'systemType',
  'capacity',
] as const;

/** The read values for the fields that are still open. "Unknown" counts as open. */
export function proposalFrom(
  reading: NameplateReading,
  known: Partial<Asset> = {},
): Partial<Asset> {
  const proposal: Partial<Asset> = {};
  for (const name of TEXT_FIELDS) {
    const { value } = reading[name];
    if (value && (!known[name] || known[name] === UNKNOWN))
      proposal[name] = value;
  }
  if (!known.module && reading.module.value)
    proposal.module = reading.module.value;

  const { value: mfgDate, source = null } = reading.mfgDate;
  const isOtherSerial =
    known.serial &&
    plainCode(known.serial) !== plainCode(reading.serial.value ?? '');
  if (!mfgDate || known.mfgDate || (source === 'serial' && isOtherSerial))
    return proposal;
  return { ...proposal, mfgDate, mfgDateSource: source };
}
