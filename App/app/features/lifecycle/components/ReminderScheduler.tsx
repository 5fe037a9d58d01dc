import { useEffect } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';

import {
  addDays,
  type CalendarDate,
  today as dayOf,
} from '@home-equipment/data/dates';
import type { Recall } from '@home-equipment/data/entities/recall';
import {
  type DueTask,
  remindersByDay,
} from '@home-equipment/data/rules/reminders';

import { useRecords, useToday } from '@app/data';
import {
  onNotificationPress,
  replaceScheduled,
} from '@app/modules/notifications';
import type { ScheduledNotification } from '@app/modules/notifications.types';
import { useAppSelector } from '@app/redux/hooks';

import { useDueTasks } from '../hooks/useDueTasks';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

// With no zone named, this is the phone's own 9 o'clock.
const morningOf = (day: CalendarDate): Date => new Date(`${day}T09:00:00`);

function taskNotifications(
  items: DueTask[],
  today: CalendarDate,
): ScheduledNotification[] {
  return remindersByDay(items, today).map(({ day, title, body }) => ({
    id: `tasks-${day}`,
    title,
    body,
    at: morningOf(day),
  }));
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
  replaceScheduled(notifications).catch(console.warn);
}

/** Keeps the phone's waiting notifications in step with the records, and tops them up each day. */
export default function ReminderScheduler(): null {
  const navigation = useNavigation();
  const wanted = useAppSelector(state => state.preferences.notifications);
  const { permission } = useNotificationPermission();
  const today = useToday();
  const { data: tasks } = useDueTasks();
  const { data: recalls } = useRecords('recall');

  useEffect(() => {
    if (permission !== 'granted' || !tasks || !recalls) return;
    schedule([
      ...(wanted.reminders ? taskNotifications(tasks, today) : []),
      ...(wanted.recalls
        ? recalls.filter(one => !one.dismissed).flatMap(recallNotifications)
        : []),
    ]);
  }, [permission, tasks, recalls, wanted, today]);

  useEffect(
    () =>
      onNotificationPress(({ assetId }) => {
        if (assetId) navigation.navigate('Asset', { assetId });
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
