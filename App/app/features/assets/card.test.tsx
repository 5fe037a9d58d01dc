import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getLoadedFits } from '@home-equipment/data/api/blueprint';
import { scanPartLabel } from '@home-equipment/data/api/scans';

import InterfaceProvider from '@app/components/InterfaceProvider';
import { answerQuestion } from '@app/components/test/prompts';
import { screens as blueprint } from '@app/features/blueprint';
import { screens as documents } from '@app/features/documents';
import { screens as receipts } from '@app/features/receipts';
import { screens as serviceLog } from '@app/features/service-log';

import { FakeServer, renderWithData } from '../../../test/data/renderWithData';
import { phone } from '../../../test/phone';

import { screens as assets } from '.';

const screens = {
  ...assets,
  ...blueprint,
  ...documents,
  ...receipts,
  ...serviceLog,
};
const PATIENT = { timeout: 30_000 };

jest.setTimeout(120_000);

function setUp(fields = {}) {
  const server = new FakeServer();
  server.on(getLoadedFits, () => ({ fits: [] }));
  const home = server.add('property', { name: 'Home', isPrimary: true });
  const asset = server.add('asset', {
    propertyId: home.id,
    module: 'hvac',
    brand: 'Acme',
    model: 'AB-100',
    systemType: 'Furnace',
    ...fields,
  });
  const open = (name, params?) =>
    renderWithData(screens[name], {
      server,
      params,
      screens,
      wrapper: InterfaceProvider,
    });
  return { server, open, on: { propertyId: home.id, assetId: asset.id } };
}

const find = text => screen.findByText(text, {}, PATIENT);
const field = label => screen.findByLabelText(label, {}, PATIENT);
const press = async text => {
  fireEvent.press(await find(text));
};
const type = async (label, text) =>
  fireEvent.changeText(await field(label), text);
const pressSave = () =>
  act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Save' })),
  );

async function save({ sync }) {
  await pressSave();
  await waitFor(
    () => expect(screen.queryByText('Save')).not.toBeOnTheScreen(),
    PATIENT,
  );
  await sync();
}

test('the form takes a date as plates print it, refuses a future one, and follows the whole type', async () => {
  const { server, open } = setUp();
  const app = await open('EditAsset');
  await type('Brand', 'Rheem');
  await type('Model', 'XE50');
  await type('Type', 'Heat pump');
  await type('Type', 'Heat pump water heater');
  await type('Manufacture date', '2190');
  await pressSave();
  await find('This date is in the future');
  await type('Manufacture date', '03/2019');
  await find('Mar 2019');
  await save(app);
  expect(server.all('asset')).toContainEqual(
    expect.objectContaining({ mfgDate: '2019-03', module: 'plumbing' }),
  );
});

test('what the model gave follows it after a save, and what was typed or picked stays', async () => {
  const { server, open } = setUp();
  const app = await open('EditAsset');
  const shows = async (label, value) =>
    expect(await field(label)).toHaveDisplayValue(value);
  await type('Model', 'GSX130361EB');
  await shows('Capacity', '3 tons');
  await save(app);
  const { id } = server.all('asset').find(one => one.model === 'GSX130361EB');
  const edit = () =>
    act(() => app.navigation.navigate('EditAsset', { assetId: id }));

  edit();
  await type('Model', 'GSX130241EB');
  await shows('Capacity', '2 tons');
  await type('Capacity', '2 ton');
  await type('Capacity', '2 tons');
  await save(app);

  edit();
  await type('Model', 'MI5036FBN');
  await type('Brand', 'Bradford White');
  await type('Type', 'Water heater');
  await type('Serial', 'DD1234567');
  await press('Apr 2007');
  await type('Brand', 'Bradford');
  await type('Brand', 'Bradford White');
  await type('Type', 'Gas water heater');
  await type('Install date', '2001');
  await press('Save');
  expect((await answerQuestion('Keep editing')).message).toMatch(
    /2001, is before .* Apr 2007/,
  );
  await type('Install date', '2091');
  await pressSave();
  await find('This date is in the future');
  await type('Install date', 'June 2007');
  await save(app);
  expect(server.all('asset').find(one => one.id === id)).toMatchObject({
    capacity: '2 tons',
    module: 'plumbing',
    mfgDate: '2007-04',
    mfgDateSource: 'serial',
    installDate: '2007-06',
  });
});

