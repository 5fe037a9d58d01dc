// Warranties and recalls: what someone else may pay for.
import { partition } from 'es-toolkit';

import { type CalendarDate, formatDate } from '@home-equipment/data/dates';
import { addDays } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import { formatTimeLeft } from '@home-equipment/data/rules/due';
import { ascending } from '@home-equipment/data/rules/order';

import { isWithin } from '../language/period';
import {
  about,
  type Finding,
  listed,
  type Question,
  type Topic,
} from '../reply';

const endsOf = ({
  warrantyEndDate,
  laborWarrantyEndDate,
}: Asset): CalendarDate[] =>
  [warrantyEndDate, laborWarrantyEndDate].filter(end => end !== null).sort();

function describeWarranty(asset: Asset, today: CalendarDate): Finding {
  const { warrantyEndDate, laborWarrantyEndDate, warrantyContact } = asset;
  const state = (end: CalendarDate): string => {
    if (end < today) return `ended on ${formatDate(end)}`;
    return `runs until ${formatDate(end)}${end <= addDays(today, 90) ? ` (${formatTimeLeft(end, today)})` : ''}`;
  };
  const facts = [
    warrantyEndDate &&
      `the ${laborWarrantyEndDate ? 'parts ' : ''}warranty ${state(warrantyEndDate)}`,
    laborWarrantyEndDate && `the labor warranty ${state(laborWarrantyEndDate)}`,
  ].filter(Boolean);
  if (!facts.length) return about(asset, 'no warranty end date is recorded.');
  return about(
    asset,
    `${facts.join(', and ')}.${warrantyContact && ` For a claim: ${warrantyContact}.`}`,
  );
}

export const warranty: Topic = ({
  text,
  assets,
  namesAssets,
  periods,
  home: { today },
}) => {
  const describe = (asset: Asset): Finding => describeWarranty(asset, today);
  if (namesAssets && assets.length < 4) return assets.map(describe);
  const nextEnd = (asset: Asset): string =>
    endsOf(asset).find(end => end >= today) ?? '';
  const [running, ended] = partition(
    assets.filter(asset => endsOf(asset).length),
    asset => Boolean(nextEnd(asset)),
  );
  if (
    /\b(expired|ended|lapsed|out of|no longer|not (under|covered))\b/.test(text)
  )
    return ended.length
      ? listed(ended, describe)
      : [{ text: 'No recorded warranty has ended.' }];
  running.sort((a, b) => ascending(nextEnd(a), nextEnd(b)));
  if (!running.length)
    return [{ text: 'No warranty on record is still running.' }];
  const ending = running.filter(asset =>
    endsOf(asset).some(end => end >= today && isWithin(end, periods?.ahead)),
  );
  return ending.length
    ? [
        {
          text: periods
            ? `Ending by ${formatDate(periods.ahead.to)}:`
            : 'Still under warranty, soonest to end first:',
        },
        ...listed(ending, describe),
      ]
    : [
        { text: 'No warranty ends in that time. The next to end:' },
        ...running.slice(0, 1).map(describe),
      ];
};

/** Dismissed ones too: dismissing hides the banner, and mends nothing. */
export async function recallsOf({
  assets,
  home,
}: Question): Promise<Finding[]> {
  const matches = (await home.list('recall', assets)).filter(
    ({ assetId }) => !home.assetOf(assetId)?.retiredOn,
  );
  return listed(
    matches,
    ({ assetId, recallNumber, title, hazard, remedy, dismissed, matchedBy }) =>
      about(
        home.assetOf(assetId),
        [
          `may be affected by recall ${recallNumber}${dismissed ? ', which was dismissed here' : ''}: "${title}".`,
          matchedBy === 'product' &&
            'The notice lists no models, so check it against your unit.',
          hazard,
          remedy,
        ]
          .filter(Boolean)
          .join(' '),
      ),
  );
}

export const recalls: Topic = async question => {
  const found = await recallsOf(question);
  const [only, other] = question.assets;
  return found.length
    ? found
    : [
        about(
          other ? undefined : only,
          'No recall match is on record. That is no guarantee, so check cpsc.gov/Recalls too.',
        ),
      ];
};
