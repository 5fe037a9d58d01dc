import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getNotificationPermission,
  requestNotificationPermission,
} from '@app/modules/notifications';
import type { NotificationPermission } from '@app/modules/notifications.types';

const queryKey = ['notificationPermission'];

interface Permission {
  permission: NotificationPermission | undefined;
  ask(): Promise<NotificationPermission>;
}

/** Read again whenever the app comes back, as it does from the system's settings or prompt. */
export function useNotificationPermission(): Permission {
  const client = useQueryClient();
  const { data, refetch } = useQuery({
    queryKey,
    queryFn: getNotificationPermission,
    networkMode: 'always',
  });
  useEffect(() => {
    const listener = AppState.addEventListener('change', state => {
      if (state === 'active') void refetch();
    });
    return () => listener.remove();
  }, [refetch]);
  return {
    permission: data,
    async ask() {
      const answer = await requestNotificationPermission();
      client.setQueryData(queryKey, answer);
      return answer;
    },
  };
}
