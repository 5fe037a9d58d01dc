import { turn } from '../image/patch';
import type { TextLine } from '../ocr/read-text';

import { bestOf, patchOf, type Span, wholeOf } from './plate-line';

// Distances are in line thicknesses.

/** The cosine of the widest angle between a label and its value. */
const PARALLEL = 0.85;
/** Later on the label's own line: after a colon, which may end a misread label in a second language, or after other words. */
const SAME_LINE = { afterColon: 0.85, afterWords: 0.5 };
const BESIDE = {
  fit: 0.97,
  maxOverlap: 1.2,
  maxDrop: 0.9,
  freeDrop: 0.2,
  perDrop: 0.6,
  perGap: 0.012,
};
const UNDER = {
  fit: 0.88,
  maxDrop: 5,
  freeDrop: 1.3,
  perDrop: 0.13,
  maxMisalignment: 4,
  perMisalignment: 0.04,
  /** The two need not overlap, if they are this close. */
  maxGap: 1,
  apart: 0.2,
};
/** Factors for what speaks against a place. */
const DOUBT = {
  midLine: 0.4,
  labelHasValue: 0.35,
};
/** The next line of a block of text is no further than this. */
const NEXT_LINE = { level: 0.4, gap: 1, drop: 1.4 };

/** Where `span` lies as seen from `label`: the gaps between their edges, and the drop. */
function offset(label: Span, span: Span) {
  const [from, to] = [patchOf(label), patchOf(span)];
  const [own, other] = [label.line.patch, span.line.patch];
  // Perspective and curved tanks bend rows, so the two lines' own directions count, the longer one's more.
  const bend = Math.sin(other.angle - own.angle);
  const angle = own.angle + (bend * other.length) / (own.length + other.length);
  const unit = (from.thickness + to.thickness) / 2;
  const { x, y } = turn({ x: to.x - from.x, y: to.y - from.y }, -angle);
  const [halfFrom, halfTo] = [from.length / 2, to.length / 2];
  return {
    parallel: Math.cos(other.angle - own.angle) > PARALLEL,
    drop: y / unit,
    after: (x - halfTo - halfFrom) / unit,
    overlap:
      (Math.min(halfFrom, x + halfTo) - Math.max(-halfFrom, x - halfTo)) / unit,
    misalignment: Math.min(Math.abs(x), Math.abs(x - halfTo + halfFrom)) / unit,
  };
}

type Offset = ReturnType<typeof offset>;

const isBlank = (text: string) => !/[A-Z\d]{2}/.test(text);
const hasFigure = (text: string) => /\d{2}/.test(text);
const unless = (isDoubtful: boolean, factor: number) =>
  isDoubtful ? factor : 1;

function onSameLine(label: Span, span: Span): number {
  if (span.start < label.end) return 0;
  const between = label.line.text.slice(label.end, span.start);
  if (isBlank(between)) return 1;
  if (hasFigure(between)) return 0;
  return /:\W*$/.test(between) ? SAME_LINE.afterColon : SAME_LINE.afterWords;
}

function beside(span: Span, { after, drop }: Offset): number {
  // The detector can cut a label in two, and leave its "No." with the value.
  const before = span.line.text
    .slice(0, span.start)
    .replace(/^N(?:O|UMBER)/, '');
  const fit =
    BESIDE.fit -
    BESIDE.perGap * Math.max(0, after) -
    BESIDE.perDrop * Math.max(0, Math.abs(drop) - BESIDE.freeDrop);
  return fit * unless(!isBlank(before), DOUBT.midLine);
}

function under({ drop, overlap, misalignment }: Offset): number {
  if (overlap < -UNDER.maxGap || drop <= 0 || drop > UNDER.maxDrop) return 0;
  return (
    UNDER.fit -
    UNDER.perDrop * Math.max(0, drop - UNDER.freeDrop) -
    UNDER.perMisalignment * Math.min(UNDER.maxMisalignment, misalignment) -
    (overlap < 0 ? UNDER.apart : 0)
  );
}

/** How well a span's place fits being the label's value: after it, right of it, or under it. From 0 to 1. */
export function placement(label: Span, span: Span): number {
  if (span.line === label.line) return onSameLine(label, span);
  const place = offset(label, span);
  if (!place.parallel) return 0;
  const rest = label.line.text.slice(label.end);
  const isBeside =
    place.after > -BESIDE.maxOverlap && Math.abs(place.drop) < BESIDE.maxDrop;
  const fit = isBeside ? beside(span, place) : under(place);
  const hasValue = isBeside ? hasFigure(rest) : /^\W*\S*\d\S*\d/.test(rest);
  return Math.max(0, fit) * unless(hasValue, DOUBT.labelHasValue);
}

/** The line with which a text goes on: straight after this one, or else straight under it. */
export function lineAfter(
  line: TextLine,
  lines: TextLine[],
): TextLine | undefined {
  const following = lines.flatMap(other => {
    const { parallel, drop, after, overlap } = offset(
      wholeOf(line),
      wholeOf(other),
    );
    if (other === line || !parallel) return [];
    const follows =
      Math.abs(drop) < NEXT_LINE.level
        ? Math.abs(after) < NEXT_LINE.gap
        : drop > 0 && drop < NEXT_LINE.drop && overlap > 0;
    return follows ? { other, drop } : [];
  });
  return bestOf(following, ({ drop }) => -drop)?.other;
}

export const isInColumn = (a: Span, b: Span): boolean =>
  offset(a, b).overlap > 0;
