const AMOUNT = /^(-?)\$?(\d{1,3}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;

/** Reads typed dollars, such as "1,234.5" or "-$20". Anything else is null, never a guess. */
export function parseCents(text: string): number | null {
  const [, sign, dollars, cents] = AMOUNT.exec(text.trim()) ?? [];
  if (!dollars && !cents) return null;
  const amount = Number(
    `${dollars?.replace(/,/g, '')}${(cents ?? '').padEnd(2, '0')}`,
  );
  return sign && amount ? -amount : amount;
}

/** "-1234.50": for inputs and spreadsheets. */
export function centsAsDecimal(cents: number): string {
  return (cents / 100).toFixed(2);
}

/** "-$1,234.50": for people. */
export function formatCents(cents: number): string {
  const digits = centsAsDecimal(Math.abs(cents)).replace(
    /\B(?=(\d{3})+\.)/g,
    ',',
  );
  return `${cents < 0 ? '-' : ''}$${digits}`;
}
