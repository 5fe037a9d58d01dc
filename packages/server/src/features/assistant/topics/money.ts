import { groupBy } from 'es-toolkit';

import { formatDate } from '@home-equipment/data/dates';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { formatCents } from '@home-equipment/data/money';
import { costOf, spendingOf } from '@home-equipment/data/rules/costs';

import type { Home } from '../home';
import { isWithin } from '../language/period';
import { wordsOf } from '../language/words';
import {
  about,
  type Finding,
  listed,
  type Question,
  type Topic,
} from '../reply';

import { purchase } from './details';
import { byPartners, describeEntry, latestFirst } from './history';
import { namesWork, singledOut } from './matching';

interface Bills {
  entries: ServiceEntry[];
  receipts: Receipt[];
}

function describeReceipt(
  home: Home,
  { assetId, date, vendor, totalCents, notes }: Receipt,
): Finding {
  return about(
    home.assetOf(assetId),
    `${formatDate(date)}, receipt from ${vendor}${notes && ` (${notes.slice(0, 200)})`}, ${formatCents(totalCents)}.`,
  );
}

/** The shops that the question names. */
function vendorsIn(
  { text, unexplained }: Question,
  receipts: Receipt[],
): string[] {
  return [...new Set(receipts.map(({ vendor }) => vendor))].filter(vendor => {
    const words = wordsOf(vendor).filter(word => word !== 'the');
    return (
      words.some(
        word =>
          word.length > 3 && unexplained.includes(word) && word === words[0],
      ) || ` ${text} `.includes(` ${words.join(' ')} `)
    );
  });
}

/** The entries and receipts of the question's units, period and payee, latest first. */
async function billsOf(
  question: Question,
): Promise<Bills & { payee?: string }> {
  const { home, assets, periods, partners } = question;
  const inPeriod = <Dated extends { date: string }>(all: Dated[]): Dated[] =>
    all.filter(({ date }) => isWithin(date, periods?.behind)).sort(latestFirst);
  const all = await home.list('receipt', assets);
  const vendors = vendorsIn(question, all);
  if (vendors.length)
    return {
      entries: [],
      receipts: inPeriod(all).filter(({ vendor }) => vendors.includes(vendor)),
      payee: vendors.join(' and '),
    };
  const log = await home.list('serviceEntry', assets);
  const entries = byPartners(question, inPeriod(log));
  // As in the log, a linked receipt counts on its entry's day.
  const days = new Map<string | null, string>(
    log.map(one => [one.id, one.date]),
  );
  const receipts = all
    .filter(one =>
      isWithin(days.get(one.serviceEntryId) ?? one.date, periods?.behind),
    )
    .sort(latestFirst);
  if (!partners) return { entries, receipts };
  const ids = new Set<string | null>(entries.map(({ id }) => id));
  return {
    entries,
    receipts: receipts.filter(
      ({ serviceEntryId, vendor }) =>
        ids.has(serviceEntryId) || partners.some(({ name }) => name === vendor),
    ),
    payee: partners.map(({ name }) => name).join(' and ') || 'that trade',
  };
}

/** Each cost once: a receipt that belongs to one of the entries is shown as that entry. */
function itemsOf(
  home: Home,
  { entries, receipts }: Bills,
): { date: string; cents: number; text: string; describe(): Finding }[] {
  const linked = groupBy(receipts, one => one.serviceEntryId ?? '');
  const ids = new Set<string | null>(entries.map(({ id }) => id));
  return [
    ...entries.map(entry => {
      const own = linked[entry.id] ?? [];
      return {
        date: entry.date,
        cents: costOf(entry, own) ?? 0,
        text: entry.description,
        describe: () => describeEntry(home, entry, own),
      };
    }),
    ...receipts
      .filter(({ serviceEntryId }) => !ids.has(serviceEntryId))
      .map(one => ({
        date: one.date,
        cents: one.totalCents,
        text: one.notes,
        describe: () => describeReceipt(home, one),
      })),
  ].sort(latestFirst);
}

function describeTotal(
  { assets, namesAssets, periods, part }: Question,
  cents: number,
  payee?: string,
): Finding {
  const [only, other] = assets;
  const { from = '', to = '' } = periods?.behind ?? {};
  const isYear = from.endsWith('-01-01') && to === `${from.slice(0, 4)}-12-31`;
  const span =
    periods &&
    (isYear
      ? `in ${from.slice(0, 4)}`
      : `from ${formatDate(from)} to ${formatDate(to)}`);
  const text = `${formatCents(cents)} in service and receipts${payee ? ` with ${payee}` : ''}${part ? ` for the ${part.said}` : ''} ${span ?? 'to date'}.`;
  return namesAssets && !other
    ? about(only, text)
    : {
        text: `${namesAssets || part || payee ? 'In all' : 'This property'}: ${text}`,
      };
}

