// What the blueprint keeps on this device alone, beside the synced records.
import type { Asset } from '@home-equipment/data/entities/asset';
import { brandKey, modelKey } from '@home-equipment/equipment-catalog';

import type { Device } from '@app/data';

export function modelName({
  brand,
  model,
}: Pick<Asset, 'brand' | 'model'>): string {
  return (
    brandKey(brand) &&
    modelKey(model) &&
    `${brandKey(brand)}:${modelKey(model)}`
  );
}

export async function readNotes<Item>(
  { sql }: Device,
  name: string,
): Promise<Item[]> {
  const [row] = await sql<{ value: string }>(
    'SELECT value FROM settings WHERE name = ?',
    [`blueprint:${name}`],
  );
  return row ? (JSON.parse(row.value) as Item[]) : [];
}

export async function keepNotes(
  { sql }: Device,
  name: string,
  items: unknown[],
): Promise<void> {
  await sql('INSERT OR REPLACE INTO settings VALUES (?, ?)', [
    `blueprint:${name}`,
    JSON.stringify(items),
  ]);
}
