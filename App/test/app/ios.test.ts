import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { downloadDossier } from '@home-equipment/data/api/fleet';
import { scanPartLabel, scanReceipt } from '@home-equipment/data/api/scans';

import { phone } from '../phone';

import { furnish } from './furnish';
import { openApp, PATIENT } from './openApp';
import { tourEveryScreen } from './tour';

const sure = value => ({ value, confidence: 0.95 });
const press = async text =>
  fireEvent.press(await screen.findByText(text, {}, PATIENT));
const filled = value => screen.findByDisplayValue(value, {}, PATIENT);

async function open(name, paramsOf) {
  const { server, ids } = furnish();
  const app = await openApp(server);
  await app.go(name, paramsOf(ids));
  return {
    server,
    async save() {
      await act(async () =>
        fireEvent.press(screen.getByRole('button', { name: 'Save' })),
      );
      await waitFor(
        () => expect(app.navigation.getState().routes).toHaveLength(1),
        PATIENT,
      );
      await app.sync();
    },
    uploaded: documentId => server.files.get(documentId).text(),
  };
}

test('every screen renders on iOS', async () => {
  expect(await tourEveryScreen()).toEqual({});
}, 300_000);

test('a picked PDF becomes a document, and its bytes reach the server', async () => {
  const { server, save, uploaded } = await open(
    'AddDocuments',
    ({ assetId }) => ({ assetId }),
  );
  phone.willPickDocuments({ name: 'Łódź #2 100%.pdf', content: '%PDF manual' });
  await press('Choose files');
  await filled(/Łódź/);
  await save();
  const added = server.all('document').at(-1);
  expect(added).toMatchObject({ mime: 'application/pdf' });
  expect(await uploaded(added.id)).toBe('%PDF manual');
});

test('a photographed receipt fills its form, and is saved with the photo', async () => {
  const { server, save, uploaded } = await open(
    'EditReceipt',
    ({ propertyId }) => ({ propertyId }),
  );
  server.on(scanReceipt, () => ({
    fields: {
      vendor: sure('Mill Supply'),
      date: sure('2024-05-06'),
      total: sure(1250),
    },
    suggested: { assetId: null, taxCategory: null },
  }));
  phone.willPickPhotos({ mime: 'image/jpg', content: 'receipt' });
  await press('Take photo');
  await filled('Mill Supply');
  await save();
  const added = server.all('receipt').at(-1);
  expect(added).toMatchObject({ date: '2024-05-06', totalCents: 1250 });
  expect(await uploaded(added.documentId)).toBe('receipt');
});

test("a photographed label gives a part its number, and stays as the number's source", async () => {
  const { server, save, uploaded } = await open('EditPart', ({ assetId }) => ({
    assetId,
  }));
  const none = { value: null, confidence: 0 };
  server.on(scanPartLabel, () => ({
    fields: {
      partNumber: sure('FS-220'),
      maker: sure('Acme'),
      size: none,
      merv: none,
      barcode: none,
    },
  }));
  phone.willPickPhotos({ mime: 'image/jpg', content: 'label' });
  await press('Take photo');
  await filled('FS-220');
  fireEvent.changeText(screen.getByLabelText('Part'), 'Flame sensor');
  await save();
  const added = server.all('part').at(-1);
  expect(added).toMatchObject({ partNumber: 'FS-220', origin: 'photo' });
  expect(await uploaded(added.photoId)).toBe('label');
});

test('a report goes to the share sheet under its own name', async () => {
  const { server } = await open('Dossier', ({ propertyId }) => ({
    propertyId,
  }));
  server.on(downloadDossier, () => '%PDF dossier');
  await press('Export PDF');
  await waitFor(() => expect(phone.shared).toHaveLength(1), PATIENT);
  const [{ name, mime, content }] = phone.shared;
  expect(name).toMatch(/Maple Street.*\.pdf$/);
  expect([mime, content.toString()]).toEqual([
    'application/pdf',
    '%PDF dossier',
  ]);
});
