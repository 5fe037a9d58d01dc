import type { ReactElement } from 'react';

import AppText from '@app/components/AppText';

const BETWEEN_WORDS = /([^\p{L}\p{N}]+)/u;

/** A page's text, with the words that were searched for in bold. */
export default function Snippet({
  text,
  query,
}: {
  text: string;
  query: string;
}): ReactElement {
  const wanted = query.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  return (
    <AppText variant="subhead" tone="neutral" numberOfLines={4}>
      {text.split(BETWEEN_WORDS).map((piece, index) =>
        wanted.some(word => piece.toLowerCase().startsWith(word)) ? (
          <AppText key={index} variant="subhead" weight="600">
            {piece}
          </AppText>
        ) : (
          piece
        ),
      )}
    </AppText>
  );
}
