// The browser tests walk through these screens. Here they are drawn with each phone's own headers and controls.
import { Platform } from 'react-native';

import { act, screen } from '@testing-library/react-native';

import InterfaceProvider from '@app/components/InterfaceProvider';

import {
  FakeServer,
  makeAccount,
  renderWithData,
} from '../../test/data/renderWithData';

import { SCREENS } from './screens';

// Jest resolves files as iOS does, and so finds only a stub for Android's drop-down.
jest.mock(
  '@react-native-picker/picker/dist/commonjs/PickerAndroid',
  () => () => null,
);

jest.setTimeout(240_000);
afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'] as const)(
  'the screens around the asset open on %s',
  async system => {
    jest.replaceProperty(Platform, 'OS', system);
    const server = new FakeServer(makeAccount({ plan: 'fleet' }));
    const propertyId = server.add('property', {
      name: 'Oak Duplex',
      address: '12 Oak Lane',
      isPrimary: true,
    }).id;
    const partnerId = server.add('partner', {
      name: 'Lakeside',
      email: 'office@example.com',
    }).id;
    const assetId = server.add('asset', {
      propertyId,
      partnerId,
      module: 'hvac',
      name: 'Attic furnace',
      brand: 'Acme',
      model: 'AB-100',
    }).id;
    const { navigation } = await renderWithData(() => null, {
      server,
      wrapper: InterfaceProvider,
      screens: Object.fromEntries(
        SCREENS.map(({ name, component }) => [name, component]),
      ),
    });

    for (const [name, params, text] of [
      ['Settings', {}, 'Recall alerts'],
      ['Sync', {}, 'Up to date'],
      ['Profile', {}, 'Time zone'],
      ['DeleteAccount', {}, 'This cannot be undone'],
      ['Properties', {}, '12 Oak Lane · 1 asset'],
      ['Property', { propertyId }, 'Home base not locked'],
      ['EditProperty', { propertyId }, 'Address'],
      ['Partners', {}, 'Lakeside'],
      ['EditPartner', { partnerId }, 'Attic furnace'],
      ['Request', { assetId, type: 'quote' }, 'Preferred date'],
      ['EditTask', { assetId }, 'Repeat every'],
      ['EditPerson', { role: 'member' }, 'Oak Duplex'],
      ['Assistant', {}, 'The assistant is locked'],
      ['BatchGrid', { propertyId }, 'Add a row'],
      ['ImportCsv', { propertyId }, 'Choose a file'],
      ['TaxLedger', { propertyId }, 'Total expenses'],
      ['Dossier', { propertyId }, 'Export PDF'],
    ]) {
      await act(async () =>
        navigation.reset({
          routes: [{ name: 'Start' }, { name, params }],
          index: 1,
        }),
      );
      expect(
        await screen.findByText(text, {}, { timeout: 30_000 }),
      ).toBeTruthy();
    }
  },
);
