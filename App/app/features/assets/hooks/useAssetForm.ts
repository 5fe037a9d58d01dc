import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { readDate } from '@home-equipment/data/csv/read-date';
import type { CalendarDate } from '@home-equipment/data/dates';
import { asset } from '@home-equipment/data/entities/asset';
import { orNull, partialDate } from '@home-equipment/data/fields';
import {
  decodeSerial,
  findEquipmentType,
} from '@home-equipment/equipment-catalog';

import { useToday } from '@app/data';

const fields = asset.input.omit({
  propertyId: true,
  partnerId: true,
  nameplatePhotoId: true,
  scanId: true,
  workedOut: true,
  importId: true,
  importKey: true,
  retiredOn: true,
  declinedTasks: true,
});
const IN_FUTURE = 'This date is in the future';

/** A date as a plate prints it, such as 03/2019 or Mar 2019. Anything else is left for validation. */
export function readTypedDate(text: string, today: CalendarDate): string {
  // Bare digits are a year or a slip, never a spreadsheet's day number.
  const date =
    /\D/.test(text.trim()) &&
    readDate(text, 'month-first', parseInt(today, 10));
  return date || text.trim();
}

function schemaOn(today: CalendarDate): z.ZodType<AssetValues, AssetDraft> {
  const isPast = (date: string | null): boolean => !date || date <= today;
  return fields.extend({
    mfgDate: orNull(
      z
        .string()
        .transform(text => readTypedDate(text, today))
        .pipe(partialDate),
    ).refine(isPast, IN_FUTURE),
    installDate: fields.shape.installDate.refine(isPast, IN_FUTURE),
  });
}

export type AssetDraft = z.input<typeof fields>;
export type AssetValues = z.output<typeof fields>;
export type AssetFormState = UseFormReturn<AssetDraft, unknown, AssetValues>;

const BLANK: Omit<AssetValues, 'module'> = {
  name: '',
  brand: '',
  model: '',
  serial: '',
  systemType: '',
  capacity: '',
  mfgDate: null,
  mfgDateSource: null,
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

const DECIDES_DATE = ['brand', 'serial', 'systemType', 'module'];

/** The manufacture dates that the serial can stand for, newest first. */
export function serialDates(
  { brand, serial = '', systemType, module }: Partial<AssetDraft>,
  today: CalendarDate,
): string[] {
  return decodeSerial({ brand, serial, type: systemType, module, today }).map(
    one => one.date,
  );
}

/** The manufacture date follows the serial unless it was printed or typed, and the module follows the type unless it was chosen. */
export default function useAssetForm(
  start: Partial<AssetDraft>,
): AssetFormState {
  const today = useToday();
  const form = useForm<AssetDraft, unknown, AssetValues>({
    resolver: zodResolver(schemaOn(today)),
    defaultValues: { ...BLANK, ...start },
  });
  useEffect(() => {
    const { unsubscribe } = form.watch((values, { name = '' }) => {
      if (!DECIDES_DATE.includes(name)) return;
      if (values.mfgDate && values.mfgDateSource !== 'serial') return;
      const dates = serialDates(values, today);
      if (values.mfgDate && dates.includes(values.mfgDate)) return;
      const date = dates.length === 1 ? dates[0] : null;
      form.setValue('mfgDate', date, { shouldDirty: true });
      form.setValue('mfgDateSource', date ? 'serial' : null, {
        shouldDirty: true,
      });
    });
    return unsubscribe;
  }, [form, today]);
  useEffect(() => {
    let implied = findEquipmentType(form.getValues('systemType') ?? '')?.module;
    const { unsubscribe } = form.watch(
      ({ systemType = '', module }, { name }) => {
        const next =
          name === 'systemType' && findEquipmentType(systemType)?.module;
        if (!next || (module && module !== implied)) return;
        implied = next;
        form.setValue('module', next, { shouldValidate: true });
      },
    );
    return unsubscribe;
  }, [form]);

  return form;
}