test('the card names the dates that a repeating serial fits, and its form deletes it', async () => {
  const { server, open, on } = setUp({
    brand: 'Bradford White',
    serial: 'DD1234567',
    module: 'plumbing',
    systemType: 'Water heater',
  });
  const { navigation, sync } = await open('Asset', on);
  await press(/^The serial fits .*Apr 2007.* or Apr/);
  await field('Brand');
  await press('Delete asset');
  await answerQuestion('Delete');
  await waitFor(
    () => expect(navigation.getCurrentRoute().name).toBe('Start'),
    PATIENT,
  );
  await sync();
  expect(server.all('asset')).toEqual([]);
});

test('an empty blueprint asks for the type, and then says that the type has no usual parts', async () => {
  const { open, on } = setUp({ systemType: '', module: 'other' });
  const app = await open('Asset', on);
  await press('Set the equipment type');
  await type('Type', 'Pottery wheel');
  await save(app);
  await find('No usual parts are known for this type of equipment.');
  expect(screen.queryByText('Set the equipment type')).not.toBeOnTheScreen();
});

test('saving an entry keeps a receipt that was attached on another device meanwhile', async () => {
  const { server, open, on } = setUp();
  const entry = server.add('serviceEntry', {
    ...on,
    date: '2024-05-01',
    description: 'Tune-up',
  });
  const receipt = server.add('receipt', {
    ...on,
    vendor: 'Ace',
    date: '2024-05-01',
    totalCents: 100,
  });
  const app = await open('EditServiceEntry', { ...on, entryId: entry.id });
  await type('Work done', 'Spring tune-up');
  server.change(receipt.id, { serviceEntryId: entry.id });
  await app.sync();
  await save(app);
  expect(server.all('receipt')).toMatchObject([{ serviceEntryId: entry.id }]);
});

test("a second label photo replaces the first one's reading, and another device's edit stands", async () => {
  const { server, open, on } = setUp();
  const part = server.add('part', { ...on, kind: 'wear', description: 'Belt' });
  const unread = { value: null, confidence: 0 };
  const app = await open('EditPart', { ...on, partId: part.id });
  for (const value of ['WRONG-1', 'RIGHT-2']) {
    server.on(scanPartLabel, () => ({
      scanId: part.id,
      fields: {
        partNumber: { value, confidence: 1 },
        maker: unread,
        size: unread,
        merv: unread,
        barcode: { value: 'https://example.com/qr?p=1', confidence: 1 },
      },
    }));
    phone.willPickPhotos({ mime: 'image/jpeg', content: value });
    await press('Take photo');
    await screen.findByDisplayValue(value, {}, PATIENT);
    await waitFor(
      () =>
        expect(screen.queryByText('Reading the label…')).not.toBeOnTheScreen(),
      PATIENT,
    );
  }
  expect(screen.queryByText(/example\.com/)).not.toBeOnTheScreen();
  server.change(part.id, { qty: 2 });
  await app.sync();
  await save(app);
  expect(server.all('part')).toMatchObject([
    { partNumber: 'RIGHT-2', origin: 'photo', qty: 2 },
  ]);
});

test('a corrected receipt renames its file, which cannot be moved away from it', async () => {
  const { server, open, on } = setUp();
  const file = server.add('document', {
    ...on,
    kind: 'receipt',
    title: 'Aec, May 1, 2024',
  });
  const receipt = server.add('receipt', {
    ...on,
    documentId: file.id,
    vendor: 'Aec',
    date: '2024-05-01',
    totalCents: 100,
  });
  const app = await open('EditReceipt', { ...on, receiptId: receipt.id });
  await type('Vendor', 'Ace');
  await save(app);
  expect(server.all('document')).toMatchObject([{ title: 'Ace, May 1, 2024' }]);
  act(() => app.navigation.navigate('EditDocument', { documentId: file.id }));
  await find(/the receipt from Ace, so it stays/);
  expect(screen.queryByText('Asset')).not.toBeOnTheScreen();
});

test("a double tap opens one camera, and the camera's file name makes no title", async () => {
  const { server, open, on } = setUp();
  const app = await open('AddDocuments', on);
  for (const name of ['IMG_0412.jpg', 'IMG_0413.jpg'])
    phone.willPickPhotos({ name, mime: 'image/jpeg' });
  const camera = await find('Take photo');
  fireEvent.press(camera);
  fireEvent.press(camera);
  await field('Title');
  await save(app);
  expect(server.all('document')).toMatchObject([{ kind: 'photo', title: '' }]);
});
