import { plainCode } from '@home-equipment/data/words';

import { SERIAL_FORMAT_FACTS } from './facts/serials/formats';
import { factsForLine, type SerialQuery } from './serial-lines';

export interface SettledSerial {
  /** The serial with its look-alikes settled, and its spaces and hyphens kept. */
  serial: string;
  /** unknown: no format is known for the brand. misfit: the serial follows none, and is unchanged. */
  format: 'fits' | 'corrected' | 'misfit' | 'unknown';
}

const AS_DIGIT: Record<string, string> = { O: '0', I: '1', S: '5', B: '8' };
const AS_LETTER: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B' };
const MAX_CORRECTIONS = 3;

function fitToMask(
  key: string,
  mask: string,
): { key: string; corrections: number } | undefined {
  if (key.length !== mask.length) return undefined;
  const fitted = { key: '', corrections: 0 };
  for (const [index, read] of [...key].entries()) {
    const isDigit = /\d/.test(read);
    const isWrong = mask[index] === (isDigit ? 'L' : 'n');
    const settled = isWrong ? (isDigit ? AS_LETTER : AS_DIGIT)[read] : read;
    if (!settled) return undefined;
    fitted.key += settled;
    if (isWrong) fitted.corrections++;
  }
  return fitted.corrections <= MAX_CORRECTIONS ? fitted : undefined;
}

/** Settles O/0, I/1, S/5 and B/8 in a serial that was read from a photo, by the brand's formats. */
export function settleSerial(query: SerialQuery): SettledSerial {
  const { serial } = query;
  const masks = factsForLine(SERIAL_FORMAT_FACTS, query).flatMap(
    format => format.masks,
  );
  if (masks.length === 0) return { serial, format: 'unknown' };

  const key = plainCode(serial);
  const [best] = masks
    .flatMap(mask => fitToMask(key, mask) ?? [])
    .sort((a, b) => a.corrections - b.corrections);
  if (!best) return { serial, format: 'misfit' };
  if (best.corrections === 0) return { serial, format: 'fits' };

  let next = 0;
  return {
    serial: serial
      .normalize('NFD')
      .toUpperCase()
      .replace(/[A-Z\d]/g, () => best.key.charAt(next++)),
    format: 'corrected',
  };
}
