import { uniqBy } from 'es-toolkit';

import { findFaultCode } from '@home-equipment/equipment-catalog/fault-codes';

import { typeOf } from '../language/names';
import { about, type Finding, type Topic } from '../reply';

import { quotePages } from './manuals';
import { partsInSlots } from './parts';
import { offerIfLinked } from './people';

export const fault: Topic = async question => {
  const { code, assets, namesAssets, home } = question;
  if (!code)
    return [
      {
        text: `Tell me ${namesAssets ? '' : 'the unit, and '}the code that it shows, or how its light flashes: how many times, short and long.`,
      },
    ];
  const matches = uniqBy(
    assets,
    ({ brand, systemType }) => `${brand} ${systemType}`,
  ).flatMap(asset => {
    const known = findFaultCode({
      brand: asset.brand,
      type: typeOf(asset),
      code,
    });
    return known ? { asset, known } : [];
  });
  const findings: Finding[] = [];
  for (const { asset, known } of matches.slice(0, 3)) {
    const first = known.firstStep ?? 'Switch it off for five minutes.';
    const isFault = !/^Normal|^No fault|not a fault/.test(known.meaning);
    findings.push(
      about(asset, `code ${known.code}. ${known.meaning}`),
      about(
        asset,
        isFault
          ? `${first} Call someone if the code comes back.`
          : (known.firstStep ?? 'Nothing needs repair.'),
      ),
      ...(await partsInSlots(question, asset, known.slot ? [known.slot] : [])),
      ...offerIfLinked(home, asset, 'service'),
      about(
        asset,
        `Source: ${known.source.title}. The unit's own label or manual outranks this.`,
      ),
    );
  }
  // A bare number is on most pages of a manual.
  const number = /^\d+(?= flash|$)/.exec(code)?.[0];
  const queries = number
    ? ['code', 'error', 'fault', 'flash'].map(word => `${word} ${number}`)
    : [code];
  const pages = await Promise.all(
    queries.map(query => quotePages(question, query)),
  );
  findings.push(...(pages.find(found => found.length) ?? []));
  if (findings.length) return findings;
  return [
    {
      text: `I don't know code ${number ? code : code.toUpperCase()} for that. Add the unit's manual to its documents, and I will look there.`,
    },
    ...(namesAssets ? assets.slice(0, 1) : []).flatMap(asset =>
      offerIfLinked(home, asset, 'service'),
    ),
  ];
};
