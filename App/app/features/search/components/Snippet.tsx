import type { ReactElement } from 'react';

import { parseQuery } from '@home-equipment/data/search/query';
import { foundBy } from '@home-equipment/data/search/rank';

import AppText from '@app/components/AppText';

/** A page's text, with the words that were searched for in bold. */
export default function Snippet({
  text,
  query,
}: {
  text: string;
  query: string;
}): ReactElement {
  const wanted = parseQuery(query);
  return (
    <AppText variant="subhead" tone="neutral" numberOfLines={4}>
      {text.split(/( )/).map((piece, index) =>
        foundBy(wanted, piece) ? (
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
