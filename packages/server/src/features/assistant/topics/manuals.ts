import type { Finding, Question } from '../reply';

import { tellingWords } from './matching';

/** The best pages of the documents in question that hold these words. */
export async function quotePages(
  question: Question,
  words = [...tellingWords(question), ...(question.part?.words ?? [])].join(
    ' ',
  ),
): Promise<Finding[]> {
  const { assets, namesAssets, home } = question;
  const assetIds = namesAssets
    ? assets.slice(0, 3).map(({ id }) => id)
    : [undefined];
  const matches = await Promise.all(
    assetIds.map(assetId => home.search(words, assetId)),
  );
  return matches
    .flat()
    .slice(0, 3)
    .map(({ documentId, assetId, title, page, snippet }) => ({
      text: `${title || 'A document'}, page ${page}: "${snippet}"`,
      asset: home.assetOf(assetId),
      page: { documentId, title: title || 'Document', page },
    }));
}
