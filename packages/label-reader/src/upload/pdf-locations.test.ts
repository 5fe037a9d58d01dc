import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';
import sharp from 'sharp';

import { drawPartLabel } from '../../test/draw-part-label';
import { scratchFolder } from '../../test/scratch';
import { withSheets } from '../pages/sheets';

import { prepareUpload } from './prepare-upload';

const scratch = scratchFolder();
afterAll(scratch.remove);

const GPS = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 45/1 32/1' } };

async function pdfOfPhoto(exif) {
  const label = await drawPartLabel({ maker: 'Acme', partNumber: 'AF-1625' });
  const pdf = new PDFDocument();
  pdf.image(await sharp(label).withExif(exif).toBuffer(), { width: 300 }).end();
  return buffer(pdf);
}

async function kept(bytes) {
  const outPath = scratch.newPath();
  await prepareUpload({ paths: [scratch.save(bytes)], outPath });
  return readFileSync(outPath);
}

const exifIn = async pdf =>
  (await sharp(pdf.subarray(pdf.indexOf('ffd8ff', 0, 'hex'))).metadata()).exif;
const pixelsOf = pdf =>
  withSheets(scratch.save(pdf), async ([[sheet]]) =>
    (await sheet.picture(() => 200)).raw().toBuffer(),
  );

test('a photo inside a PDF loses its location, and the page looks the same', async () => {
  const sent = await pdfOfPhoto(GPS);
  const stored = await kept(sent);
  expect(await exifIn(sent)).toBeDefined();
  expect(await exifIn(stored)).toBeUndefined();
  expect(stored).toHaveLength(sent.length);
  expect((await pixelsOf(stored)).equals(await pixelsOf(sent))).toBe(true);
});

test('a PDF with no location, or with a signature, is kept byte for byte', async () => {
  const signed = Buffer.concat([
    await pdfOfPhoto(GPS),
    Buffer.from('9 0 obj <</Type /Sig /ByteRange [0 1 2 3]>> endobj'),
  ]);
  for (const sent of [await pdfOfPhoto({ IFD0: { Make: 'Acme' } }), signed])
    expect((await kept(sent)).equals(sent)).toBe(true);
});
