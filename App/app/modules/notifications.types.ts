/** `unsupported` is the browser, where reminders show in the app only. */
export type NotificationPermission =
  'granted' | 'denied' | 'notAsked' | 'unsupported';

/** Comes back to `onNotificationPress`. */
export type NotificationData = Record<string, string>;

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  at: Date;
  data?: NotificationData;
}
