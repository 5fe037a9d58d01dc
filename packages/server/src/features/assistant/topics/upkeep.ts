import { partition, uniqBy } from 'es-toolkit';

import {
  addDays,
  type CalendarDate,
  formatDate,
} from '@home-equipment/data/dates';
import {
  formatSchedule,
  formatTimeLeft,
  isOverdue,
  type TaskStanding,
} from '@home-equipment/data/rules/due';
import { countOf } from '@home-equipment/data/words';
import { maintenanceTasks } from '@home-equipment/equipment-catalog';

import { typeOf } from '../language/names';
import { isWithin } from '../language/period';
import {
  about,
  type Finding,
  listed,
  type Question,
  type Topic,
} from '../reply';

import { quotePages } from './manuals';
import { narrowed, singledOut } from './matching';
import { partsInSlots } from './parts';

const COMING_UP_DAYS = 60;

export function describeTask(
  { asset, task, due, lastDone, state }: TaskStanding,
  today: CalendarDate,
): Finding {
  const schedule = formatSchedule(task);
  if (state === 'noRecord')
    return about(
      asset,
      `${task.title} has no record of being done. ${schedule}.`,
    );
  const when =
    due < today
      ? `${formatTimeLeft(due, today)} (due ${formatDate(due)})`
      : `due ${formatDate(due)}`;
  return about(
    asset,
    `${task.title} is ${when}. ${schedule}${lastDone ? `, last done ${formatDate(lastDone)}` : ''}.`,
  );
}

/** The catalogue's upkeep for the question's units, whether or not they have it as a task. */
function upkeepFor({ assets }: Question): (ReturnType<
  typeof maintenanceTasks
>[number] & {
  asset: Question['assets'][number];
})[] {
  return uniqBy(assets, asset => asset.typeKey ?? asset.id)
    .slice(0, 40)
    .flatMap(asset =>
      maintenanceTasks({ ...asset, type: typeOf(asset) }).map(upkeep => ({
        ...upkeep,
        asset,
      })),
    );
}

const unrecordedNote = ({ length }: TaskStanding[]): Finding[] =>
  length
    ? [
        {
          text: `${countOf(length, 'other task has', 'other tasks have')} no record of being done. Reminders lists them.`,
        },
      ]
    : [];

export const overdue: Topic = async question => {
  const { home, assets, namesAssets, part } = question;
  const describe = (one: TaskStanding): Finding =>
    describeTask(one, home.today);
  const tasks = narrowed(
    question,
    await home.standings(assets),
    ({ task }) => task.title,
  );
  if (!tasks.length) return due(question);
  const late = tasks.filter(one => isOverdue(one, home.today));
  const [tracked, unrecorded] = partition(
    tasks,
    ({ state }) => state === 'tracked',
  );
  return [
    ...(late.length
      ? listed(late, describe)
      : [
          { text: 'Nothing is overdue.' },
          ...tracked.slice(0, 1).map(describe),
        ]),
    ...(namesAssets || part
      ? listed(unrecorded, describe)
      : unrecordedNote(unrecorded)),
  ];
};

export const due: Topic = async question => {
  const { home, assets, namesAssets, part, periods } = question;
  const { today } = home;
  const describe = (one: TaskStanding): Finding => describeTask(one, today);
  const all = await home.standings(assets);
  const tasks = narrowed(question, all, ({ task }) => task.title);
  if (!tasks.length) {
    const advice = singledOut(
      question,
      upkeepFor(question),
      ({ title }) => title,
    );
    return [
      {
        text: `No task is recorded for ${part ? `the ${part.said}` : 'that'}. Add one on the asset's Lifecycle tab.`,
      },
      ...listed(advice, ({ asset, title, intervalDays, months = [], source }) =>
        about(
          asset,
          `${title}: ${formatSchedule({ intervalDays, months, onceOn: null }).replace('E', 'e')}, says ${source.title}.`,
        ),
      ),
    ];
  }
  const [tracked, unrecorded] = partition(
    tasks,
    ({ state }) => state === 'tracked',
  );
  const isNarrow = namesAssets || tasks.length < all.length;
  if (isNarrow && !periods)
    return listed([...tracked, ...unrecorded], describe);

  const period = periods?.ahead ?? {
    from: today,
    to: addDays(today, COMING_UP_DAYS),
  };
  const [late, ahead] = partition(tracked, ({ due: date }) => date < today);
  const within = ahead.filter(one => isWithin(one.due, period));
  const span =
    period.from > today
      ? `from ${formatDate(period.from)} to ${formatDate(period.to)}`
      : `by ${formatDate(period.to)}`;
  return [
    { text: within.length ? `Due ${span}:` : `Nothing falls due ${span}.` },
    ...listed(within, describe),
    ...(late.length
      ? [{ text: 'Already overdue:' }, ...listed(late, describe, 8)]
      : []),
    ...(!within.length && ahead[0]
      ? [{ text: 'The next to fall due:' }, describe(ahead[0])]
      : []),
    ...unrecordedNote(unrecorded),
  ];
};

export const howTo: Topic = async question => {
  const all = upkeepFor(question);
  const isGeneral =
    /maintain|take care|look after|service/.test(question.text) &&
    question.namesAssets &&
    !question.part;
  const found = (
    isGeneral ? all : singledOut(question, all, ({ title }) => title)
  ).slice(0, 3);
  const steps = await Promise.all(
    found.map(
      async ({ asset, title, howTo: text, source, slot, replacesPart }) => [
        about(asset, `${title}. ${text} Source: ${source.title}.`),
        ...(
          await partsInSlots(
            question,
            asset,
            slot && replacesPart ? [slot] : [],
          )
        ).filter(({ part }) => part),
      ],
    ),
  );
  return steps.length ? [...steps.flat(), ...(await quotePages(question))] : [];
};
