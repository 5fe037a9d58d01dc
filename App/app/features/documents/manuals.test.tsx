import { Linking } from 'react-native';
import Clipboard from '@react-native-clipboard/clipboard';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getLoadedFits } from '@home-equipment/data/api/blueprint';

import { answerQuestion } from '@app/components/test/prompts';

import { openApp, PATIENT } from '../../../test/app/openApp';
import { FakeServer } from '../../../test/data/renderWithData';
import { disk, FOLDERS, phone } from '../../../test/phone';

jest.setTimeout(120_000);

async function setUp() {
  const server = new FakeServer();
  server.on(getLoadedFits, () => ({ fits: [] }));
  const home = server.add('property', { name: 'Home', isPrimary: true });
  const asset = server.add('asset', {
    propertyId: home.id,
    module: 'appliances',
    name: 'Fridge',
    brand: 'LG',
    model: 'LRFXC2406D',
  });
  const app = await openApp(server);
  phone.fetch = async url =>
    new Response(String(url).includes('.pdf') ? '%PDF-1.7 a manual' : '<html>');
  return { server, assetId: asset.id, ...app };
}

const find = text => screen.findByText(text, {}, PATIENT);
const press = async text => fireEvent.press(await find(text));

test("a PDF opened on the maker's site is saved to the asset", async () => {
  const { server, assetId, go, sync } = await setUp();
  await go('FindManual', { assetId });
  await press('Open LG’s site');
  const page = await screen.findByTestId('web-page', {}, PATIENT);
  expect(page.props.source.uri).toBe('https://www.lg.com/us/support/');
  expect(phone.clipboard).toBe('LRFXC2406D');

  const mayLoad = url => page.props.onShouldStartLoadWithRequest({ url });
  expect(mayLoad('https://www.lg.com/us/support/manuals')).toBe(true);
  expect(mayLoad('https://www.lg.com/owners.pdf?v=2')).toBe(false);
  await answerQuestion('Save');
  await find('Manual saved');
  await sync();
  expect(server.all('document')).toMatchObject([
    {
      assetId,
      kind: 'manual',
      title: 'LG LRFXC2406D manual',
      fileKey: expect.any(String),
    },
  ]);
});

test('a pasted link is saved only if it holds a PDF', async () => {
  const { server, assetId, go, sync } = await setUp();
  await go('FindManual', { assetId });
  const paste = async text => {
    jest.mocked(Clipboard.getString).mockResolvedValueOnce(text);
    await press('Paste a link to the PDF');
  };
  await paste('file:///app/Documents/records.db');
  await find('Copy the link to the PDF first.');
  await paste('https://example.com/manuals');
  await find(/is a web page, not a PDF/);
  expect(
    phone.files(FOLDERS.caches).filter(name => name !== 'log.txt'),
  ).toEqual([]);
  await paste('Owner’s manual https://example.com/a.pdf');
  await find('Manual saved');
  await sync();
  expect(server.all('document')).toHaveLength(1);
});

test('a file from "Open in" is filed under the chosen asset, and other addresses are ignored', async () => {
  const { server, assetId, sync, settle } = await setUp();
  const inbox = `${FOLDERS.documents}/Inbox`;
  disk.mkdirSync(inbox);
  disk.writeFileSync(`${inbox}/Owner guide.pdf`, '%PDF-1.7');
  const open = url =>
    act(async () => {
      for (const [, listener] of jest
        .mocked(Linking.addEventListener)
        .mock.calls.slice(-2))
        listener({ url });
    });
  await open(`file://${FOLDERS.documents}/records.db`);
  await settle();
  expect(screen.queryByText('Add documents')).toBeNull();

  await open(`file://${inbox}/Owner%20guide.pdf`);
  await find('Owner guide.pdf');
  const save = () =>
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  save();
  await find('Choose the asset that it belongs to');
  fireEvent.press(screen.getByLabelText(/^Asset/));
  const wheel = await waitFor(
    () =>
      screen.UNSAFE_root.findAll(
        ({ props }) => props.onValueChange && 'selectedValue' in props,
      )[0],
  );
  act(() => wheel.props.onValueChange(assetId));
  save();
  await find('1 document added');
  await sync();
  expect(server.all('document')).toMatchObject([
    { assetId, kind: 'manual', title: 'Owner guide' },
  ]);
  expect(phone.files(inbox)).toEqual([]);
});
