import sharp from 'sharp';

import { lettering } from './lettering';

export interface PlateText {
  brand: string;
  model: string;
  serial: string;
  /** As printed, such as "GAS FURNACE". */
  type?: string;
  /** As printed, such as "03/2019". */
  date?: string;
  /** As printed, such as "80,000 BTU/HR". */
  capacity?: string;
  /** Each seed gives a different file of the same plate. */
  seed?: number;
}

/** A JPEG of a clean, level nameplate. */
export function drawPlate({
  brand,
  model,
  serial,
  type,
  date,
  capacity,
  seed = 0,
}: PlateText): Promise<Buffer> {
  const rows = [
    `MODEL NO. ${model}`,
    `SERIAL NO. ${serial}`,
    date && `MFG DATE ${date}`,
    capacity && `CAPACITY ${capacity}`,
    '115 VOLTS  60 HZ  1 PH',
  ].filter(row => typeof row === 'string');
  const ground = `rgb(${[0, 5, 10].map(shift => 110 + ((seed >> shift) & 31) * 2).join()})`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="704">
    <rect width="1024" height="704" fill="${ground}"/>
    <rect x="50" y="50" width="924" height="604" rx="16" fill="#f1f0ea" stroke="#222" stroke-width="4"/>
    ${lettering(brand, 90, 150, 64, 'Sans-Bold')}
    ${lettering(type ?? '', 90, 220, 36)}
    ${rows.map((row, i) => lettering(row, 90, 310 + i * 72, 38)).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