export const totalSpending: Topic = async question => {
  const { entries, receipts } = await billsOf(question);
  return [describeTotal(question, spendingOf(entries, receipts).totalCents)];
};

function dearestUnits(
  { home }: Question,
  { entries, receipts }: Bills,
): Finding[] {
  const [entriesOf, receiptsOf] = [
    groupBy(entries, one => one.assetId),
    groupBy(receipts, one => one.assetId ?? ''),
  ];
  const each = Object.keys({ ...entriesOf, ...receiptsOf })
    .map(id => ({
      asset: home.assetOf(id),
      cents: spendingOf(entriesOf[id] ?? [], receiptsOf[id] ?? []).totalCents,
    }))
    .filter(({ cents }) => cents)
    .sort((a, b) => b.cents - a.cents);
  return listed(
    each,
    ({ asset, cents }) =>
      about(asset, `${asset ? '' : 'For no one unit: '}${formatCents(cents)}.`),
    8,
  );
}

export const spending: Topic = async question => {
  const { home, text, part, assets } = question;
  const bills = await billsOf(question);
  const items = itemsOf(home, bills);
  const named = singledOut(question, items, item => item.text);
  // A unit's total would be a wrong answer to a question about one of its parts or jobs.
  if (!named.length && (part || namesWork(question)))
    return [
      {
        text: `I don't know: no cost is recorded for ${part ? `the ${part.said}` : 'that'}${question.periods ? ' in that time' : ''}.`,
      },
    ];
  const shown = named.length ? named : items;
  const describe = (item: (typeof items)[number]): Finding => item.describe();
  const latest = shown.find(({ cents }) => cents);
  if (latest && /\b(last|latest|recent)\b/.test(text))
    return [latest.describe()];
  if (
    /\b(most|biggest|largest|priciest|costliest)\b/.test(text) &&
    shown.length
  ) {
    const dearest = [...shown].sort((a, b) => b.cents - a.cents);
    return /\b(expensive|biggest|largest|priciest|costliest) (single )?(repair|expense|bill|job|service)/.test(
      text,
    )
      ? [
          { text: 'The most expensive first:' },
          ...dearest.slice(0, 3).map(describe),
        ]
      : [
          { text: 'The most in service and receipts first:' },
          ...dearestUnits(question, bills),
        ];
  }
  const costed = shown.filter(item => item.cents > 0);
  if (costed.length && /\b(cheapest|least|smallest)\b/.test(text))
    return [
      { text: 'The cheapest first:' },
      ...costed
        .sort((a, b) => a.cents - b.cents)
        .slice(0, 3)
        .map(describe),
    ];
  if (named.length === 1) return named.map(describe);
  const cents = named.length
    ? named.reduce((sum, item) => sum + item.cents, 0)
    : spendingOf(bills.entries, bills.receipts).totalCents;
  const isWide = !named.length && !bills.payee && assets.length > 1;
  const asksPrice =
    question.namesAssets &&
    !question.periods &&
    /(pay for|paid for|much was) (the |my |our )?UNIT$|UNIT cost( me| us)?$|buy|purchase/.test(
      text,
    );
  return [
    ...(asksPrice ? await purchase(question) : []),
    describeTotal(question, cents, bills.payee),
    ...(isWide
      ? dearestUnits(question, bills)
      : listed(
          shown.filter(item => item.cents),
          describe,
          8,
        )),
  ];
};

export const documents: Topic = async question => {
  const { home, assets, text } = question;
  const wantsReceipts = /receipt|invoice|proof/.test(text);
  const wantsManual = /manual|guide/.test(text);
  const all = wantsManual ? [] : (await billsOf(question)).receipts;
  const files = (await home.list('document', assets)).filter(({ kind }) =>
    wantsManual ? kind === 'manual' : !wantsReceipts && kind !== 'receipt',
  );
  const found = [
    ...listed(files, ({ id, assetId, title, kind }) =>
      about(home.assetOf(assetId), `${title || 'Untitled'} (${kind}).`, {
        page: { documentId: id, title: title || 'Document', page: 1 },
      }),
    ),
    ...listed(all, one => describeReceipt(home, one)),
  ];
  const [only, other] = assets;
  const kind =
    (wantsManual && 'manual') || (wantsReceipts && 'receipt') || 'document';
  return found.length
    ? found
    : [
        about(
          other ? undefined : only,
          `No ${kind} is on record for that. Add one on the asset's Documents tab.`,
        ),
      ];
};
