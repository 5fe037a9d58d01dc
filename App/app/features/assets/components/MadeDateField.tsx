import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { AGE_SOURCE_NAMES } from '@home-equipment/data/rules/age';
import {
  datesOfSerial,
  isWorkedOut,
  type Unit,
} from '@home-equipment/equipment-catalog/work-out';

import Chips from '@app/components/Chips';
import { useToday } from '@app/data';

import { type AssetFormState, choose } from '../hooks/useAssetForm';
import { type PlateReview, printedField } from '../plateReview';
import { typedDateHint } from '../typedDates';

import PlateField from './PlateField';

interface Props {
  form: AssetFormState;
  /** Its install date puts the serial's dates in order. */
  unit: Unit;
  review?: PlateReview;
}

export default function MadeDateField({
  form,
  unit,
  review,
}: Props): ReactElement {
  const today = useToday();
  const { mfgDate, mfgDateSource } = unit;
  const { candidates, note } = datesOfSerial(unit, today);
  const dates = candidates.map(one => one.date);
  const isBySerial = !mfgDate || mfgDateSource === 'serial';
  const offersDates =
    isBySerial && dates.length > 0 && !isWorkedOut(unit, 'mfgDate');
  const isStale = !!mfgDate && isBySerial && !dates.includes(mfgDate);
  const printed = review && printedField(review.reading, 'mfgDate');
  const printedDates = [printed?.value, ...(printed?.alternatives ?? [])];

  function hint(): string | undefined {
    if (isStale) return undefined;
    if (!mfgDate)
      return dates.length > 1
        ? 'This serial’s date code repeats. Pick the date that fits; the likeliest is first.'
        : undefined;
    if (!mfgDateSource) return typedDateHint(mfgDate, today);
    const source = `From ${AGE_SOURCE_NAMES[mfgDateSource]}`;
    return isBySerial && note ? `${source}. ${note}` : source;
  }

  return (
    <PlateField
      control={form.control}
      name="mfgDate"
      unit={unit}
      review={review}
      nullable
      placeholder="Such as 2019 or 03/2019"
      hint={hint()}
      warning={isStale ? 'The serial no longer gives this date' : undefined}
      onEdit={text =>
        form.setValue(
          'mfgDateSource',
          printedDates.includes(text) ? 'printed' : null,
          {
            shouldDirty: true,
          },
        )
      }
      accessory={
        offersDates && (
          <Chips
            label="Possible manufacture dates"
            options={dates.map(value => ({ value, label: formatDate(value) }))}
            value={mfgDate ?? null}
            onChange={date =>
              choose(form, { mfgDate: date, mfgDateSource: 'serial' }, today)
            }
          />
        )
      }
    />
  );
}
