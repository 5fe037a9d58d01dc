import { useMemo, useRef, useState } from 'react';

import { importAssets } from '@home-equipment/data/api/fleet';
import type {
  ImportOptions,
  ImportPreview,
} from '@home-equipment/data/csv/import-assets';
import type { DateOrder } from '@home-equipment/data/csv/read-date';
import { derivedId, newId } from '@home-equipment/data/ids';
import type { HomeModule } from '@home-equipment/data/modules';
import { findEquipmentType } from '@home-equipment/equipment-catalog/equipment-types';

import { useDevice, useProperties, useRecords, useToday } from '@app/data';

export interface BatchChoices {
  propertyId: string;
  defaultModule?: HomeModule;
  dateOrder?: DateOrder;
}

export interface Batch {
  options: ImportOptions & BatchChoices;
  choose(choices: Partial<BatchChoices>): void;
  /** Until then, duplicates cannot be told. */
  isLoading: boolean;
  add(preview: ImportPreview): Promise<void>;
}

/** What the grid and the CSV import share: the user's choices, and the write. */
export default function useBatch(firstPropertyId: string): Batch {
  const device = useDevice();
  const today = useToday();
  const known = useProperties();
  const { data: existing } = useRecords('asset', {});
  const [choices, setChoices] = useState<BatchChoices>({
    propertyId: firstPropertyId,
  });
  const batchId = useRef(newId());
  const options = useMemo(() => {
    const ownerId = known.find(one => one.id === firstPropertyId)?.ownerId;
    return {
      ...choices,
      today,
      existing,
      properties: known.filter(one => one.ownerId === ownerId),
      moduleOfEquipment: (text: string) => findEquipmentType(text)?.module,
    };
  }, [choices, today, existing, known, firstPropertyId]);

  return {
    options,
    choose: changed => setChoices({ ...choices, ...changed }),
    isLoading: !existing,
    async add(preview) {
      // A row keeps its id, so trying again after a lost answer adds nothing twice.
      const assets = preview.assets.map(({ row, fields }) => ({
        id: derivedId(batchId.current, JSON.stringify([row, fields])),
        fields: {
          ...fields,
          propertyId: fields.propertyId ?? choices.propertyId,
        },
      }));
      await device.syncNow();
      await device.callApi(importAssets, { body: { assets } });
      batchId.current = newId();
      await device.syncNow();
    },
  };
}
