import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pick } from 'es-toolkit';
import { z } from 'zod';

import type { CalendarDate } from '@home-equipment/data/dates';
import { asset } from '@home-equipment/data/entities/asset';
import { orNull, partialDate } from '@home-equipment/data/fields';
import {
  guessWorkedOut,
  type Unit,
  workOut,
} from '@home-equipment/equipment-catalog/work-out';

import { useToday } from '@app/data';

import { readTypedDate } from '../typedDates';

const BLANK = {
  name: '',
  brand: '',
  model: '',
  serial: '',
  systemType: '',
  module: undefined,
  capacity: '',
  mfgDate: null,
  mfgDateSource: null,
  workedOut: null,
  installDate: null,
  priceCents: null,
  seller: '',
  warrantyEndDate: null,
  laborWarrantyEndDate: null,
  warrantyContact: '',
  warrantyDocumentId: null,
  place: '',
  notes: '',
};
const NAMES = Object.keys(BLANK) as (keyof typeof BLANK)[];
const fields = z.object(pick(asset.fields, NAMES));

export type AssetDraft = z.input<typeof fields>;
export type AssetValues = z.output<typeof fields>;
export type AssetFormState = UseFormReturn<AssetDraft, unknown, AssetValues>;

function schemaOn(today: CalendarDate): z.ZodType<AssetValues, AssetDraft> {
  const pastDate = orNull(
    z
      .string()
      .transform(text => readTypedDate(text, today))
      .pipe(partialDate),
  ).refine(date => !date || date <= today, 'This date is in the future');
  return fields.extend({ mfgDate: pastDate, installDate: pastDate });
}

/** The form's values, to work others out from. The install date is left out: one that contradicts the serial is asked about. */
export function unitOf(values: Partial<AssetDraft>, today: CalendarDate): Unit {
  const unit = pick(values, [
    'brand',
    'model',
    'serial',
    'systemType',
    'module',
    'capacity',
    'mfgDate',
    'mfgDateSource',
  ]);
  return {
    ...unit,
    workedOut: values.workedOut ?? guessWorkedOut(unit, today),
  };
}

export function showUnit(form: AssetFormState, unit: Unit): void {
  const { defaultValues } = form.formState;
  const next: Partial<AssetDraft> = {
    ...unit,
    module: unit.module ?? defaultValues?.module,
  };
  // The record of what was worked out goes with the value that stands in.
  if (!unit.module && next.module)
    next.workedOut = { ...unit.workedOut, module: next.module };
  for (const name of NAMES) {
    if (!(name in next) || isEqual(next[name], form.getValues(name))) continue;
    form.setValue(name, next[name], {
      shouldDirty: name !== 'workedOut',
      shouldValidate: !!form.getFieldState(name).error,
    });
  }
}

/** Sets values that the user chose, as typing them would. */
export function choose(
  form: AssetFormState,
  chosen: Unit,
  today: CalendarDate,
): void {
  const unit = { ...unitOf(form.getValues(), today), ...chosen };
  showUnit(form, workOut(unit, Object.keys(chosen), today));
}

/** What a model and a serial tell is filled in as they are typed, and follows them. `start` is called once. */
export default function useAssetForm(
  start: (today: CalendarDate) => Partial<AssetDraft>,
): AssetFormState {
  const today = useToday();
  const [defaultValues] = useState(() => {
    const values = pick({ ...BLANK, ...start(today) }, NAMES);
    return { ...values, ...unitOf(values, today) };
  });
  const form = useForm<AssetDraft, unknown, AssetValues>({
    resolver: zodResolver(schemaOn(today)),
    defaultValues,
  });
  useEffect(() => {
    const { unsubscribe } = form.watch((_, { name, type }) => {
      if (type !== 'change' || !name) return;
      showUnit(form, workOut(unitOf(form.getValues(), today), [name], today));
    });
    return unsubscribe;
  }, [form, today]);
  return form;
}
