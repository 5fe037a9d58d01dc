import { useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { useMutation } from '@tanstack/react-query';

import { scanReceipt } from '@home-equipment/data/api/scans';
import type { ReceiptReading } from '@home-equipment/data/readings';

import { useDevice } from '@app/data';

import type { ReceiptInput, ReceiptValues } from '../receiptWrites';

export type ReceiptForm = UseFormReturn<ReceiptInput, unknown, ReceiptValues>;

export interface ReceiptReader {
  read(documentId: string): void;
  isReading: boolean;
  error: Error | null;
  fields: ReceiptReading | undefined;
}

/** Fills the form from a kept file, and leaves alone what the user has entered. */
export default function useReceiptReader(form: ReceiptForm): ReceiptReader {
  const device = useDevice();
  const filled = useRef<Record<string, unknown>>({ ...form.getValues() });

  const { mutate, isPending, error, data } = useMutation({
    networkMode: 'always',
    async mutationFn(documentId: string) {
      await device.uploads.sendNow(documentId);
      return device.callApi(scanReceipt, { body: { documentId } });
    },
    onSuccess({ fields, suggested }, documentId) {
      // Brings the new count of scans.
      device.syncNow().catch(() => undefined);
      if (form.getValues('documentId') !== documentId) return;
      const found = {
        vendor: fields.vendor.value ?? '',
        // An unread date is emptied, so that today's does not pass for it.
        date: fields.date.value,
        totalCents: fields.total.value,
        assetId: form.getValues('assetId') ?? suggested.assetId,
        taxCategory: suggested.taxCategory ?? form.getValues('taxCategory'),
      };
      for (const name of Object.keys(found) as (keyof typeof found)[]) {
        if (form.getValues(name) !== filled.current[name]) continue;
        filled.current[name] = found[name];
        form.setValue(name, found[name], { shouldDirty: true });
      }
    },
  });
  return { read: mutate, isReading: isPending, error, fields: data?.fields };
}
