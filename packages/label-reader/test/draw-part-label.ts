import sharp from 'sharp';

import { lettering } from './lettering';

export interface PartLabelText {
  maker: string;
  partNumber: string;
  /** As printed, such as "16x25x1". */
  size?: string;
  merv?: number;
  /** The 12 digits of a UPC-A code, check digit included. */
  barcode?: string;
}

const UPC_DIGITS = [0x0d, 0x19, 0x13, 0x3d, 0x23, 0x31, 0x2f, 0x3b, 0x37, 0x0b];

function upcBars(code: string, x: number, y: number): string {
  const digits = [...code].map((digit, i) =>
    (UPC_DIGITS[Number(digit)]! ^ (i < 6 ? 0 : 0x7f))
      .toString(2)
      .padStart(7, '0'),
  );
  const modules = [
    '101',
    ...digits.slice(0, 6),
    '01010',
    ...digits.slice(6),
    '101',
  ].join('');
  return [...modules]
    .map((bit, i) =>
      bit === '1'
        ? `<rect x="${x + i * 4}" y="${y}" width="4" height="110"/>`
        : '',
    )
    .join('');
}

/** A JPEG of a part's label, or of a filter's edge. */
export function drawPartLabel({
  maker,
  partNumber,
  size,
  merv,
  barcode,
}: PartLabelText): Promise<Buffer> {
  const rows = [`PART NO. ${partNumber}`, size, merv && `MERV ${merv}`].filter(
    row => typeof row === 'string',
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="560">
    <rect width="900" height="560" fill="#f4f2ec"/>
    ${lettering(maker, 60, 110, 60, 'Sans-Bold')}
    ${rows.map((row, i) => lettering(row, 60, 200 + i * 70, 42)).join('')}
    ${barcode ? upcBars(barcode, 440, 400) : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
