import { daysBetween, formatDate } from '@home-equipment/data/dates';
import { formatCents } from '@home-equipment/data/money';
import { spendingOf } from '@home-equipment/data/rules/costs';
import { dueAt } from '@home-equipment/data/rules/due';
import { countOf } from '@home-equipment/data/words';

import { about, type Question, type Topic } from '../reply';
import { withoutNames } from '../subject';
import { closest } from '../words';

/** Keeps the items that the question singles out. With none, all of them, unless it is about one part. */
function narrow<Item>(
  { text, assets, namesAssets, isAboutPart }: Question,
  items: Item[],
  wordsOf: (item: Item) => string,
): Item[] {
  const asked = withoutNames(text, namesAssets ? assets : []).replace(
    /\b(servic|maint|replac|chang|repair|install)\w*/g,
    '',
  );
  const found = closest(asked, items, wordsOf);
  return found.length || isAboutPart ? found : items;
}

export const due: Topic = async question => {
  const { assets, home } = question;
  const tasks = await home.list('lifecycleTask');
  const all = assets.flatMap(asset =>
    tasks
      .filter(task => task.assetId === asset.id)
      .map(task => ({ asset, task, date: dueAt(task, asset) })),
  );
  const found = narrow(question, all, ({ task }) => task.title);
  if (!found.length)
    return [
      {
        text: "No maintenance task is recorded for that. Add one on the asset's Lifecycle tab.",
      },
    ];
  return found
    .sort((a, b) => a.date.localeCompare(b.date))
    .map(({ asset, task, date }) => {
      const late = daysBetween(date, home.today);
      const when =
        late > 0
          ? `${countOf(late, 'day')} overdue`
          : `due ${formatDate(date)}`;
      return about(
        asset,
        `${task.title} is ${when} (every ${countOf(task.intervalDays, 'day')}).`,
      );
    });
};

export const history: Topic = async question => {
  const { assets, home } = question;
  const entries = await home.list('serviceEntry');
  const all = assets.flatMap(asset =>
    entries
      .filter(entry => entry.assetId === asset.id)
      .map(entry => ({ asset, entry })),
  );
  const found = narrow(question, all, ({ entry }) => entry.description);
  if (!found.length) return [{ text: 'No service is logged for that.' }];
  return found
    .sort((a, b) => b.entry.date.localeCompare(a.entry.date))
    .map(({ asset, entry }) =>
      about(
        asset,
        `${formatDate(entry.date)}, ${entry.description.slice(0, 200)}`,
      ),
    );
};

function yearIn({ text, home }: Question): string | undefined {
  const thisYear = Number(home.today.slice(0, 4));
  if (/this year/.test(text)) return String(thisYear);
  if (/last year/.test(text)) return String(thisYear - 1);
  return /(?<![$\d])(19|20)\d\d\b/.exec(text)?.[0];
}

export const spending: Topic = async question => {
  const { assets, namesAssets, home } = question;
  const year = yearIn(question);
  const entries = await home.list('serviceEntry');
  const receipts = await home.list('receipt');
  const spentOn = (assetId?: string): number => {
    const belongs = (record: { assetId: string | null }): boolean =>
      !assetId || record.assetId === assetId;
    const { totalCents, byYear } = spendingOf(
      entries.filter(belongs),
      receipts.filter(belongs),
    );
    return year
      ? (byYear.find(one => one.year === year)?.cents ?? 0)
      : totalCents;
  };
  const words = (cents: number): string =>
    `${formatCents(cents)} in service and receipts ${year ? `in ${year}` : 'to date'}.`;
  const each = assets
    .map(asset => ({ asset, cents: spentOn(asset.id) }))
    .filter(({ cents }) => namesAssets || cents)
    .sort((a, b) => b.cents - a.cents)
    .map(({ asset, cents }) => about(asset, words(cents)));
  return namesAssets
    ? each
    : [{ text: `This property: ${words(spentOn())}` }, ...each];
};
