import { Platform } from 'react-native';

import notifee, {
  AlarmType,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import type {
  NotificationData,
  NotificationPermission,
  ScheduledNotification,
} from './notifications.types';

/** How many notifications the system keeps waiting. */
export const NOTIFICATION_CAP: number = Platform.OS === 'ios' ? 64 : 50;

// Notifee refuses a time that has passed by the moment that it is called.
const SOONEST_MS = 5_000;

function permissionOf({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
    return 'notAsked';
  return authorizationStatus === AuthorizationStatus.DENIED
    ? 'denied'
    : 'granted';
}

/** Android says `denied` until it has asked, so offer to ask in that state too. */
export async function getNotificationPermission(): Promise<NotificationPermission> {
  return permissionOf(await notifee.getNotificationSettings());
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  return permissionOf(await notifee.requestPermission());
}

let lastReplacement: Promise<unknown> = Promise.resolve();

/** Replaces all waiting notifications with the soonest that fit the cap, and returns how many those are. */
export function replaceScheduled(
  notifications: readonly ScheduledNotification[],
): Promise<number> {
  // In turn, or an older list could be left mixed into a newer one.
  const replacement = lastReplacement.then(() => schedule(notifications));
  lastReplacement = replacement.catch(() => {});
  return replacement;
}

async function schedule(
  notifications: readonly ScheduledNotification[],
): Promise<number> {
  const soonest = notifications
    .filter(({ at }) => at.getTime() > Date.now())
    .sort((a, b) => a.at.getTime() - b.at.getTime())
    .slice(0, NOTIFICATION_CAP);
  await notifee.cancelTriggerNotifications();
  const channelId = await notifee.createChannel({
    id: 'reminders',
    name: 'Maintenance reminders',
  });
  for (const { at, data = {}, ...content } of soonest) {
    await notifee.createTriggerNotification(
      {
        ...content,
        data,
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(at.getTime(), Date.now() + SOONEST_MS),
        // Fires while the phone dozes, and needs no permission for exact alarms.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    );
  }
  return soonest.length;
}

let pressListener: ((data: NotificationData) => void) | undefined;
let unheardPress: NotificationData | undefined;

function announcePress(notification: Notification | undefined): void {
  const data = (notification?.data ?? {}) as NotificationData;
  if (pressListener) pressListener(data);
  else unheardPress = data;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) announcePress(detail.notification);
}

/** Called once from index.js: a press can start the app, before any screen exists. */
export function receiveNotificationPresses(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
}

/** Sets the one listener, which also hears of a press that came before it. Returns a function that stops it. */
export function onNotificationPress(
  listener: (data: NotificationData) => void,
): () => void {
  pressListener = listener;
  const waiting = unheardPress;
  unheardPress = undefined;
  if (waiting) listener(waiting);
  // Android may report the press that started the app only in this way, and only once.
  if (Platform.OS === 'android') {
    void notifee.getInitialNotification().then(initial => {
      if (initial && !waiting) announcePress(initial.notification);
    });
  }
  return () => {
    if (pressListener === listener) pressListener = undefined;
  };
}
