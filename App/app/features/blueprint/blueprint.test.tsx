import Clipboard from '@react-native-clipboard/clipboard';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getLoadedFits } from '@home-equipment/data/api/blueprint';
import { scanPartLabel } from '@home-equipment/data/api/scans';
import { addDays, today } from '@home-equipment/data/dates';
import { slotPartId } from '@home-equipment/data/rules/blueprint';
import { shoppingText } from '@home-equipment/data/rules/shopping';

import InterfaceProvider from '@app/components/InterfaceProvider';

import {
  FakeServer,
  makeAccount,
  renderWithData,
} from '../../../test/data/renderWithData';
import { phone } from '../../../test/phone';

import { screens } from '.';
import { readBlueprint } from './hooks/useBlueprint';
import { partOffers, taskOffers } from './manualOffers';
import { readShopping } from './shopping';

const PATIENT = { timeout: 30_000 };
jest.setTimeout(120_000);

function setUp() {
  const server = new FakeServer(makeAccount({ plan: 'fleet' }));
  server.on(getLoadedFits, () => ({ fits: [] }));
  const home = server.add('property', { name: 'Home', isPrimary: true });
  const add = (fields = {}) => {
    const { id: assetId, propertyId } = server.add('asset', {
      propertyId: home.id,
      module: 'hvac',
      brand: 'Acme',
      model: 'AB-100',
      systemType: 'Furnace',
      typeKey: 'furnace',
      ...fields,
    });
    const on = { assetId, propertyId };
    return {
      assetId,
      at: slot => ({ assetId, partId: slotPartId(assetId, slot) }),
      addFilter: part =>
        server.add('part', {
          ...on,
          id: slotPartId(assetId, 'air-filter'),
          slot: 'air-filter',
          kind: 'filter',
          description: 'Air filter',
          origin: 'typed',
          ...part,
        }),
      addTask: task =>
        server.add('lifecycleTask', {
          ...on,
          title: 'Replace the filter',
          intervalDays: 90,
          partSlot: 'air-filter',
          ...task,
        }),
    };
  };
  const open = (name, params?) =>
    renderWithData(screens[name], {
      server,
      params,
      screens,
      wrapper: InterfaceProvider,
    });
  return { server, home, add, open };
}

const find = text => screen.findByText(text, {}, PATIENT);
const press = async text => fireEvent.press(await find(text));
async function save({ sync }) {
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Save' })),
  );
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull(), PATIENT);
  await sync();
}

test("one tap takes a part from the maker's range, or a size", async () => {
  const { server, add, open } = setUp();
  const fridge = add({
    module: 'appliances',
    brand: 'Maytag',
    model: 'ZZ1',
    typeKey: 'refrigerator',
  });
  const furnace = add({ brand: 'Goodman', model: 'GM9S800805CU' });
  const app = await open('Part', fridge.at('water-filter'));
  await find('One of these');
  expect(screen.queryByText(/^Buy at/)).toBeNull();
  await press('EveryDrop 4 · EDR4RXD1');
  await find('Likely: check the old part');

  act(() => app.navigation.navigate('Part', furnace.at('air-filter')));
  await find('Sizes for this cabinet');
  await press('20x25x1');
  await screen.findAllByText('20x25x1 Air filter', {}, PATIENT);
  await app.sync();
  expect(server.all('part')).toMatchObject([
    { partNumber: 'EDR4RXD1', origin: 'catalog', fitConfirmed: false },
    { size: '20x25x1' },
  ]);
});

test('after a search for a part, its number is asked for and pasted', async () => {
  const { server, add, open } = setUp();
  const app = await open('Part', add().at('igniter'));
  await press('Find this part');
  const page = await screen.findByTestId('web-page', {}, PATIENT);
  expect(page.props.source.uri).toBe(
    'https://www.amazon.com/s?k=Acme%20AB-100%20Igniter',
  );
  await act(async () => app.navigation.goBack());
  await find('Did you find it?');
  jest
    .mocked(Clipboard.getString)
    .mockResolvedValueOnce('Igniter, genuine IG-7001 for Acme');
  await press('Paste the number');
  await screen.findByDisplayValue('IG-7001', {}, PATIENT);
  await save(app);
  expect(server.all('part')).toMatchObject([
    { partNumber: 'IG-7001', origin: 'typed' },
  ]);
  expect(screen.queryByText('Did you find it?')).toBeNull();
});

