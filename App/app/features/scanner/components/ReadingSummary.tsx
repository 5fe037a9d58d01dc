import type { ReactElement } from 'react';

import {
  type NameplateReading,
  needsReview,
} from '@home-equipment/data/readings';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';

export default function ReadingSummary({
  reading,
}: {
  reading: NameplateReading;
}): ReactElement {
  const doubtful = Object.values(reading).filter(
    field => field.value && needsReview(field),
  ).length;
  const missing = (['brand', 'model', 'serial', 'module'] as const).filter(
    name => !reading[name].value,
  );
  const notes = [
    doubtful && `Check ${countOf(doubtful, 'marked value')} against the photo.`,
    missing.length && `Not found: ${missing.join(', ')}.`,
  ].filter(Boolean);
  return notes.length ? (
    <Banner tone="warning" message={notes.join(' ')} />
  ) : (
    <Banner tone="success" message="Plate read. Look it over and save." />
  );
}
