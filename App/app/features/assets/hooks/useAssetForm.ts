import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import type { z } from 'zod';

import type { CalendarDate } from '@home-equipment/data/dates';
import { asset } from '@home-equipment/data/entities/asset';
import { decodeSerial } from '@home-equipment/equipment-catalog';

import { useToday } from '@app/data';

const schema = asset.input.omit({
  propertyId: true,
  partnerId: true,
  nameplatePhotoId: true,
  scanId: true,
});

export type AssetDraft = z.input<typeof schema>;
export type AssetValues = z.output<typeof schema>;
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
  warrantyEndDate: null,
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

/** The manufacture date follows the serial, unless it was printed or typed. */
export default function useAssetForm(
  start: Partial<AssetDraft>,
): AssetFormState {
  const today = useToday();
  const form = useForm<AssetDraft, unknown, AssetValues>({
    resolver: zodResolver(schema),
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
  return form;
}
