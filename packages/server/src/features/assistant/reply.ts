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

function labelOf(asset: Asset): string {
  return `${assetTitle(asset)}${asset.place && ` (${asset.place})`}: `;
}

export function about(
  asset: Asset,
  text: string,
  extras?: Partial<Finding>,
): Finding {
  return { text: labelOf(asset) + text, asset, ...extras };
}

/** A unit is named once for a run of lines about it. */
function lineOf({ text, asset }: Finding, earlier?: Finding): string {
  const label = asset && asset === earlier?.asset ? labelOf(asset) : '';
  if (!label || !text.startsWith(label)) return text;
  return text.slice(label.length).replace(/^./, first => first.toUpperCase());
}

export function replyOf(findings: Finding[]): Reply {
  const shown = findings.slice(0, MOST_LINES);
  const lines = shown.map((finding, at) => lineOf(finding, shown[at - 1]));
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
