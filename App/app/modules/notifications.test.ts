import { phone } from '../../test/phone';

import {
  getNotificationPermission,
  NOTIFICATION_CAP,
  onNotificationPress,
  receiveNotificationPresses,
  replaceScheduled,
  requestNotificationPermission,
} from './notifications';

const inDays = days => ({
  id: `day ${days}`,
  title: 'Filter',
  body: 'Due soon',
  at: new Date(Date.now() + days * 86_400_000),
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('remembers the answer %s as %s', async (allowed, permission) => {
  phone.notificationsAllowed = allowed;
  expect(await getNotificationPermission()).toBe('notAsked');
  expect(await requestNotificationPermission()).toBe(permission);
  expect(await getNotificationPermission()).toBe(permission);
});

test('schedules the soonest that fit, and none in the past', async () => {
  const latestFirst = Array.from({ length: 100 }, (_, index) =>
    inDays(98 - index),
  );
  expect(await replaceScheduled(latestFirst)).toBe(NOTIFICATION_CAP);
  const ids = [...phone.scheduled.keys()];
  expect([ids[0], ids.at(-1)]).toEqual(['day 1', `day ${NOTIFICATION_CAP}`]);
});

test('is left with the later of two overlapping lists', async () => {
  await Promise.all([
    replaceScheduled([1, 2, 3].map(inDays)),
    replaceScheduled([inDays(9)]),
  ]);
  expect([...phone.scheduled.keys()]).toEqual(['day 9']);
});

test('holds a press until there is a listener', () => {
  receiveNotificationPresses();
  phone.pressNotification({ assetId: 'early' });
  const listener = jest.fn();
  const stop = onNotificationPress(listener);
  phone.pressNotification({ assetId: 'late' });
  stop();
  expect(listener.mock.calls).toEqual([
    [{ assetId: 'early' }],
    [{ assetId: 'late' }],
  ]);
});
