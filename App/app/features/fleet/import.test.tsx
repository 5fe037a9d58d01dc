import { fireEvent, screen } from '@testing-library/react-native';

import { importAssets } from '@home-equipment/data/api/fleet';

import { workbookOf } from '../../../../Data/test/workbook';
import { openApp, PATIENT } from '../../../test/app/openApp';
import { FakeServer, makeAccount } from '../../../test/data/renderWithData';
import { phone } from '../../../test/phone';

const press = async name =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENT));

test('a phone imports a workbook sheet by sheet, each into the building that it is named for', async () => {
  const server = new FakeServer(makeAccount({ plan: 'fleet' }));
  const oak = server.add('property', { name: 'Oak', isPrimary: true });
  const elm = server.add('property', { name: 'Elm' });
  server.on(importAssets, ({ body }) => ({ count: body.assets.length }));
  const header = ['What', 'Make', 'Mod #'];
  const content = workbookOf({
    Elm: [header, ['HWH', 'Café', 'E1']],
    Oak: [header, ['DW', 'GE', 'O1']],
  });
  phone.willPickDocuments({ name: 'units.xlsx', content });
  const app = await openApp(server);
  await app.go('ImportCsv', { propertyId: oak.id });

  await press('Choose a file');
  await press('Import 1');
  await press('Go on to the sheet “Oak”');
  await press('Import 1');
  await screen.findByText('1 asset added', {}, PATIENT);
  expect(
    server.callsTo(importAssets).map(({ body }) => body.assets[0].fields),
  ).toMatchObject([
    { propertyId: elm.id, brand: 'Café', systemType: 'Water heater' },
    { propertyId: oak.id, systemType: 'Dishwasher' },
  ]);
});
