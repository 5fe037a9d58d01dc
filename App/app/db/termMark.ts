// In the search index, each term stands behind a mark of its record's type and property, so a search reads no others.

export function termMark(type: string, propertyId: string): string {
  return type.slice(0, 1) + propertyId.slice(-6);
}

/** The same in SQL: a row's `search` with every term marked. Released migrations hold it, so it never changes. */
export function markedTerms(row: 'new' | 'old'): string {
  return `replace(rtrim(${row}.search), ' ', ' ' || substr(${row}.type, 1, 1) || substr(${row}.property_id, -6))`;
}
