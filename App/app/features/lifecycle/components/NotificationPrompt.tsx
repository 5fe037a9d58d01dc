import { type ReactElement, useState } from 'react';
import { Linking } from 'react-native';

import Banner from '@app/components/Banner';
import { useAppSelector } from '@app/redux/hooks';

import { useNotificationPermission } from '../hooks/useNotificationPermission';

export default function NotificationPrompt(): ReactElement | null {
  const isWanted = useAppSelector(
    state => state.preferences.notifications.reminders,
  );
  const { permission, ask } = useNotificationPermission();
  const [wasRefused, setWasRefused] = useState(false);
  if (!isWanted || (permission !== 'denied' && permission !== 'notAsked'))
    return null;
  const action = wasRefused
    ? { label: 'Open settings', onPress: () => Linking.openSettings() }
    : {
        label: 'Allow notifications',
        onPress: async () => setWasRefused((await ask()) === 'denied'),
      };
  return (
    <Banner
      icon="bell-outline"
      title="Reminders show only in the app"
      message="Allow notifications to hear of each task 14 days and 1 day before it is due."
      actions={[action]}
    />
  );
}
