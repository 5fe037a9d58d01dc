import { useMemo, useRef, useState } from 'react';

import { importAssets } from '@home-equipment/data/api/fleet';
import type {
  ImportOptions,
  ImportPreview,
} from '@home-equipment/data/csv/import-assets';
import type { DateOrder } from '@home-equipment/data/csv/read-date';
import { derivedId, newId } from '@home-equipment/data/ids';
import type { HomeModule } from '@home-equipment/data/modules';
import { CATALOG_IMPORT_OPTIONS } from '@home-equipment/equipment-catalog/import-options';

import { useRecords, useToday } from '@app/data';
import useServerChange from '@app/hooks/useServerChange';

import usePortfolio from './usePortfolio';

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
  const change = useServerChange();
  const today = useToday();
  const { properties } = usePortfolio(firstPropertyId);
  const { data: existing } = useRecords('asset', {});
  const [choices, setChoices] = useState<BatchChoices>({
    propertyId: firstPropertyId,
  });
  const batchId = useRef(newId());
  const options = useMemo(
    () => ({
      ...choices,
      today,
      existing,
      properties,
      ...CATALOG_IMPORT_OPTIONS,
    }),
    [choices, today, existing, properties],
  );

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
      await change(importAssets, { body: { assets } });
      batchId.current = newId();
    },
  };
}
