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
  /** Empties a date that nobody entered: with a paper at hand, today's must not pass for its own. */
  askForDate(): void;
  isReading: boolean;
  error: Error | null;
  fields: ReceiptReading | undefined;
}

/** Fills the form from a kept file, and leaves alone what the user has entered or saved. */
export default function useReceiptReader(
  form: ReceiptForm,
  isSaved: boolean,
): ReceiptReader {
  const device = useDevice();
  const filled = useRef<Record<string, unknown>>(
    isSaved ? {} : { ...form.getValues() },
  );

  function fill(found: Partial<Record<keyof ReceiptInput, unknown>>): void {
    for (const name of Object.keys(found) as (keyof ReceiptInput)[]) {
      if (form.getValues(name) !== filled.current[name]) continue;
      filled.current[name] = found[name];
      form.setValue(name, found[name] as never, { shouldDirty: true });
    }
  }

  const { mutate, isPending, error, data, variables } = useMutation({
    networkMode: 'always',
    async mutationFn(documentId: string) {
      const document = await device.get('document', documentId);
      if (!document?.fileKey) await device.uploads.sendNow(documentId);
      return device.callApi(scanReceipt, { body: { documentId } });
    },
    onSuccess({ fields, suggested }, documentId) {
      // Brings the new count of scans.
      device.syncNow().catch(() => undefined);
      if (form.getValues('documentId') !== documentId) return;
      fill({
        vendor: fields.vendor.value ?? '',
        date: fields.date.value,
        totalCents: fields.total.value,
        assetId: form.getValues('assetId') ?? suggested.assetId,
        taxCategory: suggested.taxCategory ?? form.getValues('taxCategory'),
      });
    },
  });
  const isOfThisFile = variables === form.getValues('documentId');
  return {
    read: mutate,
    askForDate: () => fill({ date: null }),
    isReading: isPending,
    error: isOfThisFile ? error : null,
    fields: isOfThisFile ? data?.fields : undefined,
  };
}
