import { useEffect } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';

import {
  addDays,
  type CalendarDate,
  today as dayOf,
} from '@home-equipment/data/dates';
import type { Recall } from '@home-equipment/data/entities/recall';
import {
  type DueDay,
  MOST_REMINDER_LINES,
  remindersByDay,
} from '@home-equipment/data/rules/reminders';

import { useDeviceQuery, useRecords, useToday } from '@app/data';
import { logFailure } from '@app/log';
import {
  onNotificationPress,
  replaceScheduled,
} from '@app/modules/notifications';
import type { ScheduledNotification } from '@app/modules/notifications.types';
import { useAppSelector } from '@app/redux/hooks';

import { listDueDays } from '../dueLists';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { DUE_TOPICS } from '../standings';

/** Enough to fill the 64 notifications that a phone keeps, with a fortnight's lead. */
const DUE_DAYS = 80;

// With no zone named, this is the phone's own 9 o'clock.
const morningOf = (day: CalendarDate): Date => new Date(`${day}T09:00:00`);

function taskNotifications(
  dueDays: DueDay[],
  today: CalendarDate,
): ScheduledNotification[] {
  return remindersByDay(dueDays, today).map(
    ({ day, title, body, assetId }) => ({
      id: `tasks-${day}`,
      title,
      body,
      at: morningOf(day),
      ...(assetId && { data: { assetId, tab: 'lifecycle' } }),
    }),
  );
}

/** A warning that is not dismissed comes up the morning after it was found, and again after a week. */
function recallNotifications({
  id,
  assetId,
  title,
  createdAt,
}: Recall): ScheduledNotification[] {
  return [1, 7].map(days => ({
    id: `recall-${id}-${days}`,
    title: 'Your equipment may be affected by a recall',
    body: title,
    at: morningOf(addDays(dayOf(new Date(createdAt)), days)),
    data: { assetId },
  }));
}

function schedule(notifications: ScheduledNotification[]): void {
  replaceScheduled(notifications).catch(error =>
    logFailure('Scheduling reminders', error),
  );
}

/** Keeps the phone's waiting notifications in step with the records, and tops them up each day. */
export default function ReminderScheduler(): null {
  const navigation = useNavigation();
  const wanted = useAppSelector(state => state.preferences.notifications);
  const { permission } = useNotificationPermission();
  const today = useToday();
  const { data: dueDays } = useDeviceQuery(
    ['dueDays', today],
    DUE_TOPICS,
    device =>
      listDueDays(device, {
        after: today,
        days: DUE_DAYS,
        tasksPerDay: MOST_REMINDER_LINES,
      }),
    { enabled: permission === 'granted' },
  );
  const { data: recalls } = useRecords('recall', {
    where: { matchedBy: 'model' },
  });

  useEffect(() => {
    if (permission !== 'granted' || !dueDays || !recalls) return;
    schedule([
      ...(wanted.reminders ? taskNotifications(dueDays, today) : []),
      ...(wanted.recalls
        ? recalls.filter(one => !one.dismissed).flatMap(recallNotifications)
        : []),
    ]);
  }, [permission, dueDays, recalls, wanted, today]);

  useEffect(
    () =>
      onNotificationPress(({ assetId, tab }) => {
        if (assetId)
          navigation.navigate('Asset', {
            assetId,
            tab: tab ? 'lifecycle' : undefined,
          });
        else
          navigation.dispatch(
            CommonActions.navigate(
              'Tabs',
              { screen: 'Reminders' },
              { pop: true },
            ),
          );
      }),
    [navigation],
  );

  // After a sign-out, the account's equipment must not show on the lock screen.
  useEffect(() => () => schedule([]), []);
  return null;
}
