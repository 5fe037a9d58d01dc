import sharp from 'sharp';

import { lettering } from './lettering';

export interface ReceiptText {
  vendor: string;
  /** As printed, such as "03/14/2026". */
  date: string;
  /** Whole cents. */
  total: number;
  item?: string;
}

const WIDTH = 640;
const SIZE = 26;
const CHAR_WIDTH = 0.602 * SIZE;

/** A JPEG of a till roll. The first row is the large heading; a pair is a label and its amount. */
function drawTillRoll([heading = '', ...rows]: (
  string | [string, string]
)[]): Promise<Buffer> {
  const height = 180 + rows.length * 42;
  const drawn = rows.map((row, i) => {
    const [left, right] = typeof row === 'string' ? [row, ''] : row;
    const y = 150 + i * 42;
    return (
      lettering(left, 40, y, SIZE, 'SansMono') +
      lettering(
        right,
        WIDTH - 40 - right.length * CHAR_WIDTH,
        y,
        SIZE,
        'SansMono',
      )
    );
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${height}">
    <rect width="${WIDTH}" height="${height}" fill="#faf8f2"/>
    ${lettering(String(heading), 40, 80, 34, 'Sans-Bold')}${drawn.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}

/** A JPEG of a US store's receipt, paid in cash. */
export function drawReceipt({
  vendor,
  date,
  total,
  item = 'FURNACE FILTER',
}: ReceiptText): Promise<Buffer> {
  const money = (cents: number) => (cents / 100).toFixed(2);
  const tax = Math.round(total * 0.07);
  const cash = Math.ceil((total + 1) / 2000) * 2000;
  return drawTillRoll([
    vendor,
    '410 MAIN STREET',
    'DAYTON, OH 45402',
    `${date}  10:42 AM`,
    [item, money(total - tax)],
    ['SUBTOTAL', money(total - tax)],
    ['SALES TAX', money(tax)],
    ['TOTAL', `$${money(total)}`],
    ['CASH', money(cash)],
    ['CHANGE DUE', money(cash - total)],
    'THANK YOU',
  ]);
}
