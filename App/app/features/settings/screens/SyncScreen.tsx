import type { ReactElement } from 'react';

import Banner from '@app/components/Banner';
import DetailRow from '@app/components/DetailRow';
import Group from '@app/components/Group';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import {
  useDevice,
  useRefusedChanges,
  useSession,
  useSyncStatus,
} from '@app/data';
import usePending from '@app/hooks/usePending';

import RefusedRow from '../components/RefusedRow';
import { syncSummary } from '../syncSummary';

export default function SyncScreen(): ReactElement {
  const device = useDevice();
  const { serverUrl } = useSession();
  const status = useSyncStatus();
  const refused = useRefusedChanges().data ?? [];
  const sync = usePending(() => device.sync.everything());
  const retry = usePending(() => device.retryRefused());
  const problem = status.failure ?? sync.error ?? retry.error;
  const { lastSyncedAt } = status;
  return (
    <ListPage
      title="Sync"
      before={
        <>
          {!!problem && <Banner tone="danger" message={problem} />}
          <Group footer="Changes are saved on this device first, and sent when there is a connection.">
            <Row title="Status" {...syncSummary(status)} />
            <DetailRow
              label="Last synced"
              value={
                lastSyncedAt &&
                new Date(lastSyncedAt).toLocaleString(undefined, {
                  dateStyle: 'medium',
                  timeStyle: 'short',
                })
              }
              placeholder="Never"
            />
            <DetailRow label="Server" value={serverUrl} />
            <Row
              button
              title="Sync now"
              busy={sync.pending}
              onPress={sync.run}
            />
          </Group>
        </>
      }
      sections={[
        {
          key: 'refused',
          title: 'Not accepted',
          items: refused,
          action: { label: 'Try all again', onPress: retry.run },
          footer:
            'These stay on this device until you fix, retry or discard them.',
        },
      ]}
      keyOf={change => change.id}
      renderRow={change => <RefusedRow change={change} />}
    />
  );
}
