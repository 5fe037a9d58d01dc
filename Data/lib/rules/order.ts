/** Sorts dates, instants and ids. On a phone, `localeCompare` builds a system collator at every call. */
export function ascending(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}
