import { useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import { scanPartLabel } from '@home-equipment/data/api/scans';
import type { PartLabelReading } from '@home-equipment/data/readings';

import { useDevice, usePropertyAccess } from '@app/data';
import type { PickedFile } from '@app/modules/pickedFile.types';

type Pick = () => Promise<PickedFile[]>;

interface LabelPhoto {
  /** A kept upload that has no document yet. */
  id: string | undefined;
  reading: PartLabelReading | undefined;
  canRead: boolean;
  isBusy: boolean;
  error: Error | null;
  add(pick: Pick): void;
}

/** Keeps a photo of a part, even offline, and has the server read it where the plan allows. */
export default function useLabelPhoto(
  propertyId: string,
  onRead: (reading: PartLabelReading) => void,
): LabelPhoto {
  const device = useDevice();
  const canRead = Boolean(usePropertyAccess(propertyId)?.has('scanning'));
  const [id, setId] = useState<string>();
  const [reading, setReading] = useState<PartLabelReading>();
  const { mutate, isPending, error } = useMutation({
    networkMode: 'always',
    async mutationFn(picking: ReturnType<Pick>) {
      const files = await picking;
      if (!files.length) return;
      const documentId = await device.uploads.keep(propertyId, files);
      setId(documentId);
      if (!canRead) return;
      await device.uploads.sendNow(documentId);
      const { fields } = await device.callApi(scanPartLabel, {
        body: { documentId },
      });
      setReading(fields);
      onRead(fields);
    },
  });
  return {
    id,
    reading,
    canRead,
    isBusy: isPending,
    error,
    add: pick => mutate(pick()),
  };
}
