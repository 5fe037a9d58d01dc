import { partition } from 'es-toolkit';

import { formatDate } from '@home-equipment/data/dates';
import {
  type Asset,
  assetTitle,
  UNKNOWN,
} from '@home-equipment/data/entities/asset';
import { formatCents } from '@home-equipment/data/money';
import {
  AGE_SOURCE_NAMES,
  ageOf,
  formatAge,
} from '@home-equipment/data/rules/age';
import { ascending } from '@home-equipment/data/rules/order';
import { countOf } from '@home-equipment/data/words';
import { decodeCapacity } from '@home-equipment/equipment-catalog';

import { typeOf } from '../language/names';
import { isWithin } from '../language/period';
import { about, listed, type Topic } from '../reply';

export const datedFrom = (asset: Asset): string =>
  asset.mfgDate ?? asset.installDate ?? '';

export const age: Topic = ({ text, assets, home }) => {
  const [dated, undated] = partition(assets, asset =>
    Boolean(datedFrom(asset)),
  );
  const isNewestFirst = /new(er|est)|young/.test(text);
  dated.sort(
    (a, b) => ascending(datedFrom(a), datedFrom(b)) * (isNewestFirst ? -1 : 1),
  );
  const describe = (asset: Asset): ReturnType<typeof about> => {
    const known = ageOf(asset, home.today);
    if (!known)
      return about(
        asset,
        'its age is not known. Add a manufacture or install date.',
      );
    const installed =
      asset.mfgDate && asset.installDate
        ? ` Installed ${formatDate(asset.installDate)}.`
        : '';
    return about(
      asset,
      `${formatAge(known)}, going by ${AGE_SOURCE_NAMES[known.source]} (${formatDate(known.since)}).${installed}`,
    );
  };
  if (dated.length < 2) return listed([...dated, ...undated], describe);
  const heading = { text: isNewestFirst ? 'Newest first:' : 'Oldest first:' };
  return [
    heading,
    ...(/(old|new|young)est/.test(text)
      ? dated.slice(0, 3).map(describe)
      : listed([...dated, ...undated], describe)),
  ];
};

export const purchase: Topic = ({ text, assets, namesAssets, periods }) => {
  const latestFirst = assets
    .filter(({ installDate }) => isWithin(installDate ?? '', periods?.behind))
    .sort((a, b) => ascending(b.installDate ?? '', a.installDate ?? ''));
  const asksPrice = /much|cost|pay|paid|price/.test(text);
  const asksSeller = /\b(who|where|store)\b/.test(text);
  return listed(namesAssets ? assets : latestFirst, asset => {
    const { installDate, mfgDate, seller, priceCents } = asset;
    const facts = [
      installDate
        ? `installed ${formatDate(installDate)}.`
        : `no install date is recorded.${mfgDate ? ` It was made ${formatDate(mfgDate)}.` : ''}`,
      seller
        ? `Bought from ${seller}.`
        : asksSeller && 'No seller or installer is recorded.',
      priceCents === null
        ? asksPrice && 'No purchase price is recorded.'
        : `It cost ${formatCents(priceCents)}.`,
    ];
    return about(asset, facts.filter(Boolean).join(' '));
  });
};

export const size: Topic = ({ assets }) =>
  listed(assets, asset => {
    if (asset.capacity) return about(asset, `${asset.capacity}.`);
    const coded = decodeCapacity({
      brand: asset.brand,
      model: asset.model,
      type: typeOf(asset),
    });
    return about(
      asset,
      coded
        ? `${coded.text}, going by its model number.`
        : 'its capacity is not known.',
    );
  });

export const identity: Topic = ({ assets }) =>
  listed(assets, asset => {
    const { brand, model, serial, systemType } = asset;
    const facts = [
      `${brand === UNKNOWN ? 'no brand recorded,' : brand} ${systemType.toLowerCase()}`.trim(),
      model === UNKNOWN ? 'no model recorded' : `model ${model}`,
      serial ? `serial ${serial}` : 'no serial recorded',
    ];
    return about(asset, `${facts.join(', ')}.`);
  });

export const place: Topic = ({ assets }) =>
  listed(assets, asset => ({
    text: `${assetTitle(asset)}: ${asset.place ? `its place is ${asset.place}` : 'no place is recorded'}.`,
    asset,
  }));

export const notes: Topic = ({ assets }) =>
  listed(
    assets.filter(asset => asset.notes),
    asset => about(asset, `your notes say: ${asset.notes.slice(0, 500)}`),
  );

export const inventory: Topic = ({ assets }) => [
  { text: `${countOf(assets.length, 'unit')} on record:` },
  ...listed(
    assets,
    asset =>
      about(
        asset,
        asset.model === UNKNOWN
          ? 'no model recorded.'
          : `${asset.brand} ${asset.model}.`,
      ),
    25,
  ),
];
