import type { PlateFrame } from '@home-equipment/data/readings';

import type { Write } from '@app/data';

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
