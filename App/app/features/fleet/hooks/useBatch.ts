import { useMemo, useState } from 'react';

import { importAssets } from '@home-equipment/data/api/fleet';
import type {
  ImportOptions,
  ImportPreview,
} from '@home-equipment/data/csv/import-assets';
import { looksLikeAddress } from '@home-equipment/data/csv/match-property';
import type { Asset } from '@home-equipment/data/entities/asset';
import { derivedId, newId } from '@home-equipment/data/ids';
import { CATALOG_IMPORT_OPTIONS } from '@home-equipment/equipment-catalog/import-options';

import { usePropertyAccess, useRecords, useToday } from '@app/data';
import useServerChange from '@app/hooks/useServerChange';

import { newPropertyId } from '../imports';

import usePortfolio from './usePortfolio';

export type BatchChoices = { propertyId: string } & Pick<
  ImportOptions,
  | 'defaultModule'
  | 'dateOrder'
  | 'chosenProperties'
  | 'forcedRows'
  | 'keepsOtherColumns'
>;

export interface Batch {
  /** Of the import to come. */
  id: string;
  options: Omit<ImportOptions, 'existing'> &
    BatchChoices & { existing?: Asset[] };
  choose(choices: Partial<BatchChoices>): void;
  canMakeProperties: boolean;
  /** Until then, duplicates cannot be told. */
  isLoading: boolean;
  add(preview: ImportPreview): Promise<void>;
}

/** What the grid and the file import share: the user's choices, and the write. */
export default function useBatch(firstPropertyId: string): Batch {
  const change = useServerChange();
  const today = useToday();
  const { properties } = usePortfolio(firstPropertyId);
  const role = usePropertyAccess(firstPropertyId)?.role;
  const { data: existing } = useRecords(
    'asset',
    {
      where: { propertyId: properties.map(({ id }) => id) },
    },
    { keepPrevious: true },
  );
  const [choices, setChoices] = useState<BatchChoices>({
    propertyId: firstPropertyId,
  });
  const [importId, setImportId] = useState(newId);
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

  async function add(preview: ImportPreview): Promise<void> {
    const assets = preview.assets.map(({ row, property, fields }) => {
      const { propertyId } = fields;
      if (!propertyId)
        throw new Error(`Choose a property for “${property}” first.`);
      // A row keeps its id, so trying again after a lost answer adds nothing twice.
      const id = derivedId(importId, JSON.stringify([row, fields]));
      return { id, fields: { ...fields, propertyId, importId } };
    });
    const made = preview.properties
      .filter(one => one.propertyId === newPropertyId(importId, one.text))
      .map(({ text }) => ({
        id: newPropertyId(importId, text),
        fields: {
          name: text,
          address: looksLikeAddress(text) ? text : '',
          kind: 'rental' as const,
        },
      }));
    await change(importAssets, { body: { properties: made, assets } });
    setImportId(newId());
    setChoices(before => ({ ...before, forcedRows: [] }));
  }

  return {
    id: importId,
    options,
    choose: changed => setChoices(before => ({ ...before, ...changed })),
    canMakeProperties: role === 'owner',
    isLoading: !existing,
    add,
  };
}