test('a label photographed offline is read later, and another size takes the place of a confirmed filter', async () => {
  const { server, add, open } = setUp();
  const furnace = add();
  furnace.addFilter({
    partNumber: 'FC100',
    maker: 'Honeywell',
    size: '16x25x4',
    fitConfirmed: true,
  });
  const unread = { value: null, confidence: 0 };
  server.on(scanPartLabel, () => ({
    fields: {
      partNumber: unread,
      maker: unread,
      barcode: unread,
      merv: unread,
      size: { value: '20x25x4', confidence: 1 },
    },
  }));
  const app = await open('Part', furnace.at('air-filter'));
  const edit = () =>
    act(async () =>
      app.navigation.navigate('EditPart', furnace.at('air-filter')),
    );

  await edit();
  act(() => phone.setOnline(false));
  phone.willPickPhotos({});
  await press('Take photo');
  await find(/read it later/);
  await save({ sync() {} });
  act(() => phone.setOnline(true));
  await app.sync();

  await edit();
  await press('Read this photo');
  await screen.findByDisplayValue('20x25x4', {}, PATIENT);
  await save(app);
  expect(server.all('part')).toMatchObject([
    {
      partNumber: '',
      maker: '',
      size: '20x25x4',
      origin: 'photo',
      fitConfirmed: false,
    },
  ]);
});

test('the shopping list counts every change, names places, and narrows by property', async () => {
  const { server, home, add, open } = setUp();
  const rental = server.add('property', { name: 'Rental' });
  const doneAgo = days => ({ lastDoneAt: addDays(today(), -days) });
  const [typed, photographed, overdue, retired] = [
    add({ place: 'Attic' }),
    add(),
    add({ propertyId: rental.id }),
    add({ retiredOn: today() }),
  ];
  typed.addFilter({ partNumber: 'FC100', size: '16x25x4' });
  typed.addTask(doneAgo(10));
  typed.addTask({
    title: 'Change it yearly',
    intervalDays: 365,
    ...doneAgo(10),
  });
  photographed.addFilter({
    partNumber: 'FC-100',
    maker: 'Honeywell',
    size: '16x25x4 MERV 11',
    qty: 2,
  });
  photographed.addTask(doneAgo(10));
  overdue.addTask(doneAgo(400));
  retired.addTask(doneAgo(10));

  const { device } = await open('ShoppingList');
  await press('1 year');
  await find('12 × Air filter');
  await find(/Attic · Home · in 80 days · 4 changes/);
  const listed = async propertyId => {
    const { lines } = await readShopping(device, {
      today: today(),
      until: addDays(today(), 365),
      propertyId,
    });
    return shoppingText(lines, ({ needs }) => `${needs.length} unit`).split(
      '\n',
    );
  };
  const known = expect.stringMatching(
    /^12 × Air filter: Honeywell FC-?100 16x25x4 MERV 11$/,
  );
  expect(await listed(undefined)).toEqual([
    '5 × Air filter: number unknown, for 1 unit',
    known,
  ]);
  expect(await listed(home.id)).toEqual([known]);
});

test.each([
  ['part', 'task'],
  ['task', 'part'],
])(
  "a manual's %s and then its %s are tied together, outside the template too",
  async (...order) => {
    const { add, open } = setUp();
    const { assetId } = add();
    const { device } = await open('ShoppingList');
    const findings = {
      parts: [
        { partNumber: 'UV-12', description: 'UV lamp', kind: 'wear', page: 2 },
      ],
      filterSizes: [],
      intervals: [
        { title: 'Replace the UV lamp', intervalDays: 300, quote: '', page: 3 },
      ],
    };
    const { propertyId } = await device.get('asset', assetId);
    const id = await device.create('document', {
      propertyId,
      assetId,
      kind: 'manual',
    });
    for (const what of order) {
      const blueprint = await readBlueprint(device, assetId);
      const [offer] =
        what === 'part'
          ? partOffers(blueprint, { id, kind: 'manual' }, findings)
          : taskOffers(blueprint, findings, today());
      await act(() => device.write(offer.writes));
    }
    const { lines } = await readShopping(device, {
      today: today(),
      until: addDays(today(), 365),
    });
    expect(lines).toMatchObject([{ partNumber: 'UV-12', qty: 1 }]);
  },
);
