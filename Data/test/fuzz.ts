// The same inputs on every run. For a longer search: FUZZ_SCALE=100 FUZZ_SEED=7 npm run test:node -- fuzz
import { runInNewContext } from 'node:vm';

import fc from 'fast-check';

const SCALE = Number(process.env.FUZZ_SCALE ?? 1);
const SEED = Number(process.env.FUZZ_SEED ?? 1);

/** Options for `fc.assert`. */
export const runs = (count: number) => ({
  numRuns: Math.ceil(count * SCALE),
  seed: SEED,
});

/** A test's time limit. */
export const FUZZ_TIMEOUT = 120_000 * Math.max(1, SCALE);

const MARKS = [
  ...' .,-/:#($%*"\'\n\t019AXax',
  '  ',
  '\0',
  'é',
  'ß',
  '\u0301',
  '\ud83d',
  '😀',
];

/** Random text gets nowhere in a parser, so most of this is the parser's own vocabulary. */
export function textOf(words: string[], maxWords = 8): fc.Arbitrary<string> {
  const piece = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 8 },
    { arbitrary: fc.constantFrom(...MARKS), weight: 2 },
    { arbitrary: fc.nat(99_999).map(String), weight: 2 },
    { arbitrary: fc.string({ unit: 'binary', maxLength: 4 }), weight: 1 },
  );
  return fc
    .array(fc.tuple(piece, fc.constantFrom(' ', ' ', '')), {
      maxLength: maxWords,
      size: 'max',
    })
    .map(pieces => pieces.flat().join(''));
}

/** A head, something short over and over, and a tail: what makes a pattern or a loop go quadratic. */
export function repetitionOf(
  words: string[],
  length: number,
): fc.Arbitrary<Repetition> {
  const piece = fc.oneof(fc.constantFrom(...words), fc.constantFrom(...MARKS));
  const end = fc.oneof(
    fc.constant(''),
    piece,
    piece.map(text => ` ${text} `),
  );
  return fc.noShrink(
    fc
      .tuple(end, fc.array(piece, { minLength: 1, maxLength: 2 }), end)
      .map(([head, unit, tail]) => ({
        head,
        unit: unit.join(''),
        tail,
        length,
      })),
  );
}

export interface Repetition {
  head: string;
  unit: string;
  tail: string;
  length: number;
}

export const spellOut = ({ head, unit, tail, length }: Repetition): string =>
  head + unit.repeat(Math.ceil(length / unit.length)) + tail;

const MAX_CPU_MS = 2000;
const GIVE_UP_MS = 60_000;

/** Fails on slow work, and stops work that hangs. It counts CPU time, which a busy machine does not stretch. */
export function promptly<Result>(work: () => Result): Result {
  const start = process.cpuUsage();
  const result = runInNewContext('work()', { work }, { timeout: GIVE_UP_MS });
  const spent = process.cpuUsage(start).user / 1000;
  if (spent > MAX_CPU_MS) throw new Error(`This took ${Math.round(spent)} ms.`);
  return result;
}

/** A copy of a file with bytes changed, dropped, repeated or cut off. Headers are hit most. */
export function damaged(file: Uint8Array): fc.Arbitrary<Buffer> {
  const place = fc.oneof(
    fc.nat(Math.min(file.length, 256)),
    fc.nat(file.length),
  );
  const edit = fc.tuple(
    place,
    fc.constantFrom(
      'change',
      'change',
      'change',
      'insert',
      'drop',
      'repeat',
      'cut',
    ),
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
  );
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map(edits =>
    edits.reduce((bytes, [at, kind, noise]) => {
      const span = noise[0]! + 1;
      const rest = {
        change: [noise, bytes.subarray(at + noise.length)],
        insert: [noise, bytes.subarray(at)],
        drop: [bytes.subarray(at + span)],
        repeat: [bytes.subarray(at, at + span), bytes.subarray(at)],
        cut: [],
      }[kind];
      return Buffer.concat([bytes.subarray(0, at), ...rest]);
    }, Buffer.from(file)),
  );
}
