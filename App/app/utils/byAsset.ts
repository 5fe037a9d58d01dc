export function byAsset<Item extends { assetId: string }>(
  items: Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items)
    groups.set(item.assetId, [...(groups.get(item.assetId) ?? []), item]);
  return groups;
}
