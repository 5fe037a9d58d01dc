import { plainCode } from '../words';

const wordsOf = (list: string): Set<string> =>
  new Set(list.split(',').map(plainCode));

const FILLERS = wordsOf('n/a, none, null, unknown, unk, tbd');
const EXCUSES = wordsOf(
  "can't read, cannot read, unreadable, illegible, not legible, not readable, faded, worn, worn off, missing, no tag, no label, no plate, no sticker, tag missing, label missing, not available, not applicable, not known, not found, not sure, don't know, no idea, no model, no brand",
);

/** What people put in a cell only so as not to leave it empty: "n/a", "?", "--". */
export function isFiller(text: string): boolean {
  const code = plainCode(text);
  return !code || FILLERS.has(code);
}

/** Whether a brand or model says only that it is not known. */
export function isUnknown(text: string): boolean {
  return isFiller(text) || EXCUSES.has(plainCode(text));
}

// A word in small letters among others, or a gap in what could be read.
const PROSE = /(?:^|\s)\p{L}\p{Ll}{2,}\s|\s\p{L}\p{Ll}{2,}(?:\s|$)|\?/u;

/** False for a remark, such as "no tag" or "same as unit 2", which many units may share. */
export function isSerialNumber(text: string): boolean {
  return /[1-9]/.test(text) && !PROSE.test(text);
}
