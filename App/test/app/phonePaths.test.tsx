// What only a phone does, through the whole app.
import { Image } from 'react-native';

import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { searchDocuments } from '@home-equipment/data/api/search';
import { today } from '@home-equipment/data/dates';

import { answerQuestion } from '@app/components/test/prompts';
import { receiveNotificationPresses } from '@app/modules/notifications';

import { phone } from '../phone';

import { furnish } from './furnish';
import { openApp, PATIENT } from './openApp';

// The PDF library's own JavaScript, down to the native view.
jest.mock('react-native-pdf', () => jest.requireActual('react-native-pdf'));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: {}, unlink: async () => {} },
}));

const find = text => screen.findByText(text, {}, PATIENT);
const press = async text => void fireEvent.press(await find(text));

test('a cold start with no signal opens the records, and an edit goes up later', async () => {
  const { server, ids } = furnish();
  const { store } = await openApp(server);
  await act(async () => screen.unmount());
  phone.setOnline(false);

  const app = await openApp(server, store);
  await app.go('EditAsset', { assetId: ids.assetId });
  fireEvent.changeText(
    await screen.findByDisplayValue('X12845', {}, PATIENT),
    'X999',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(
    () => expect(app.navigation.getState().routes).toHaveLength(1),
    PATIENT,
  );
  expect(server.all('asset')).toMatchObject([{ serial: 'X12845' }]);

  await act(async () => phone.setOnline(true));
  await waitFor(
    () => expect(server.all('asset')).toMatchObject([{ serial: 'X999' }]),
    PATIENT,
  );
});

test('a refused camera and a refused location are each explained', async () => {
  const { server, ids } = furnish();
  const app = await openApp(server);
  phone.cameraAllowed = phone.locationAllowed = false;
  await app.go('Scanner');
  await press('Take photo');
  await find(/Camera access is off/);

  await app.go('Property', { propertyId: ids.propertyId });
  await press('Re-lock home base');
  await answerQuestion('Re-lock');
  await find(/Location access is off/);
  expect(server.all('property')[0]).toMatchObject({ lat: 40, lng: -75 });
});

test.each([
  [1, 'Asset'],
  [2, 'RemindersStart'],
])(
  'a notification of %i due tasks opens them on %s, also when the press starts the app',
  async (count, route) => {
    const {
      server,
      ids: { propertyId, assetId },
    } = furnish();
    for (let added = 0; added < count; added++)
      server.add('lifecycleTask', {
        propertyId,
        assetId,
        title: 'Clear the trap',
        intervalDays: 30,
        lastDoneAt: today(new Date()),
      });
    phone.notificationPermission = 'granted';
    const { store } = await openApp(server);
    const reminder = await waitFor(() => {
      const found = [...phone.scheduled.values()].find(({ title, body }) =>
        /Clear the trap/.test(title + body),
      );
      expect(found).toBeDefined();
      return found;
    }, PATIENT);
    await act(async () => screen.unmount());

    receiveNotificationPresses();
    phone.pressNotification(reminder.data);
    await openApp(server, store);
    const opened = await screen.findByTestId(`screen-${route}`, {}, PATIENT);
    await within(opened).findAllByText('Clear the trap', {}, PATIENT);
  },
);

test('a search result opens the PDF at the page that has the words', async () => {
  const { server, ids } = furnish();
  const { documentId, assetId } = ids;
  jest.spyOn(Image, 'resolveAssetSource').mockImplementation(source => source);
  server.on(searchDocuments, () => ({
    matches: [
      {
        documentId,
        assetId,
        title: 'Guide',
        page: 12,
        snippet: 'pressure switch',
      },
    ],
  }));
  const app = await openApp(server);
  await app.go('Search');
  // iOS draws the search field itself.
  const bar = screen.UNSAFE_root.findAll(
    ({ type }) => type === 'RNSSearchBar',
  ).at(-1);
  act(() => bar.props.onChangeText({ nativeEvent: { text: 'pressure' } }));
  await press(/Page 12/);

  const view = await waitFor(
    () => screen.UNSAFE_root.find(({ type }) => type === 'RNPDFPdfView'),
    PATIENT,
  );
  expect(view.props).toMatchObject({
    page: 12,
    path: expect.stringMatching(/^\/app\/Documents\//),
  });
  act(() =>
    view.props.onChange({
      nativeEvent: { message: 'loadComplete|40|612|792|[]' },
    }),
  );
  expect(screen.getByLabelText('Page number').props.value).toBe('12');
});
