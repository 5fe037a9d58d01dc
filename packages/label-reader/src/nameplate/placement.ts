import { turn } from '../image/patch';
import type { TextLine } from '../ocr/read-text';

import { patchOf, type Span } from './plate-line';

/** Where `span` lies as seen from `label`, in line thicknesses: the gaps between their edges, and the drop. */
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
    parallel: Math.cos(other.angle - own.angle) > 0.85,
    drop: y / unit,
    after: (x - halfTo - halfFrom) / unit,
    overlap:
      (Math.min(halfFrom, x + halfTo) - Math.max(-halfFrom, x - halfTo)) / unit,
    misalignment: Math.min(Math.abs(x), Math.abs(x - halfTo + halfFrom)) / unit,
  };
}

const isBlank = (text: string) => !/[A-Z\d]{2}/.test(text);

/** How well a span's place fits being the label's value: after it, right of it, or under it. From 0 to 1. */
export function placement(label: Span, span: Span, lines: TextLine[]): number {
  const { line } = label;
  if (span.line === line) {
    if (span.start < label.end) return 0;
    const between = line.text.slice(label.end, span.start);
    if (isBlank(between)) return 1;
    // A second language's label may be misread beyond recognition.
    return /\d{2}/.test(between) ? 0 : /:\W*$/.test(between) ? 0.85 : 0.5;
  }
  const { parallel, drop, after, overlap, misalignment } = offset(label, span);
  if (!parallel) return 0;
  const rest = line.text.slice(label.end);
  // The detector can cut a label in two, and leave its "No." with the value.
  const opensLine = isBlank(
    span.line.text.slice(0, span.start).replace(/^N(?:O|UMBER)/, ''),
  );
  if (after > -1.2 && Math.abs(drop) < 0.9) {
    const isBlocked = lines.some(other => {
      if (other === line || other === span.line || !/\d/.test(other.text))
        return false;
      const place = offset(label, {
        line: other,
        start: 0,
        end: other.text.length,
      });
      return (
        Math.abs(place.drop) < 0.4 &&
        place.after > -1 &&
        place.after < after - 1
      );
    });
    const fit =
      0.97 -
      0.012 * Math.max(0, after) -
      0.6 * Math.max(0, Math.abs(drop) - 0.2);
    return (
      Math.max(0, fit) *
      (isBlocked ? 0.3 : 1) *
      (opensLine ? 1 : 0.4) *
      (/\d{2}/.test(rest) ? 0.3 : 1)
    );
  }
  if (overlap < -1 || drop < -2 || drop > 5) return 0;
  const fit =
    drop > 0 ? 0.88 - 0.13 * Math.max(0, drop - 1.3) : 0.45 + 0.1 * drop;
  const hasOwnValue = /^\W*\S*\d\S*\d/.test(rest);
  const followsWords = /[A-Z]{3}\W*$/.test(
    span.line.text.slice(0, span.start).replace(/\S*\d\S*/g, '0'),
  );
  return (
    Math.max(
      0,
      fit - 0.04 * Math.min(4, misalignment) - (overlap < 0 ? 0.2 : 0),
    ) *
    (hasOwnValue ? 0.4 : 1) *
    (followsWords ? 0.5 : 1)
  );
}
