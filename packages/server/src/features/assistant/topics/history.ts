import { groupBy } from 'es-toolkit';

import { formatDate } from '@home-equipment/data/dates';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { formatCents } from '@home-equipment/data/money';
import { costOf } from '@home-equipment/data/rules/costs';
import { ascending } from '@home-equipment/data/rules/order';

import type { Home } from '../home';
import { isWithin } from '../language/period';
import {
  about,
  type Finding,
  listed,
  type Question,
  type Topic,
} from '../reply';

import { purchase } from './details';
import { namesWork, narrowed, singledOut } from './matching';

export const latestFirst = (a: { date: string }, b: { date: string }): number =>
  ascending(b.date, a.date);

export function describeEntry(
  home: Home,
  entry: ServiceEntry,
  receipts: Receipt[],
): Finding {
  const partner =
    home.partners.find(({ id }) => id === entry.partnerId)?.name ??
    entry.formerPartnerName;
  const cents = costOf(entry, receipts);
  const facts = [
    `${formatDate(entry.date)}, ${entry.description.slice(0, 200).replace(/\.$/, '')}`,
    partner ? `by ${partner}` : 'done by the household',
    cents !== null && formatCents(cents),
  ];
  return about(
    home.assetOf(entry.assetId),
    `${facts.filter(Boolean).join(', ')}.`,
  );
}

export function byPartners(
  { partners }: Question,
  entries: ServiceEntry[],
): ServiceEntry[] {
  return partners
    ? entries.filter(({ partnerId }) =>
        partners.some(({ id }) => id === partnerId),
      )
    : entries;
}

export const history: Topic = async question => {
  const { home, assets, namesAssets, part, periods } = question;
  const receipts = groupBy(
    await home.list('receipt', assets),
    one => one.serviceEntryId ?? '',
  );
  const describe = (entry: ServiceEntry): Finding =>
    describeEntry(home, entry, receipts[entry.id] ?? []);
  const log = byPartners(
    question,
    await home.list('serviceEntry', assets),
  ).sort(latestFirst);
  const matching = narrowed(question, log, entry => entry.description);
  const found = matching.filter(({ date }) => isWithin(date, periods?.behind));

  // A task's last-done date may have been typed, with no entry.
  const tasks =
    part || namesWork(question)
      ? singledOut(
          question,
          await home.standings(assets),
          ({ task }) => task.title,
        )
      : [];
  const typed = tasks.filter(
    ({ asset, lastDone }) =>
      lastDone &&
      !matching.some(
        entry => entry.assetId === asset.id && entry.date >= lastDone,
      ),
  );
  const lastDone = listed(typed, ({ asset, task, lastDone: date }) =>
    about(asset, `${task.title} was last done ${formatDate(date ?? '')}.`),
  );
  // "When was the roof replaced" asks when the unit itself went in.
  if (
    namesAssets &&
    !part &&
    /^when .*(replac\w* (the |my |our )?UNIT|UNIT (last )?(replaced|done)$)/.test(
      question.text,
    )
  )
    lastDone.unshift(...(await purchase(question)));
  if (found.length || lastDone.length)
    return [...lastDone, ...listed(found, describe, periods ? undefined : 8)];

  const [only, other] = assets;
  const none = about(
    other ? undefined : only,
    `No service is logged for ${part ? `the ${part.said}` : 'that'}${periods ? ' in that time' : ''}.`,
  );
  const [nearest] = matching.length || !namesAssets ? matching : log;
  return nearest
    ? [
        none,
        {
          text: matching.length
            ? 'The latest:'
            : 'Its latest entry is other work:',
        },
        describe(nearest),
      ]
    : [none];
};
