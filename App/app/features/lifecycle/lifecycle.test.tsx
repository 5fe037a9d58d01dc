import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addDays, today } from '@home-equipment/data/dates';

import InterfaceProvider from '@app/components/InterfaceProvider';
import { NOTIFICATION_CAP } from '@app/modules/notifications';
import { notificationsChanged } from '@app/redux/preferencesSlice';

import {
  FakeServer,
  makeAccount,
  renderWithData,
} from '../../../test/data/renderWithData';
import { phone } from '../../../test/phone';

import { ReminderScheduler } from '.';
import RemindersScreen from './screens/RemindersScreen';

const PATIENCE = { timeout: 20_000 };
jest.setTimeout(90_000);

function Screen() {
  return (
    <>
      <ReminderScheduler />
      <RemindersScreen />
    </>
  );
}

async function showTasksDueIn(days) {
  const server = new FakeServer(makeAccount({ plan: 'pro' }));
  const propertyId = server.add('property', {
    name: 'Home',
    isPrimary: true,
  }).id;
  const unit = { propertyId, module: 'hvac', brand: 'Acme', model: 'AB-100' };
  const assetId = server.add('asset', unit).id;
  days.forEach((intervalDays, index) =>
    server.add('lifecycleTask', {
      propertyId,
      assetId,
      title: `Task ${index}`,
      intervalDays,
      lastDoneAt: today(),
    }),
  );
  return {
    unit,
    ...(await renderWithData(Screen, { server, wrapper: InterfaceProvider })),
  };
}

const scheduled = () => [...phone.scheduled.values()];

test('notifies 14 days and 1 day ahead, once a day, after the user allows it', async () => {
  const { store } = await showTasksDueIn([30, 43]);
  const allow = await screen.findByText('Allow notifications', {}, PATIENCE);
  expect(scheduled()).toEqual([]);
  fireEvent.press(allow);
  await waitFor(() => expect(scheduled()).toHaveLength(3), PATIENCE);
  expect(scheduled().map(one => [today(one.at), one.title])).toEqual([
    [addDays(today(), 16), '1 reminder for your equipment'],
    [addDays(today(), 29), '2 reminders for your equipment'],
    [addDays(today(), 42), '1 reminder for your equipment'],
  ]);

  await act(async () =>
    store.dispatch(notificationsChanged({ reminders: false })),
  );
  await waitFor(() => expect(scheduled()).toEqual([]), PATIENCE);
});

test("keeps the soonest notifications within the platform's cap", async () => {
  phone.notificationPermission = 'granted';
  await showTasksDueIn(
    Array.from({ length: 40 }, (_, index) => 20 + index * 20),
  );
  await waitFor(
    () => expect(scheduled()).toHaveLength(NOTIFICATION_CAP),
    PATIENCE,
  );
  expect(today(scheduled()[0].at)).toBe(addDays(today(), 6));
});

test('an asset added offline has its tasks', async () => {
  const { device, unit } = await showTasksDueIn([]);
  await act(async () => phone.setOnline(false));
  await act(() =>
    device.create('asset', { ...unit, systemType: 'Gas furnace' }),
  );
  expect(await device.list('lifecycleTask')).toContainEqual(
    expect.objectContaining({ partSlot: 'air-filter', intervalDays: 90 }),
  );
});
