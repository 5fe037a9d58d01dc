import type { ReactElement } from 'react';

import {
  type NameplateReading,
  needsReview,
} from '@home-equipment/data/readings';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import { useToday } from '@app/data';
import { serialDates } from '@app/features/assets';

import { proposalFrom } from '../proposal';

export default function ReadingSummary({
  reading,
}: {
  reading: NameplateReading;
}): ReactElement {
  const dates = serialDates(proposalFrom(reading), useToday());
  const doubtful = Object.values(reading).filter(
    field => field.value && needsReview(field),
  ).length;
  const missing = (['brand', 'model', 'serial', 'module'] as const).filter(
    name => !reading[name].value,
  );
  const notes = [
    doubtful && `Check ${countOf(doubtful, 'marked value')} against the photo.`,
    missing.length && `Not found: ${missing.join(', ')}.`,
    !reading.mfgDate.value &&
      dates.length > 1 &&
      'Pick the manufacture date to get the age.',
  ].filter(Boolean);
  return notes.length ? (
    <Banner tone="warning" message={notes.join(' ')} />
  ) : (
    <Banner tone="success" message="Plate read. Look it over and save." />
  );
}
