/** "Manual · 48 pages", without the pieces that are missing. */
export function dotted(
  ...pieces: (string | number | false | null | undefined)[]
): string {
  return pieces.filter(Boolean).join(' · ');
}
