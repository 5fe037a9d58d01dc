import type { TextRun } from '../pdf/text-run';

export interface PageText {
  /** From 1. */
  page: number;
  /** In reading order. */
  text: string;
  /** The text came from OCR. */
  scanned: boolean;
  /** The layout, for finding tables. */
  runs: [text: string, x: number, y: number, width: number, height: number][];
}

export interface Mention {
  partNumber: string;
  description: string;
  page: number;
  /** Whose number it is, where the page says. */
  maker?: string;
  /** The page says that it is no longer sold. */
  discontinued?: boolean;
  /** The page calls it a part number; or gives it to a part by name; or only has a part's name near it. */
  evidence: 'captioned' | 'named' | 'near';
}

export function textRunsOf({ runs }: PageText): TextRun[] {
  return runs.map(([text, x, y, width, height]) => ({
    text,
    x,
    y,
    width,
    height,
  }));
}
