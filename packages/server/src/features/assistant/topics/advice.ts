import type { Asset } from '@home-equipment/data/entities/asset';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';
import { typicalLife } from '@home-equipment/equipment-catalog';

import type { Home } from '../home';
import { about, type Finding, type Reply, type Topic } from '../reply';
import { typeOf } from '../subject';

import { warranty } from './details';
import { totalSpending } from './upkeep';

type RequestType = Reply['suggestedRequests'][number]['type'];

export async function offerRequest(
  home: Home,
  asset: Asset,
  type: RequestType,
): Promise<Finding> {
  const partnerName = await home.partnerNameOf(asset);
  if (!partnerName)
    return about(
      asset,
      'no service partner is linked. Link one, and you can send requests from here.',
    );
  return about(
    asset,
    `you can ask ${partnerName} for ${type === 'service' ? 'a visit' : 'a quote'}.`,
    {
      request: { assetId: asset.id, type, partnerName },
    },
  );
}

export const request: Topic = async ({ text, assets, home }) => {
  const asksPrice = /how much|price|cost/.test(text);
  const quote = /\bnew\b|replac/.test(text) ? 'replacement' : 'quote';
  const type =
    asksPrice || /quote|estimate|\bbid/.test(text) ? quote : 'service';
  const offers = await Promise.all(
    assets.map(asset => offerRequest(home, asset, type)),
  );
  return asksPrice ? [{ text: "I don't know prices." }, ...offers] : offers;
};

function outlook(asset: Asset, home: Home): Finding {
  const life = typicalLife(typeOf(asset));
  const age = ageOf(asset, home.today);
  const known = `its age is ${formatAge(age).toLowerCase()}`;
  if (!life)
    return about(asset, `${known}, and I don't know how long this type lasts.`);
  const { minYears, maxYears } = life;
  const typical = `${known}, and this type typically lasts ${minYears === maxYears ? minYears : `${minYears} to ${maxYears}`} years.`;
  if (!age) return about(asset, typical);
  let verdict =
    'It is still short of that, so a modest repair usually makes sense.';
  if (age.months >= minYears * 12)
    verdict = "Compare any large repair with a new unit's price.";
  if (age.months >= maxYears * 12)
    verdict = 'Plan to replace it before paying for a large repair.';
  return about(asset, `${typical} ${verdict}`);
}

export const repairOrReplace: Topic = async question => {
  const { assets, home } = question;
  const outlooks = assets.map(asset => outlook(asset, home));
  const [only] = assets;
  if (!only || assets.length > 1) return outlooks;
  const offer = await offerRequest(home, only, 'replacement');
  return [
    ...outlooks,
    ...(await warranty(question)),
    ...(await totalSpending(question)),
    ...(offer.request ? [offer] : []),
  ];
};
