import { useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import { scanPartLabel } from '@home-equipment/data/api/scans';
import type { PartLabelReading } from '@home-equipment/data/readings';

import { useDevice, usePropertyAccess } from '@app/data';
import type { PickedFile } from '@app/modules/pickedFile.types';

interface LabelPhoto {
  /** A kept upload that has no document yet. */
  id: string | undefined;
  reading: PartLabelReading | undefined;
  canRead: boolean;
  isReading: boolean;
  /** Why the kept photo was not read. */
  error: Error | null;
  add(files: PickedFile[]): Promise<void>;
  /** Reads a photo that was kept earlier. */
  read(documentId: string): void;
}

/** Keeps a photo of a part, even offline, and has the server read it where the plan allows. */
export default function useLabelPhoto(
  propertyId: string,
  onRead: (reading: PartLabelReading) => void,
): LabelPhoto {
  const device = useDevice();
  const canRead = Boolean(usePropertyAccess(propertyId)?.has('scanning'));
  const [id, setId] = useState<string>();
  const { mutate, data, isPending, error } = useMutation({
    networkMode: 'always',
    async mutationFn(documentId: string) {
      const saved = await device.get('document', documentId);
      if (!saved?.fileKey) await device.uploads.sendNow(documentId);
      const { fields } = await device.callApi(scanPartLabel, {
        body: { documentId },
      });
      // Brings the new count of scans.
      device.syncNow().catch(() => undefined);
      return fields;
    },
    onSuccess: onRead,
  });

  async function add(files: PickedFile[]): Promise<void> {
    const documentId = await device.uploads.keep(propertyId, files);
    setId(documentId);
    if (canRead) mutate(documentId);
  }

  return {
    id,
    reading: data,
    canRead,
    isReading: isPending,
    error,
    add,
    read: mutate,
  };
}
