import { memoize } from 'es-toolkit';

import type { SearchQuery } from '@home-equipment/data/search/query';
import { foundBy } from '@home-equipment/data/search/rank';
import { splitText } from '@home-equipment/data/search/terms';

const BEFORE = 60;
const AFTER = 140;

/** Gives the stretch of a page that holds the most of the query's words, cut between words. */
export function snippetsFor(query: SearchQuery): (pageText: string) => string {
  const termIn = memoize((word: string) => foundBy(query, word));
  return pageText => {
    const text = splitText(pageText).join(' ');
    const hits = [...text.matchAll(/\S+/g)].flatMap(word => {
      const term = termIn(word[0]);
      return term ? [{ at: word.index, term }] : [];
    });

    let best = { at: 0, count: 0 };
    for (const [index, { at }] of hits.entries()) {
      const near = hits
        .slice(index, index + AFTER)
        .filter(hit => hit.at < at + AFTER / 2);
      const count = new Set(near.map(hit => hit.term)).size;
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
  };
}
