import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatDate } from '@home-equipment/data/dates';
import { formatCents } from '@home-equipment/data/money';
import {
  needsReview,
  type ReadField,
  type ReceiptReading,
} from '@home-equipment/data/readings';

import Chips from '@app/components/Chips';
import DateField from '@app/components/DateField';
import Group from '@app/components/Group';
import MoneyField from '@app/components/MoneyField';
import TextField from '@app/components/TextField';
import type { FieldNotes } from '@app/components/types';

import type { ReceiptForm } from '../hooks/useReceiptReader';

interface Props {
  form: ReceiptForm;
  reading: ReceiptReading | undefined;
  disabled: boolean;
}

/** Vendor, date and total, each flagged until a doubtful reading is changed. A reading that differs from the field is offered. */
export default function ReadFields({
  form: { control, setValue },
  reading,
  disabled,
}: Props): ReactElement {
  const values = useWatch({ control });

  function notesFor<Value extends string | number>(
    name: 'vendor' | 'date' | 'totalCents',
    read: ReadField<Value> | undefined,
    format: (value: Value) => string,
  ): Omit<FieldNotes, 'label'> {
    const value = values[name];
    if (!read) {
      const isAsked = name === 'date' && !value;
      return {
        disabled,
        warning: isAsked ? 'Enter the date on the receipt.' : undefined,
      };
    }
    if (read.value === null)
      return { warning: value ? undefined : 'Could not be read.' };
    const isDoubtful = needsReview(read);
    const others = (isDoubtful && read.alternatives) || [];
    return {
      warning:
        isDoubtful && value === read.value
          ? 'Check against the receipt.'
          : undefined,
      accessory:
        others.length || value !== read.value ? (
          <Chips
            label="Other readings"
            caption={others.length ? undefined : 'Read as'}
            value={value as Value}
            options={[...new Set([read.value, ...others])].map(one => ({
              value: one,
              label: format(one),
            }))}
            onChange={(one: string | number) =>
              setValue(name, one, { shouldDirty: true })
            }
          />
        ) : undefined,
    };
  }

  return (
    <Group
      header={reading && 'Read from the receipt'}
      footer="For a refund, enter a negative total."
    >
      <TextField
        control={control}
        name="vendor"
        label="Vendor"
        kind="name"
        placeholder="Store or contractor"
        {...notesFor('vendor', reading?.vendor, String)}
      />
      <DateField
        control={control}
        name="date"
        label="Date"
        required
        {...notesFor('date', reading?.date, formatDate)}
      />
      <MoneyField
        control={control}
        name="totalCents"
        label="Total"
        allowNegative
        {...notesFor('totalCents', reading?.total, formatCents)}
      />
    </Group>
  );
}
