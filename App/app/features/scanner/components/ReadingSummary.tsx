import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type {
  NameplateReading,
  PlatePhoto,
} from '@home-equipment/data/readings';
import { countOf } from '@home-equipment/data/words';
import { datesOfSerial } from '@home-equipment/equipment-catalog/work-out';

import Banner from '@app/components/Banner';
import { useToday } from '@app/data';
import {
  type AssetFormState,
  differencesOf,
  doubtsOf,
  PLATE_LABELS,
  unitOf,
} from '@app/features/assets';

import { PHOTO_PROBLEMS } from '../obstacles';

interface Props {
  form: AssetFormState;
  reading: NameplateReading;
  problem: PlatePhoto['problem'];
  /** The asset had values before its photo was read. */
  isReread: boolean;
}

/** What is left to do, as the form stands now. */
export default function ReadingSummary({
  form,
  reading,
  problem,
  isReread,
}: Props): ReactElement {
  const today = useToday();
  const unit = unitOf(useWatch({ control: form.control }), today);
  const doubts = doubtsOf(unit, reading);
  const missing = (['model', 'brand', 'serial', 'module'] as const).filter(
    name => !unit[name],
  );
  const needsCode = [...doubts, ...missing].some(
    name => name === 'model' || name === 'serial',
  );
  const notes = [
    problem &&
      needsCode &&
      `${PHOTO_PROBLEMS[problem]} A closer photo costs no scan.`,
    doubts.length &&
      `Check ${countOf(doubts.length, 'marked value')} against the photo.`,
    missing.length && `Not found: ${missing.join(', ')}.`,
    !unit.mfgDate &&
      datesOfSerial(unit, today).candidates.length > 1 &&
      'Pick the manufacture date to get the age.',
  ].filter(Boolean);
  const different = differencesOf(unit, reading).map(field =>
    PLATE_LABELS[field].toLowerCase(),
  );
  const outcome = isReread
    ? [
        'Empty fields are filled in from the photo.',
        different.length &&
          `It reads differently for: ${different.join(', ')}. What you had stays, with the photo’s reading under it.`,
      ].filter(Boolean)
    : [];
  if (notes.length)
    return <Banner tone="warning" message={[...outcome, ...notes].join(' ')} />;
  return (
    <Banner
      tone="success"
      message={outcome.join(' ') || 'Plate read. Look it over and save.'}
    />
  );
}
