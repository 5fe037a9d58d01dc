const BEFORE = 60;
const AFTER = 140;

/** The stretch of a page that holds the most of these stems, cut between words. */
export function snippetOf(pageText: string, stems: string[]): string {
  const text = pageText.replace(/\s+/g, ' ').trim();
  // The stem of "battery" is "batteri".
  const starts = stems.map(stem => stem.replace(/(?<=...)i$/, ''));
  const hits = [...text.matchAll(/[\p{L}\p{N}]+/gu)].flatMap(word => {
    const stem = starts.find(start => word[0].toLowerCase().startsWith(start));
    return stem ? [{ at: word.index, stem }] : [];
  });

  let best = { at: 0, count: 0 };
  for (const [index, { at }] of hits.entries()) {
    const near = hits
      .slice(index, index + AFTER)
      .filter(hit => hit.at < at + AFTER / 2);
    const count = new Set(near.map(hit => hit.stem)).size;
    if (count > best.count) best = { at, count };
  }

  const from = Math.max(0, best.at - BEFORE);
  const to = best.at + AFTER;
  const lead = text.slice(from, best.at);
  const rest = text.slice(best.at, to);
  return (
    (from ? `…${lead.replace(/^\S* /, '')}` : lead) +
    (to < text.length ? `${rest.replace(/ \S*$/, '')}…` : rest)
  );
}
