import { plainCode } from '@home-equipment/data/words';

import { findBrand } from './brands';

/** The form in which brands are compared. Empty for "Unknown", which matches nothing. */
export function brandKey(brand: string | null | undefined): string {
  return modelKey(findBrand(brand)?.name ?? brand ?? '');
}

/** The form in which models are compared. Empty for "Unknown", which matches nothing. */
export function modelKey(model: string): string {
  const key = plainCode(model);
  return key === 'UNKNOWN' ? '' : key;
}

/** A model's key without its revision. Models that share it are likely, not certain, to share parts. */
export function modelStem(model: string): string {
  const key = modelKey(
    model.replace(/^(.{6,})\/\s*[A-Z\d]{2}(?:-\d+)?\s*$/i, '$1'),
  );
  // Kenmore's eleventh character is the revision.
  if (/^\d{8}[A-Z\d]{3,4}$/.test(key))
    return key.slice(0, key.includes('K') || key.includes('N') ? 11 : 10);
  return /^(?=.*\d.*[A-Z])(.{6,}[A-Z])\d{1,2}[AB]?$/.exec(key)?.[1] ?? key;
}
