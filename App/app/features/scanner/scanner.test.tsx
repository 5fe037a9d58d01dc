import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { scanNameplate, scanSpot } from '@home-equipment/data/api/scans';
import { newId } from '@home-equipment/data/ids';
import { Refusal } from '@home-equipment/data/refusal';

import InterfaceProvider from '@app/components/InterfaceProvider';
import { answerQuestion, chooseOption } from '@app/components/test/prompts';
import { screens as assetScreens } from '@app/features/assets';
import { propertySelected } from '@app/redux/preferencesSlice';

import {
  FakeServer,
  makeAccount,
  renderWithData,
} from '../../../test/data/renderWithData';
import { phone } from '../../../test/phone';

import { screens as scannerScreens } from '.';

const screens = { ...assetScreens, ...scannerScreens };
const PATIENT = { timeout: 30_000 };
const sure = value => ({ value, confidence: 0.95 });
const READING = {
  brand: sure('Acme'),
  model: sure('AB-100'),
  serial: { value: 'X12B45', confidence: 0.4, alternatives: ['X12845'] },
  mfgDate: { ...sure('2019-03'), source: 'printed' },
  capacity: sure('3 tons'),
  systemType: sure('Heat pump'),
  module: sure('hvac'),
};

const PHOTO = {
  aspect: 2,
  plate: null,
  turn: 90,
  lines: [],
  problem: 'blurred',
};

jest.setTimeout(120_000);

function setUp(usage = {}, kind = 'residence', plan = 'pro') {
  const server = new FakeServer(makeAccount({ plan, usage }));
  const home = server.add('property', {
    name: 'Home',
    kind,
    lat: 40,
    lng: -75,
    lockedAt: '2024-01-01T00:00:00.000Z',
    isPrimary: true,
  });
  server.on(scanNameplate, () => ({
    scanId: newId(),
    fields: READING,
    photo: PHOTO,
  }));
  const addAsset = fields =>
    server.add('asset', {
      propertyId: home.id,
      module: 'hvac',
      brand: 'Acme',
      model: 'AB-100',
      ...fields,
    });
  const open = (name, params?) =>
    renderWithData(screens[name], {
      server,
      params,
      screens,
      wrapper: InterfaceProvider,
    });
  return { server, home, addAsset, open };
}

const find = text => screen.findByText(text, {}, PATIENT);
const press = async text => {
  fireEvent.press(await find(text));
};
const type = (label, text) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

async function photograph() {
  phone.willPickPhotos({ mime: 'image/jpeg', content: 'plate' });
  await press('Take photo');
}

const save = () =>
  act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Save' })),
  );

test('a photo becomes an asset, with the second-best serial taken in one tap', async () => {
  const { server, open } = setUp();
  const { sync } = await open('Scanner');
  await photograph();
  await find('Check this against the plate');
  expect(screen.getAllByText('Could be')).toHaveLength(1);
  await find(/The print is blurred.*Check 1 marked value/);
  await press('X12845');
  await find('Plate read. Look it over and save.');
  expect(
    screen.queryByText('Check this against the plate'),
  ).not.toBeOnTheScreen();
  await save();
  await find('Scan another');
  await sync();
  const [photo] = server.all('document');
  expect(server.all('asset')).toMatchObject([
    {
      serial: 'X12845',
      module: 'hvac',
      mfgDate: '2019-03',
      mfgDateSource: 'printed',
      scanId: expect.any(String),
      nameplatePhotoId: photo.id,
    },
  ]);
});

test('a tap on a sideways photo reads that place of the upright one', async () => {
  const { server, open } = setUp();
  server.on(scanSpot, () => ({ reading: sure('X12845'), text: 'S/N X12845' }));
  await open('Scanner');
  await photograph();
  await press('Point at it');
  fireEvent(screen.getByTestId('plate-frame'), 'layout', {
    nativeEvent: { layout: { width: 200, height: 400 } },
  });
  act(() =>
    fireGestureHandler(getByGestureTestId('plate-tap'), [
      { state: State.BEGAN, x: 50, y: 200 },
      { state: State.ACTIVE, x: 50, y: 200 },
      { state: State.END, x: 50, y: 200 },
    ]),
  );
  await press('Use as the serial');
  expect(server.callsTo(scanSpot)).toMatchObject([
    {
      body: {
        field: 'serial',
        brand: 'Acme',
        box: { x: 0.5, y: 0.75, width: 0, height: 0 },
      },
    },
  ]);
  expect(screen.getByLabelText('Serial')).toHaveDisplayValue('X12845');
  await find('Plate read. Look it over and save.');
});

