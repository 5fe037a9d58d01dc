import { useRef, useState } from 'react';

import { mapValues, omit } from 'es-toolkit';

import type { ResponseOf } from '@home-equipment/data/api/endpoint';
import { scanCloserPhoto, scanSpot } from '@home-equipment/data/api/scans';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { NameplateReading, PhotoBox } from '@home-equipment/data/readings';

import { useDevice, useToday } from '@app/data';
import {
  type AssetFormState,
  CHECKED,
  choose,
  type PlateField,
  showUnit,
  unitOf,
  usePhotoSource,
  withReading,
} from '@app/features/assets';
import usePending from '@app/hooks/usePending';
import useToast from '@app/hooks/useToast';

import type { Scan, ScanPhoto } from '../types';

export type SpotAnswer = ResponseOf<typeof scanSpot>;

interface Review {
  reading: NameplateReading;
  /** The one that becomes the nameplate photo comes first. */
  photos: ScanPhoto[];
  /** The latest photo, whose faults are the ones to mend. */
  latest: ScanPhoto;
  closer: ReturnType<typeof usePending>;
  confirm(field: PlateField): void;
  readSpot(
    field: PlateField,
    documentId: string,
    box: PhotoBox,
  ): Promise<SpotAnswer>;
  takeSpot(field: PlateField, read: SpotAnswer['reading']): void;
}

interface Subject {
  form: AssetFormState;
  scan: Scan;
  photoId: string;
  propertyId: string;
  asset?: Asset;
}

/** A scan's reading, as closer photos and the user's finger mend it. */
export default function useReview({
  form,
  scan,
  photoId,
  propertyId,
  asset,
}: Subject): Review {
  const device = useDevice();
  const today = useToday();
  const toast = useToast();
  const askForPhoto = usePhotoSource();
  const first = { id: photoId, photo: scan.photo };
  const [photos, setPhotos] = useState<ScanPhoto[]>([first]);
  const [latest, setLatest] = useState<ScanPhoto>(first);
  const [reading, setReading] = useState(scan.fields);
  // The user may check values while a closer photo is being read.
  const current = useRef(reading);
  const params = { id: scan.scanId };

  function revise(changes: Partial<NameplateReading>): void {
    current.current = { ...current.current, ...changes };
    setReading(current.current);
  }

  const closer = usePending(async () => {
    const file = await askForPhoto(
      'Fill the picture with the model and serial',
    );
    if (!file) return;
    const id = await device.uploads.keep(propertyId, [file]);
    await device.uploads.sendNow(id);
    const earlier = mapValues(current.current, field =>
      omit(field, ['strip']),
    ) as NameplateReading;
    const { fields, photo, fromThisPhoto } = await device.callApi(
      scanCloserPhoto,
      {
        params,
        body: { documentId: id, earlier },
      },
    );

    const before = current.current;
    const merged = mapValues(fields, (field, name) => {
      if (before[name].confidence === CHECKED) return before[name];
      return fromThisPhoto.includes(name)
        ? field
        : { ...field, strip: before[name].strip };
    }) as NameplateReading;
    const unit = unitOf(form.getValues(), today);
    const isAsRead = (field: PlateField): boolean =>
      unit[field] === before[field].value && unit[field] !== asset?.[field];
    showUnit(form, withReading(unit, merged, today, isAsRead));
    revise(merged);

    const added = { id, photo };
    const showsBothCodes = (['model', 'serial'] as const).every(name =>
      fromThisPhoto.includes(name),
    );
    setPhotos(kept => (showsBothCodes ? [added, ...kept] : [...kept, added]));
    setLatest(added);
    toast(
      fromThisPhoto.length
        ? 'Closer photo read'
        : 'Nothing more was found. You can point at it.',
    );
  });

  return {
    reading,
    photos,
    latest,
    closer,
    confirm: field =>
      revise({
        [field]: { ...reading[field], confidence: CHECKED, alternatives: [] },
      }),
    readSpot(field, documentId, box) {
      const { brand, systemType } = form.getValues();
      return device.callApi(scanSpot, {
        params,
        body: { documentId, field, box, brand, systemType },
      });
    },
    takeSpot(field, read) {
      revise({ [field]: { ...read, confidence: CHECKED } });
      const source = field === 'mfgDate' && {
        mfgDateSource: 'printed' as const,
      };
      choose(form, { [field]: read.value, ...source }, today);
    },
  };
}
