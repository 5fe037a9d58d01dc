import type { ReactElement } from 'react';

import { useQuery } from '@tanstack/react-query';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import SwitchRow from '@app/components/SwitchRow';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@app/modules/notifications';
import type { NotificationPermission } from '@app/modules/notifications.types';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { notificationsChanged } from '@app/redux/preferencesSlice';

const NOTES: Partial<Record<NotificationPermission, string>> = {
  denied: "Notifications are off for this app in your phone's settings.",
  unsupported: 'In a browser, reminders and recalls show in the app only.',
};

export default function NotificationRows(): ReactElement {
  const dispatch = useAppDispatch();
  const wanted = useAppSelector(state => state.preferences.notifications);
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: getNotificationPermission,
    networkMode: 'always',
    staleTime: 0,
  });
  return (
    <Group header="Notifications" footer={permission && NOTES[permission]}>
      <SwitchRow
        title="Maintenance reminders"
        icon="bell"
        iconColor="orange"
        value={wanted.reminders}
        onChange={reminders => dispatch(notificationsChanged({ reminders }))}
      />
      <SwitchRow
        title="Recall alerts"
        icon="alert"
        iconColor="red"
        value={wanted.recalls}
        onChange={recalls => dispatch(notificationsChanged({ recalls }))}
      />
      {permission === 'notAsked' && (
        <Row
          button
          title="Allow notifications"
          onPress={() => requestNotificationPermission().then(() => refetch())}
        />
      )}
    </Group>
  );
}
