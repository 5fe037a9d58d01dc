import { isEqual } from 'es-toolkit';

import type { CalendarDate } from '@home-equipment/data/dates';
import { changedFields } from '@home-equipment/data/edits';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { PlateFrame } from '@home-equipment/data/readings';
import { datesOfSerial } from '@home-equipment/equipment-catalog/work-out';

import type { Write } from '@app/data';

import { type AssetValues, unitOf } from './hooks/useAssetForm';

/** A photo of a plate, kept on the device under its document's id. */
export interface KeptPlate {
  id: string;
  frame?: PlateFrame;
}

export function photoWrite(
  { id, frame }: KeptPlate,
  place: { propertyId: string; assetId: string },
): Write {
  return {
    action: 'create',
    type: 'document',
    id,
    fields: { ...place, kind: 'photo', title: 'Nameplate', frame },
  };
}

export function valuesToStore(
  values: AssetValues,
  original: Asset | undefined,
  today: CalendarDate,
): AssetValues {
  const { mfgDate, mfgDateSource, workedOut } = values;
  // A picked date stays when its serial changes, but is then the user's word.
  const isStale =
    mfgDateSource === 'serial' &&
    !datesOfSerial(values, today).candidates.some(one => one.date === mfgDate);
  // What the next form will guess needs no record, so that a change of notes writes only the notes.
  const isGuessable =
    !original?.workedOut &&
    isEqual(workedOut, unitOf({ ...values, workedOut: null }, today).workedOut);
  return {
    ...values,
    mfgDateSource: isStale ? null : mfgDateSource,
    workedOut: isGuessable ? null : workedOut,
  };
}

/** What a scan or the camera adds to the values in the form. */
export interface PlateEvidence {
  scanId?: string;
  /** The nameplate photo first. */
  photos: KeptPlate[];
}

interface Saving {
  id: string;
  propertyId: string;
  values: AssetValues;
  evidence: PlateEvidence;
  /** As the form found it. Left out for a new asset. */
  original?: Asset;
  replacesId?: string;
}

export function assetWrites({
  id,
  propertyId,
  values,
  evidence: { scanId, photos },
  original,
  replacesId,
}: Saving): Write[] {
  const fields = {
    ...values,
    ...(scanId && { scanId }),
    ...(photos[0] && { nameplatePhotoId: photos[0].id }),
  };
  const documents = photos.map((photo): Write =>
    photo.id === original?.nameplatePhotoId
      ? {
          action: 'update',
          type: 'document',
          id: photo.id,
          fields: { frame: photo.frame },
        }
      : photoWrite(photo, { propertyId, assetId: id }),
  );
  if (!original) {
    return [
      {
        action: 'create',
        type: 'asset',
        id,
        fields: { ...fields, propertyId, replacesId },
      },
      ...documents,
    ];
  }
  // Only what changed here, so that another person's edit in the meantime stands.
  const changes = changedFields('asset', original, fields);
  return [
    ...documents,
    { action: 'update', type: 'asset', id, fields: changes },
  ];
}
