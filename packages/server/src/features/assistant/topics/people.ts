import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Partner } from '@home-equipment/data/entities/partner';
import {
  REQUEST_NAMES,
  type RequestType,
} from '@home-equipment/data/entities/service-request';

import type { Home } from '../home';
import {
  about,
  type Finding,
  listed,
  type Question,
  type Topic,
} from '../reply';

function contactOf({ name, trade, phone, email }: Partner): string {
  const details = [trade, phone, email].filter(Boolean).join(', ');
  return details ? `${name} (${details})` : name;
}

export function offerRequest(
  home: Home,
  asset: Asset,
  type: RequestType,
): Finding {
  const partner = home.partners.find(({ id }) => id === asset.partnerId);
  if (!partner)
    return about(
      asset,
      'no service partner is linked. Link one, and you can send requests from here.',
    );
  return about(
    asset,
    `${contactOf(partner)} services it. You can ask them for ${type === 'service' ? 'a visit' : 'a quote'}.`,
    {
      request: { assetId: asset.id, type, partnerName: partner.name },
    },
  );
}

/** As an aside, where a unit with no partner needs no line. */
export const offerIfLinked = (
  home: Home,
  asset: Asset,
  type: RequestType,
): Finding[] =>
  [offerRequest(home, asset, type)].filter(({ request }) => request);

function describePartners({
  home,
  partners = home.partners,
}: Question): Finding[] {
  if (!partners.length)
    return [
      {
        text: 'No such partner is on record. Add one under Partners, in Settings.',
      },
    ];
  return listed(partners, one => {
    const titles = [
      ...new Set(
        home.assets
          .filter(({ partnerId }) => partnerId === one.id)
          .map(assetTitle),
      ),
    ];
    return {
      text: `${contactOf(one)}${titles.length ? `, for: ${titles.slice(0, 8).join(', ')}` : ''}.`,
    };
  });
}

function offers(question: Question, type: RequestType): Finding[] {
  const { home, assets, namesAssets, partners } = question;
  const isOthers =
    partners?.length &&
    !assets.some(asset => partners.some(({ id }) => id === asset.partnerId));
  return [
    ...(!namesAssets || isOthers ? describePartners(question) : []),
    ...(namesAssets
      ? listed(assets, asset => offerRequest(home, asset, type))
      : []),
  ];
}

const whichUnit = ({ namesAssets }: Question): Finding[] =>
  namesAssets
    ? []
    : [{ text: 'Name the unit, and I will start a request for it.' }];

export const partner: Topic = question => offers(question, 'service');

export const visit: Topic = question => [
  ...offers(question, 'service'),
  ...whichUnit(question),
];

export const quote: Topic = question => {
  const { text, part } = question;
  const asksPrice = !/quote|estimate|bid/.test(text);
  const type = !part && /\bnew\b|replac/.test(text) ? 'replacement' : 'quote';
  return [
    ...(asksPrice ? [{ text: "I don't know prices." }] : []),
    ...offers(question, type),
    ...whichUnit(question),
  ];
};

export const requests: Topic = async ({ home, assets }) => {
  const all = (await home.list('serviceRequest', assets)).sort((a, b) =>
    b.createdAt.localeCompare(a.createdAt),
  );
  if (!all.length) return [{ text: 'No request is on record for that.' }];
  return listed(all, ({ assetId, type, createdAt, status }) =>
    about(
      home.assetOf(assetId),
      `${REQUEST_NAMES[type]} of ${formatDate(createdAt.slice(0, 10))}, ${status}.`,
    ),
  );
};
