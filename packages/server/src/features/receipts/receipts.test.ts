import sharp from 'sharp';

import { startTestServer } from '../../../test/harness';

let server, user, home, image;
beforeAll(async () => {
  server = await startTestServer();
  user = await server.newUser();
  home = await user.newProperty();
  image = await sharp({
    create: { width: 64, height: 64, channels: 3, background: 'white' },
  })
    .png()
    .toBuffer();
});
afterAll(() => server.stop());

const receiptFor = document =>
  user.create('receipt', {
    propertyId: home.id,
    documentId: document.id,
    vendor: 'Northside',
    date: '2025-10-01',
    totalCents: 1800,
  });

test('an image and its file go with the last receipt that shows it', async () => {
  const document = await user.newDocument(home, image, { kind: 'receipt' });
  const receipts = [await receiptFor(document), await receiptFor(document)];
  await user.remove('receipt', receipts[0].id);
  expect(await user.list('document')).toHaveLength(1);
  await user.remove('receipt', receipts[1].id);
  expect(await user.list('document')).toEqual([]);
  expect(await server.storedKeys(user)).toEqual([]);
});

test('a document that is filed as something else outlives the receipt', async () => {
  const manual = await user.newDocument(home, image, { kind: 'manual' });
  await user.remove('receipt', (await receiptFor(manual)).id);
  expect(await user.list('document')).toEqual([manual]);
});
