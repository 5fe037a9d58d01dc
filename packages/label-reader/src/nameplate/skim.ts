import type { Patch } from '../image/patch';
import type { Raster } from '../image/raster';
import { stretchContrast } from '../image/retouch';
import { readLine, type TextLine } from '../ocr/read-text';

/** Reads one line of a plate, and says what that cost. */
export type LineReader = (
  image: Raster,
  patch: Patch,
  angle: number,
) => Promise<{ line: TextLine; cost: number }>;

const SKIMMING = { height: 32, retouch: stretchContrast };
/** The recogniser's steps along one line thickness, at that height. */
const STEPS = 4;
const WIDENING = 1.35;
const SMUDGED = 0.86;
/** A longer line is prose, and is not worth a second reading. */
const LONGEST_WIDENED = 18;
/** A photo can be smudged for other reasons, so no more than this goes on wider readings that gain nothing. */
const MAX_WASTE = 8;

const STUDY_STRETCH = 0.9;
/** Even a mark costs this much to read. */
const LEAST_COST = 1.5;
/** Characters this few steps apart touch, and a line with this share of them is crowded. */
const TOUCHING = { steps: 1.5, share: 0.25 };
/** A figure with fewer characters than this to each thickness has lost some. */
const FEWEST_CHARS = 1.5;

/** Reading costs a line's length over its thickness. */
export const costOf = ({ length, thickness }: Patch): number =>
  Math.max(LEAST_COST, length / thickness);

/** Narrow type has about as many characters as a skim has steps, and loses some: "88,000" reads "88,". */
function isCrowded({ text, chars, patch, confidence }: TextLine): boolean {
  const step = 1 / (STEPS * costOf(patch));
  const touching = chars.filter(
    ({ at }, i) => i > 0 && at - chars[i - 1]!.at < TOUCHING.steps * step,
  );
  const isCutShort =
    /^\d\d/.test(text) && text.length < FEWEST_CHARS * costOf(patch);
  return (
    confidence < SMUDGED &&
    (isCutShort || touching.length > (chars.length - 1) * TOUCHING.share)
  );
}

export const study: LineReader = async (image, patch, angle) => ({
  line: await readLine(image, patch, angle, {
    stretch: STUDY_STRETCH,
    retouch: stretchContrast,
  }),
  cost: costOf(patch),
});

/** A quick reader for one photo's lines. */
export function skimmer(): LineReader {
  let wasted = 0;
  return async (image, patch, angle) => {
    const cost = costOf(patch);
    const line = await readLine(image, patch, angle, SKIMMING);
    if (wasted >= MAX_WASTE || cost > LONGEST_WIDENED || !isCrowded(line))
      return { line, cost };
    const wider = await readLine(image, patch, angle, {
      ...SKIMMING,
      stretch: WIDENING,
    });
    const isBetter =
      wider.text.length > line.text.length &&
      wider.confidence > line.confidence;
    if (!isBetter) wasted += cost;
    return { line: isBetter ? wider : line, cost: cost * (1 + WIDENING) };
  };
}
