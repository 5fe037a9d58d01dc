import { Linking } from 'react-native';
import type { ReactElement } from 'react';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import SwitchRow from '@app/components/SwitchRow';
import { useNotificationPermission } from '@app/features/lifecycle';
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
  const { permission, ask } = useNotificationPermission();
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
        <Row button title="Allow notifications" onPress={ask} />
      )}
      {permission === 'denied' && (
        <Row
          button
          title="Open the phone's settings"
          onPress={() => Linking.openSettings()}
        />
      )}
    </Group>
  );
}
