import { stemmer } from 'stemmer';

/** In an example or a masked message, capitals stand for a name, such as UNIT. */
export const isPlaceholder = (word: string): boolean => /^[A-Z]+$/.test(word);

export const listOf = (text: string): string[] => text.trim().split(/\s+/);

/** Phrases, separated by bars or line ends. */
export const phrasesIn = (text: string): string[] =>
  text.trim().split(/\s*[|\n]\s*/);

const SPELLED_OUT: Record<string, string> = {
  ...Object.fromEntries(
    [
      'do',
      'does',
      'did',
      'is',
      'are',
      'was',
      'were',
      'has',
      'have',
      'should',
      'would',
      'could',
    ].map(verb => [`${verb}nt`, `${verb} not`]),
  ),
  ...Object.fromEntries(
    ['what', 'when', 'where', 'who', 'how', 'that', 'there'].map(word => [
      `${word}s`,
      `${word} is`,
    ]),
  ),
  wont: 'will not',
  cant: 'can not',
  cannot: 'can not',
  aint: 'is not',
  im: 'i am',
  ive: 'i have',
  weve: 'we have',
  whatd: 'what did',
  whend: 'when did',
  wat: 'what',
  wht: 'what',
  wut: 'what',
  wats: 'what is',
  wen: 'when',
  whn: 'when',
  wher: 'where',
  hw: 'how',
  teh: 'the',
  u: 'you',
  ur: 'your',
  shud: 'should',
  gonna: 'going to',
  wanna: 'want to',
  gotta: 'have to',
  yr: 'year',
  yrs: 'years',
  wk: 'week',
  num: 'number',
  nbr: 'number',
  sn: 'serial',
  maint: 'maintenance',
  appt: 'appointment',
  labour: 'labor',
  odour: 'odor',
  ignitor: 'igniter',
  tuneup: 'tune up',
  checkup: 'tune up',
};

/** Lower case, without punctuation, and with contractions spelled out. */
export function wordsOf(text: string): string[] {
  const plain = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/\p{M}|['’]|(?<=\d),(?=\d{3})|(?<=\b[as])\/(?=[cn]\b)/gu, '')
    .replaceAll('#', ' number ');
  return (plain.match(/\$\d+(?:\.\d+)?|[\p{L}\p{N}]+/gu) ?? []).flatMap(word =>
    Object.hasOwn(SPELLED_OUT, word)
      ? listOf(SPELLED_OUT[word] as string)
      : word,
  );
}

/** Words that mean the same to every question, with the one that stands for them first. */
const ALIKE = new Map(
  phrasesIn(`i we us me | is are am be been | was were | do does | have has had
    replace change swap | repair fix mend | buy purchase bought | spend spent | pay paid | break broke broken
    come came | go went gone | make made | get got gotten | take took | say said | run ran | freeze froze frozen
    anything everything something stuff things thing | appliance equipment machine device system unit item
    someone somebody anyone anybody | till until | big large | noise sound noisy | smell odor stink smelly stinky
    flash blink | error fault | warranty guarantee | maintenance upkeep maintain | email mail | phone telephone
    house home property | job task chore | often frequently regularly | oldest eldest | newest youngest
    quote estimate bid | receipt invoice | constantly nonstop continuously`).flatMap(
    group => {
      const stems = listOf(group).map(stemmer);
      return stems.map(stem => [stem, stems[0] as string] as const);
    },
  ),
);

/** They leave any question what it was. */
export const FILLERS = new Set(
  listOf(`the a an my our your this that these those its s please pls plz hey hi hello ok okay um hmm ugh oh yo so just really very
    actually exactly roughly approximately about even also kinda quick quickly question curious wondering wonder honestly
    strange weird odd funny unusual again currently pretty super totally darn damn stupid dang lol btw thanks thank thx and or but some there of like ll d re`),
);

export function stemOf(word: string): string {
  if (isPlaceholder(word)) return word;
  const stem = stemmer(word);
  return ALIKE.get(stem) ?? stem;
}

export const stemsOf = (text: string): Set<string> =>
  new Set(wordsOf(text).map(stemOf));

/** The stems of words that shape a question and name no subject. */
export const GRAMMAR = new Set(
  listOf(`i it they them he she mine is was do did have get can could should would will not no how what who which why
    to for on in at with from by as if than up out off all any now still yet need want know tell think say give`).map(
    stemOf,
  ),
);
