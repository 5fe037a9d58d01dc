import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { ChatMessage } from '@home-equipment/data/entities/chat-message';

import type { Home } from './home';

export type Reply = Pick<
  ChatMessage,
  | 'text'
  | 'citedAssetIds'
  | 'citedPages'
  | 'suggestedParts'
  | 'suggestedRequests'
>;

export interface Question {
  /** In lower case. */
  text: string;
  home: Home;
  /** The assets that it names, else all of them. */
  assets: Asset[];
  namesAssets: boolean;
  /** The part that it is about, in lower case. */
  partName?: string;
}

/** One line of a reply, with what backs it. */
export interface Finding {
  text: string;
  asset?: Asset;
  page?: Reply['citedPages'][number];
  part?: Reply['suggestedParts'][number];
  request?: Reply['suggestedRequests'][number];
}

export type Topic = (question: Question) => Finding[] | Promise<Finding[]>;

const MOST_LINES = 12;

export function about(
  asset: Asset,
  text: string,
  extras?: Partial<Finding>,
): Finding {
  const place = asset.place && ` (${asset.place})`;
  return { text: `${assetTitle(asset)}${place}: ${text}`, asset, ...extras };
}

export function replyOf(findings: Finding[]): Reply {
  const shown = findings.slice(0, MOST_LINES);
  const lines = shown.map(({ text }) => text);
  if (findings.length > shown.length)
    lines.push(
      `And ${findings.length - shown.length} more. Name a unit or a part to narrow it down.`,
    );
  return {
    text: lines.join('\n'),
    citedAssetIds: [...new Set(shown.flatMap(({ asset }) => asset?.id ?? []))],
    citedPages: shown.flatMap(({ page }) => page ?? []),
    suggestedParts: shown.flatMap(({ part }) => part ?? []),
    suggestedRequests: shown.flatMap(({ request }) => request ?? []),
  };
}
