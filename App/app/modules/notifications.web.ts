// A page cannot schedule a notification for a time when it is closed.
import type { NotificationPermission } from './notifications.types';

export const NOTIFICATION_CAP: number = 0;

export async function getNotificationPermission(): Promise<NotificationPermission> {
  return 'unsupported';
}

export const requestNotificationPermission = getNotificationPermission;

export async function replaceScheduled(): Promise<number> {
  return 0;
}

export function receiveNotificationPresses(): void {}

export function onNotificationPress(): () => void {
  return () => {};
}
