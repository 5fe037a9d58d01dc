import '../../test/ocr-in-jest';

import { readFileSync, writeFileSync } from 'node:fs';

import sharp from 'sharp';

import {
  drawPdf,
  makeDocx,
  makeEmail,
  makeFilledForm,
  makeGarbledPdf,
  makeTiff,
} from '../../test/awkward-files';
import { drawReceipt } from '../../test/draw-receipt';
import { makeManual } from '../../test/make-manual';
import { scratchFolder } from '../../test/scratch';
import { readPages } from '../manual/read-pages';
import { readReceipt } from '../receipt/read-receipt';
import { preparePage, prepareUpload } from '../upload/prepare-upload';
import { renderPreview } from '../upload/render-preview';

const scratch = scratchFolder();
afterAll(scratch.remove);

const receipt = await drawReceipt({
  vendor: 'MAPLE HARDWARE',
  date: '03/14/2025',
  total: 4250,
  item: 'GASKET KIT',
});
const SALE = { date: '2025-03-14', total: 4250 };

async function keep(bytes, extension = '') {
  const [sent, path] = [scratch.newPath() + extension, scratch.newPath()];
  writeFileSync(sent, bytes);
  const facts = await prepareUpload({ paths: [sent], outPath: path });
  return { ...facts, path, bytes: readFileSync(path) };
}

const textOf = async ({ path }) =>
  (await readPages({ path })).map(page => page.text).join('\n');

/** The fields that are not marked for review. */
async function sureFields({ path }) {
  const fields = await readReceipt({ path, today: '2026-01-01' });
  return Object.fromEntries(
    Object.entries(fields)
      .filter(([, field]) => field.confidence >= 0.6)
      .map(([name, field]) => [name, field.value]),
  );
}

async function brightness({ path }, page = 1) {
  const outPath = scratch.newPath();
  await renderPreview({ path, page, maxEdge: 400, outPath });
  return (await sharp(outPath).stats()).channels[0].mean;
}

test("a form's filled fields are drawn, searched and read", async () => {
  const fields = { Date: '03/14/2025', Work: 'New gasket', Total: '42.50' };
  const heading = 'Maple Hardware';
  const form = await keep(await makeFilledForm(heading, fields));
  const blank = await keep(
    await makeFilledForm(heading, { Date: '', Work: '', Total: '' }),
  );
  expect(await brightness(form)).toBeLessThan(await brightness(blank));
  expect(await textOf(form)).toContain('New gasket');
  expect(await sureFields(form)).toEqual({ ...SALE, vendor: heading });
});

test("a picture is read between a browser's header and footer, which stay searchable", async () => {
  const printed = await keep(
    await drawPdf(pdf =>
      pdf
        .fontSize(8)
        .text('3/15/25, 9:14 AM    Mail - Your receipt - Inbox', 30, 20)
        .image(receipt, 100, 100, { width: 300 })
        .text(
          `https://mail.example.com/?thread=${'QX4471'.repeat(8)}`,
          30,
          700,
        ),
    ),
  );
  const text = await textOf(printed);
  expect(text).toMatch(/GASKET/);
  expect(text).toContain('QX4471'.repeat(8));
  expect(await sureFields(printed)).toMatchObject(SALE);
});

test("a long manual's illustrations are not scanned", async () => {
  const manual = await drawPdf(pdf => {
    for (let page = 0; page < 8; page += 1)
      pdf
        .addPage()
        .text('Mount the plate on the wall. '.repeat(5))
        .image(receipt, { width: 300 });
  });
  const pages = await readPages({ path: scratch.save(manual) });
  expect(pages.filter(page => page.scanned)).toEqual([]);
});

test('a page whose text layer is wrong is read as it looks', async () => {
  const pdf = await keep(
    await makeGarbledPdf(['Maple Hardware', 'Gasket kit', 'Total 42.50']),
  );
  expect(await textOf(pdf)).toMatch(/^Maple ?Hardware\nGasket/);
  expect(await sureFields(pdf)).toMatchObject({ total: 4250 });
});

test('a till roll many times longer than it is wide is read', async () => {
  const roll = sharp(receipt).extend({ bottom: 10_000, background: 'white' });
  expect(await sureFields(await keep(await roll.toBuffer()))).toMatchObject(
    SALE,
  );
});

