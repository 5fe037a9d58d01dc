/** One collator for all: on a phone, `localeCompare` builds a new one for each comparison. */
export const compareText = new Intl.Collator('en', { numeric: true }).compare;
