/** The list without the item if it held it, and with it otherwise. */
export default function toggled<Item>(list: Item[], item: Item): Item[] {
  return list.includes(item)
    ? list.filter(one => one !== item)
    : [...list, item];
}
