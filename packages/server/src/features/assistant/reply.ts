import { uniqBy } from 'es-toolkit';

import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { ChatMessage } from '@home-equipment/data/entities/chat-message';
import type { Partner } from '@home-equipment/data/entities/partner';

import type { Home } from './home';
import type { Periods } from './language/period';
import type { Subject } from './language/subject';

export type Reply = Pick<
  ChatMessage,
  | 'text'
  | 'citedAssetIds'
  | 'citedPages'
  | 'suggestedParts'
  | 'suggestedRequests'
>;

/** One thing that a message asks. */
export interface Question {
  /** Its words, spelled right, with a placeholder for each name. */
  text: string;
  /** Those of its words that its intent does not account for. */
  unexplained: string[];
  home: Home;
  /** The units that it names, else all of them. */
  assets: Asset[];
  namesAssets: boolean;
  missing?: Subject['missing'];
  part?: { said: string; words: string[] };
  /** Empty where it names a trade that no partner has. */
  partners?: Partner[];
  periods?: Periods;
  code?: string;
}

/** One line of a reply, with what backs it. */
export interface Finding {
  text: string;
  asset?: Asset;
  page?: Reply['citedPages'][number];
  part?: Reply['suggestedParts'][number];
  request?: Reply['suggestedRequests'][number];
}

/** No findings means that the topic does not know. */
export type Topic = (question: Question) => Finding[] | Promise<Finding[]>;

const MOST_LISTED = 16;

export function titleOf(asset: Asset): string {
  return `${assetTitle(asset)}${asset.place && ` (${asset.place})`}`;
}

export function about(
  asset: Asset | undefined,
  text: string,
  extras?: Partial<Finding>,
): Finding {
  return {
    text: asset ? `${titleOf(asset)}: ${text}` : text,
    asset,
    ...extras,
  };
}

/** Words only the items that are shown, and counts the rest. */
export function listed<Item>(
  items: Item[],
  describe: (item: Item) => Finding,
  most = MOST_LISTED,
): Finding[] {
  const more = items.length - most;
  return [
    ...items.slice(0, most).map(item => describe(item)),
    ...(more > 0 ? [{ text: `And ${more} more.` }] : []),
  ];
}

/** A unit is named once for a run of lines about it. */
function lineOf({ text, asset }: Finding, earlier?: Finding): string {
  const label = asset && asset === earlier?.asset ? `${titleOf(asset)}: ` : '';
  if (!label || !text.startsWith(label)) return text;
  return text.slice(label.length).replace(/^./, first => first.toUpperCase());
}

export function replyOf(findings: Finding[]): Reply {
  const shown = uniqBy(findings, ({ text, asset }) => `${asset?.id} ${text}`);
  return {
    text: shown.map((finding, at) => lineOf(finding, shown[at - 1])).join('\n'),
    citedAssetIds: [...new Set(shown.flatMap(({ asset }) => asset?.id ?? []))],
    citedPages: shown.flatMap(({ page }) => page ?? []),
    suggestedParts: uniqBy(
      shown.flatMap(({ part }) => part ?? []),
      part => JSON.stringify(part),
    ),
    suggestedRequests: uniqBy(
      shown.flatMap(({ request }) => request ?? []),
      request => request.assetId,
    ),
  };
}