test('a panorama with no end marker is kept, without what follows its pixels', async () => {
  const kept = await keep(
    Buffer.concat([receipt.subarray(0, -2), Buffer.from('GPS 51.5'.repeat(9))]),
  );
  expect(kept).toMatchObject({ mime: 'image/jpeg', width: 640 });
  expect(kept.bytes.includes('GPS')).toBe(false);
});

test("what stands before a PDF's header is dropped", async () => {
  const pdf = await makeManual();
  const kept = await keep(
    Buffer.concat([Buffer.from('X-Note: padding\r\n'.repeat(200)), pdf]),
  );
  expect(kept).toMatchObject({ pageCount: 3, problem: null });
  expect(kept.bytes.equals(pdf)).toBe(true);
});

test.each([
  ['tiff', 'image/jpeg'],
  ['avif', 'image/jpeg'],
  ['gif', 'image/png'],
])('a %s picture is kept as %s', async (format, mime) => {
  const picture = sharp(receipt).resize(90, 60).toFormat(format);
  const kept = await keep(await picture.toBuffer());
  expect(kept).toMatchObject({ mime, width: 90, height: 60, pageCount: 1 });
});

test('every page of a TIFF is kept, also among joined photos', async () => {
  const tiff = makeTiff([40, 200]);
  const kept = await keep(tiff);
  expect(kept).toMatchObject({ mime: 'application/pdf', pageCount: 2 });
  expect(await brightness(kept, 2)).toBeCloseTo(200, -1);

  const paths = [];
  for (const path of [receipt, tiff].map(scratch.save))
    paths.push(await preparePage({ path, outPath: scratch.newPath() }));
  expect(
    await prepareUpload({ paths, outPath: scratch.newPath() }),
  ).toMatchObject({ pageCount: 3 });
});

test("an e-mail is kept whole, and its table's rows are read", async () => {
  const email = makeEmail(`<script>secret()</script><table>
    <tr><td>Order date</td><td>March 14, 2025</td></tr>
    <tr><td>Válvula</td><td>$40.00</td></tr>
    <tr><td>Total</td><td><b>$42.50</b></td></tr></table>`);
  const kept = await keep(email);
  expect(kept).toMatchObject({ mime: 'message/rfc822', pageCount: 1 });
  expect(kept.bytes.equals(email)).toBe(true);
  expect(await brightness(kept)).toBeLessThan(255);
  expect(await textOf(kept)).toMatch(/Válvula/);
  expect(await textOf(kept)).not.toMatch(/secret/);
  expect(await sureFields(kept)).toEqual({ ...SALE, vendor: 'Maple Hardware' });
});

test("an e-mail's attachments are its further pages, and its invoice is the receipt", async () => {
  const invoice = await makeManual([
    ['Reyes Plumbing', 'Invoice date: 03/13/2025', [['Total', '$353.00']]],
  ]);
  const kept = await keep(
    makeEmail('Amount due: $100.00', makeDocx(), invoice),
  );
  expect(kept.pageCount).toBe(2);
  expect(await readPages({ path: kept.path, from: 2 })).toMatchObject([
    { page: 2, text: expect.stringContaining('Reyes') },
  ]);
  expect(await sureFields(kept)).toEqual({
    vendor: 'Reyes Plumbing',
    date: '2025-03-13',
    total: 35300,
  });
});

test.each([
  ['', makeDocx(), /wordprocessingml/],
  ['.TXT', Buffer.from('Files start with %PDF-1.4'), /text\/plain/],
  ['.html', Buffer.from('<script>run()</script>'), /text\/html/],
])('a file named "%s" is kept as it is, unopened', async (name, file, mime) => {
  const kept = await keep(file, name);
  expect(kept).toMatchObject({
    mime: expect.stringMatching(mime),
    pageCount: null,
  });
  expect(kept.bytes.equals(file)).toBe(true);
});

test('a photo under another name is still a photo, and a program is refused', async () => {
  expect((await keep(receipt, '.txt')).mime).toBe('image/jpeg');
  await expect(keep('MZ', '.exe')).rejects.toThrow('cannot be kept');
});
