import { type CalendarDate, monthsBetween, type PartialDate } from '../dates';
import type { Asset } from '../entities/asset';
import { countOf } from '../words';

export interface Age {
  months: number;
  since: PartialDate;
  source: 'printed' | 'serial' | 'entered' | 'installed';
}

export const AGE_SOURCE_NAMES: Record<Age['source'], string> = {
  printed: 'the date on the nameplate',
  serial: 'the serial number',
  entered: 'the manufacture date entered',
  installed: 'the install date',
};

export function ageOf(
  asset: Pick<Asset, 'mfgDate' | 'mfgDateSource' | 'installDate'>,
  today: CalendarDate,
): Age | null {
  const since = asset.mfgDate ?? asset.installDate;
  if (!since) return null;
  // With only a year known, its middle is the least wrong.
  const start = since.length === 4 ? `${since}-07` : since;
  return {
    months: Math.max(0, monthsBetween(start, today)),
    since,
    source: asset.mfgDate ? (asset.mfgDateSource ?? 'entered') : 'installed',
  };
}

/** Never more precise than the date that it comes from. */
export function formatAge(age: Age | null): string {
  if (!age) return 'Unknown';
  if (age.since.length === 4) {
    const years = Math.round(age.months / 12);
    return years ? `About ${countOf(years, 'year')}` : 'Under a year';
  }
  const years = Math.floor(age.months / 12);
  const months = age.months % 12;
  const words = [
    years && countOf(years, 'year'),
    months && countOf(months, 'month'),
  ];
  return words.filter(Boolean).join(' ') || 'New';
}
