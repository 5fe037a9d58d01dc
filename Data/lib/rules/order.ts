/** Sorts dates, instants and ids. On a phone, `localeCompare` builds a system collator at every call. */
export function ascending(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** Text that sorts as people count: "Unit 2" before "Unit 10". */
export function naturalKey(text: string): string {
  return text.toLowerCase().replace(/\d+/g, digits => digits.padStart(8, '0'));
}
