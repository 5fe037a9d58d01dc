/** Gives a look-up from a key to its items, in their order. */
export function groupBy<Item, Key = string>(
  items: Item[],
  keyOf: (item: Item) => Key,
): (key: Key) => Item[] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return key => groups.get(key) ?? [];
}
