import { daysBetween, formatDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { formatCents } from '@home-equipment/data/money';
import type { RecordOf } from '@home-equipment/data/records';
import {
  costOf,
  type Spending,
  spendingOf,
} from '@home-equipment/data/rules/costs';
import { dueAt } from '@home-equipment/data/rules/due';
import { countOf } from '@home-equipment/data/words';

import { groupBy } from '../../../group-by';
import { about, type Finding, type Question, type Topic } from '../reply';
import { askedIn } from '../subject';
import { closest } from '../words';

import { parts } from './parts';

/** The items that the question singles out, by more than the verbs that fit any job. */
function singledOut<Item>(
  question: Question,
  items: Item[],
  wordsOf: (item: Item) => string,
): Item[] {
  const asked = askedIn(question).replace(
    /\b(servic|maint|replac|chang|swap|repair|install)\w*/g,
    '',
  );
  return closest(asked, items, wordsOf);
}

/** With none singled out, all of them, unless the question is about one part. */
function narrow<Item>(
  question: Question,
  items: Item[],
  wordsOf: (item: Item) => string,
): Item[] {
  const found = singledOut(question, items, wordsOf);
  return found.length || question.partName ? found : items;
}

const subjectOf = ({ partName }: Question): string =>
  partName ? `the ${partName}` : 'that';

/** The records of the question's assets, each with its asset. */
async function recordsOf<Type extends 'lifecycleTask' | 'serviceEntry'>(
  { assets, home }: Question,
  type: Type,
): Promise<{ asset: Asset; record: RecordOf<Type> }[]> {
  const ofAsset = groupBy(await home.list(type), record => record.assetId);
  return assets.flatMap(asset =>
    ofAsset(asset.id).map(record => ({ asset, record })),
  );
}

function yearIn({ text, home }: Question): string | undefined {
  const thisYear = Number(home.today.slice(0, 4));
  if (/this year/.test(text)) return String(thisYear);
  if (/last year/.test(text)) return String(thisYear - 1);
  return /(?<![$\d])(19|20)\d\d\b/.exec(text)?.[0];
}

interface Job {
  asset: Asset;
  record: ServiceEntry;
}

/** The logged jobs of the question's assets and year, latest first. */
async function jobsOf(question: Question): Promise<Job[]> {
  const year = yearIn(question) ?? '';
  return (await recordsOf(question, 'serviceEntry'))
    .filter(({ record }) => record.date.startsWith(year))
    .sort((a, b) => b.record.date.localeCompare(a.record.date));
}

const descriptionOf = ({ record }: Job): string => record.description;

function describeJob(job: Job, more = ''): Finding {
  return about(
    job.asset,
    `${formatDate(job.record.date)}, ${descriptionOf(job).slice(0, 200)}${more}`,
  );
}

export const due: Topic = async question => {
  const { home } = question;
  const all = (await recordsOf(question, 'lifecycleTask')).map(
    ({ asset, record: task }) => ({ asset, task, date: dueAt(task, asset) }),
  );
  const found = narrow(question, all, ({ task }) => task.title);
  if (!found.length)
    return [
      {
        text: `No maintenance task is recorded for ${subjectOf(question)}. Add one on the asset's Lifecycle tab.`,
      },
    ];
  const describe = ({ asset, task, date }: (typeof found)[number]): Finding => {
    const late = daysBetween(date, home.today);
    const when =
      late > 0 ? `${countOf(late, 'day')} overdue` : `due ${formatDate(date)}`;
    return about(
      asset,
      `${task.title} is ${when} (every ${countOf(task.intervalDays, 'day')}).`,
    );
  };
  found.sort((a, b) => a.date.localeCompare(b.date));
  if (!/overdue|past due/.test(question.text)) return found.map(describe);
  const overdue = found.filter(({ date }) => date < home.today);
  if (overdue.length) return overdue.map(describe);
  return [
    { text: 'Nothing is overdue. Next:' },
    ...found.slice(0, 1).map(describe),
  ];
};

export const history: Topic = async question => {
  const found = narrow(question, await jobsOf(question), descriptionOf);
  return found.length
    ? found.map(job => describeJob(job))
    : [{ text: `No service is logged for ${subjectOf(question)}.` }];
};

export const totalSpending: Topic = async question => {
  const { assets, namesAssets, home } = question;
  const year = yearIn(question);
  const entries = await home.list('serviceEntry');
  const receipts = await home.list('receipt');
  const centsOf = ({ totalCents, byYear }: Spending): number =>
    year ? (byYear.find(one => one.year === year)?.cents ?? 0) : totalCents;
  const words = (cents: number): string =>
    `${formatCents(cents)} in service and receipts ${year ? `in ${year}` : 'to date'}.`;
  const entriesOf = groupBy(entries, entry => entry.assetId);
  const receiptsOf = groupBy(receipts, receipt => receipt.assetId);
  const each = assets
    .map(asset => ({
      asset,
      cents: centsOf(spendingOf(entriesOf(asset.id), receiptsOf(asset.id))),
    }))
    .filter(({ cents }) => namesAssets || cents)
    .sort((a, b) => b.cents - a.cents)
    .map(({ asset, cents }) => about(asset, words(cents)));
  if (namesAssets) return each;
  const total = words(centsOf(spendingOf(entries, receipts)));
  return [{ text: `This property: ${total}` }, ...each];
};

/** What the jobs that the question names cost, else the total. */
export const spending: Topic = async question => {
  const all = await jobsOf(question);
  const named = singledOut(question, all, descriptionOf);
  // A unit's total would be a wrong answer to a question about one of its parts.
  if (!named.length && question.partName)
    return [
      { text: `I don't know what ${subjectOf(question)} costs.` },
      ...(await parts(question)),
    ];
  const isLatest = /\b(last|latest|recent)\b(?! year)/.test(question.text);
  const jobs = isLatest ? (named.length ? named : all).slice(0, 1) : named;
  if (!jobs.length) return totalSpending(question);
  const receipts = await question.home.list('receipt');
  return jobs.map(job => {
    const cents = costOf(job.record, receipts);
    return describeJob(
      job,
      `, ${cents === null ? 'no cost recorded' : formatCents(cents)}.`,
    );
  });
};
