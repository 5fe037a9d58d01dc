import { Text } from 'react-native';

import { act, screen, waitFor } from '@testing-library/react-native';

import { findErasedAccounts } from '@home-equipment/data/api/privacy';
import { sync } from '@home-equipment/data/api/sync';
import { Refusal } from '@home-equipment/data/refusal';

import { pickFiles } from '../../test/data/pickFiles';
import {
  FakeServer,
  renderWithData,
  sessionOn,
} from '../../test/data/renderWithData';
import { phone } from '../../test/phone';

import {
  useCurrentProperty,
  useDevice,
  usePropertyAccess,
  useRecords,
  useSession,
  useSyncStatus,
} from '.';

const PATIENT = { timeout: 30_000 };
let session;
let device;

function Partners() {
  device = useDevice();
  const { data = [] } = useRecords('partner');
  const role = usePropertyAccess(useCurrentProperty()?.id)?.role ?? 'nobody';
  return (
    <Text>{`${role}: ${data.length} partners, ${useSyncStatus().pending} pending`}</Text>
  );
}

function Root() {
  session = useSession();
  return session.status === 'ready' ? (
    <Partners />
  ) : (
    <Text>{session.status}</Text>
  );
}

test('a screen follows a write, and reconnecting sends it', async () => {
  const server = new FakeServer();
  server.add('property', { name: 'Home' });
  await renderWithData(Partners, { server });
  await screen.findByText('owner: 0 partners, 0 pending', {}, PATIENT);
  await act(async () => phone.setOnline(false));
  await act(() => device.create('partner', { name: 'Plumber' }));
  await screen.findByText('owner: 1 partners, 1 pending', {}, PATIENT);
  await act(async () => phone.setOnline(true));
  await screen.findByText('owner: 1 partners, 0 pending', {}, PATIENT);
  expect(server.all('partner')).toHaveLength(1);
});

test('an expired session keeps its queue, out of sight of other accounts, until wiped', async () => {
  const { server } = await renderWithData(Root, { signedOut: true });
  const signIn = async (to, text) => {
    await act(() => session.signIn(sessionOn(to)));
    await screen.findByText(text, {}, PATIENT);
  };
  await signIn(server, 'nobody: 0 partners, 0 pending');
  server.on(sync, () => {
    throw new Refusal(401, 'signed_out', 'Sign in again.');
  });
  await act(() => device.create('partner', { name: 'Plumber' }));
  await screen.findByText('signedOut', {}, PATIENT);
  expect(session.hasExpired).toBe(true);

  phone.setOnline(false);
  await signIn(new FakeServer(), 'nobody: 0 partners, 0 pending');
  await signIn(server, 'nobody: 1 partners, 1 pending');
  await act(() => session.signOut({ wipe: true }));
  expect(phone.secrets.size).toBe(0);
  await signIn(server, 'nobody: 0 partners, 0 pending');
});

test('an account that was deleted elsewhere is erased here, with its files', async () => {
  const { server, store } = await renderWithData(Root, { signedOut: true });
  const { id } = server.add('property', { name: 'Home' });
  await act(() => session.signIn(sessionOn(server)));
  await screen.findByText('owner: 0 partners, 0 pending', {}, PATIENT);
  await act(() => device.uploads.keep(id, pickFiles('plate.jpg')));
  expect(phone.files()).toHaveLength(1);

  server.on(findErasedAccounts, ({ body }) => body);
  server.on(sync, () => {
    throw new Refusal(401, 'signed_out', 'Sign in again.');
  });
  await act(() => device.create('partner', { name: 'Plumber' }));
  await waitFor(
    () => expect(store.getState().heldAccounts).toEqual({}),
    PATIENT,
  );
  expect(phone.files()).toEqual([]);
  phone.setOnline(false);
  await act(() => session.signIn(sessionOn(server)));
  await screen.findByText('nobody: 0 partners, 0 pending', {}, PATIENT);
});