test('a photo that failed in one property is saved in the one that is on screen', async () => {
  const { server, open } = setUp({}, 'rental', 'fleet');
  const other = server.add('property', { name: 'Oak Duplex' });
  server.on(scanNameplate, () => {
    throw new Refusal(422, 'no_plate', 'No nameplate could be read.');
  });
  const { store, sync } = await open('Scanner', { module: 'hvac' });
  await photograph();
  await find('Retake photo');
  act(() => void store.dispatch(propertySelected(other.id)));
  await press('Enter manually');
  await screen.findByLabelText('Model', {}, PATIENT);
  await find('Adding to Oak Duplex');
  type('Model', 'GSX130361EB');
  await save();
  await find('Scan another');
  await sync();
  expect([...server.all('asset'), ...server.all('document')]).toMatchObject([
    { propertyId: other.id },
    { propertyId: other.id },
  ]);
});

test("an AI asset's plate is retaken and read with every slot in use", async () => {
  const { server, addAsset, open } = setUp({ aiAssets: 25 });
  const { id } = addAsset({ aiAsset: true, scanId: newId() });
  const { sync } = await open('Asset', { assetId: id });
  for (const title of ['Add nameplate', 'Retake nameplate photo']) {
    phone.willPickPhotos({ mime: 'image/jpeg', content: title });
    await press(title);
    await chooseOption('Take photo');
    await find('Read this photo');
  }
  await find(/The earlier one is under Documents/);
  await press('Read this photo');
  await press('Looks right');
  await save();
  await sync();
  expect(server.callsTo(scanNameplate)).toMatchObject([
    { body: { assetId: id } },
  ]);
  const [{ nameplatePhotoId, serial }] = server.all('asset');
  expect(serial).toBe('X12B45');
  expect(
    server
      .all('document')
      .map(one => [one.id === nameplatePhotoId, one.frame?.turn])
      .sort(),
  ).toEqual([
    [false, undefined],
    [true, 90],
  ]);
});

test('away from home, nothing is read until the user confirms', async () => {
  const { server, open } = setUp();
  phone.position = { lat: 41, lng: -75, accuracy: 10 };
  await open('Scanner');
  await photograph();
  await answerQuestion('Cancel');
  await press('Try again');
  expect(server.callsTo(scanNameplate)).toHaveLength(0);
  await answerQuestion('Scanning away from home');
  await find('Check this against the plate');
  expect(server.callsTo(scanNameplate)).toMatchObject([
    { body: { awayFromHome: true, position: null } },
  ]);
});

test('a photo with no plate offers a retake or the manual form', async () => {
  const { server, open } = setUp();
  server.on(scanNameplate, () => {
    throw new Refusal(422, 'no_plate', 'No nameplate could be read.');
  });
  await open('Scanner');
  await photograph();
  await find('Retake photo');
  await press('Enter manually');
  expect(await screen.findByLabelText('Nameplate photo')).toBeTruthy();
});

test('a serial that the property has offers that asset', async () => {
  const { addAsset, open } = setUp();
  const twin = addAsset({ serial: 'x12-b45' });
  const { navigation } = await open('Scanner');
  await photograph();
  await press('Open that asset');
  expect(navigation.getCurrentRoute().params).toEqual({ assetId: twin.id });
});

test('with the scans used up, the manual form opens and the server is not asked', async () => {
  const { server, open } = setUp({ scans: 40 });
  await open('Scanner');
  await photograph();
  await find(/All 40 scans.*Your photo is kept/);
  expect(server.callsTo(scanNameplate)).toHaveLength(0);
});

test('a photo taken offline is read later, and nothing typed is replaced', async () => {
  const { server, open } = setUp();
  const { sync } = await open('Scanner', { module: 'plumbing' });
  phone.setOnline(false);
  await photograph();
  await find(/Your photo is kept/);
  type('Brand', 'My brand');
  await press('Unknown');
  await save();
  await find('Scan another');

  phone.setOnline(true);
  await sync();
  await press('Read this photo');
  await find(/Empty fields are filled in/);
  await save();
  await waitFor(() =>
    expect(screen.queryByText('Read this photo')).not.toBeOnTheScreen(),
  );
  await sync();
  expect(server.all('asset')).toMatchObject([
    {
      brand: 'My brand',
      model: 'AB-100',
      serial: 'X12B45',
      module: 'plumbing',
    },
  ]);
});

test("deleting counts what goes, and says that a rental's receipts stay", async () => {
  const { server, home, addAsset, open } = setUp({}, 'rental');
  const on = { propertyId: home.id, assetId: addAsset({}).id };
  server.add('lifecycleTask', { ...on, title: 'Filter', intervalDays: 90 });
  server.add('document', { ...on, kind: 'manual' });
  server.add('receipt', {
    ...on,
    vendor: 'Shop',
    date: '2024-02-01',
    totalCents: 100,
  });
  const { sync, navigation } = await open('Asset', { assetId: on.assetId });
  await press('Delete asset');
  expect((await answerQuestion('Delete')).message).toContain(
    "1 document and 1 task. 1 receipt will stay in this rental's tax ledger",
  );
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Start'));
  await sync();
  expect(server.all('asset')).toEqual([]);
});
