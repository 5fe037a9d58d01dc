import type {
  NameplateReading,
  ReadField,
} from '@home-equipment/data/readings';

import { locate, patchOfChars, readText } from '../ocr';

export interface NameplateRequest {
  path: string;
  /** Add to each field the strip of photo that it was read from. */
  strips?: boolean;
}

const UNREAD = { value: null, confidence: 0 };

export async function readNameplate({
  path,
  strips = false,
}: NameplateRequest): Promise<NameplateReading> {
  const { image, lines } = await readText(path);
  async function labelled(pattern: RegExp): Promise<ReadField> {
    for (const line of lines) {
      const [start, end] = pattern.exec(line.text)?.indices?.[1] ?? [];
      if (start === undefined || end === undefined) continue;
      const chars = line.chars.slice(start, end);
      return {
        value: line.text.slice(start, end),
        confidence: Math.min(...chars.map(char => char.confidence)),
        ...(await locate(image, patchOfChars(line, start, end), strips)),
      };
    }
    return UNREAD;
  }
  return {
    brand: UNREAD,
    model: await labelled(/MOD(?:EL)?\W*(?:NO)?\W*([\w-]{4,})/di),
    serial: await labelled(/SER(?:IAL)?\W*(?:NO)?\W*([\w-]{4,})/di),
    mfgDate: UNREAD,
    capacity: UNREAD,
    systemType: UNREAD,
    module: UNREAD,
  };
}
