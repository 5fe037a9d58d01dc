// Picks the tasks, log entries and parts that a question's own words single out.
import { memoize } from 'es-toolkit';

import {
  FILLERS,
  isPlaceholder,
  listOf,
  phrasesIn,
  stemOf,
  stemsOf,
} from '../language/words';
import type { Question } from '../reply';

/** They fit any job, so they single none out. */
const GENERAL = new Set(
  [
    ...FILLERS,
    ...listOf(`i it is was do did have has how what when who which where why to for on in at with from by as if not no out up off over after before
      replace replacement service servicing maintenance repair install put get new last next time work job due need should can could will would
      often much many long ago since ever cost pay spend charge bill total anything someone appliance house done each go come make take old they them me`),
  ].map(stemOf),
);

/** Kinds of work, each with the other words that a task or an entry may use for it. */
const WORK = new Map(
  phrasesIn(`flush drain descale | drain flush | descale flush scale | clean vacuum wash clear | vacuum clean | wash clean | test | inspect inspection check
    tune checked season inspection | lubricate oil | lube lubricate oil | grease lubricate oil | oil lubricate | salt | vent duct | duct vent | coil | recharge refrigerant
    freon refrigerant | winterize drain | reset | relight | program | refill salt`).map(
    row => {
      const stems = listOf(row).map(stemOf);
      return [stems[0] as string, stems] as const;
    },
  ),
);

export function tellingWords({ text }: Question): string[] {
  return listOf(text).filter(
    word => !isPlaceholder(word) && !GENERAL.has(stemOf(word)),
  );
}

export const namesWork = (question: Question): boolean =>
  tellingWords(question).some(word => WORK.has(stemOf(word)));

export function bestOf<Item>(
  items: Item[],
  scoreOf: (item: Item) => number,
): Item[] {
  const scores = items.map(scoreOf);
  const best = scores.reduce((a, b) => Math.max(a, b), 0);
  return items.filter((_, at) => best > 0 && scores[at] === best);
}

/** How well a text names the part: 0 where it lacks the last word of the part's name. */
export function partScore(
  part: NonNullable<Question['part']>,
  stems: Set<string>,
): number {
  const wanted = part.words.map(stemOf);
  const shared = wanted.filter(stem => stems.has(stem)).length;
  const isNamed =
    stems.has(wanted.at(-1) ?? '') || (wanted.at(-1) === 'rod' && shared > 0);
  // A flame sensor is not a temperature sensor, but an air filter may be logged as "filter".
  return isNamed &&
    (shared === wanted.length || /filter|rod/.test(wanted.join()))
    ? shared
    : 0;
}

/** The items that best match the question's part and other telling words. None where nothing does. */
export function singledOut<Item>(
  question: Question,
  items: Item[],
  textOf: (item: Item) => string,
): Item[] {
  const asked = tellingWords(question).map(stemOf);
  const { part } = question;
  if (!part && !asked.length) return [];
  const scoreOf = memoize((text: string) => {
    const stems = stemsOf(text);
    const ofPart = part ? partScore(part, stems) : 0;
    if (part && !ofPart) return 0;
    return asked.reduce((score, stem) => {
      if (stems.has(stem)) return score + 2;
      return (
        score + Number(WORK.get(stem)?.some(other => stems.has(other)) ?? false)
      );
    }, ofPart * 2);
  });
  return bestOf(items, item => scoreOf(textOf(item)));
}

/** As `singledOut`, but all of them where the question names no part and no kind of work. */
export function narrowed<Item>(
  question: Question,
  items: Item[],
  textOf: (item: Item) => string,
): Item[] {
  const found = singledOut(question, items, textOf);
  return found.length || question.part || namesWork(question) ? found : items;
}
