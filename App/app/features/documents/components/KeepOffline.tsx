import type { ReactElement } from 'react';

import { countOf } from '@home-equipment/data/words';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useOfflineFiles } from '@app/data';

export default function KeepOffline({
  assetId,
}: {
  assetId: string;
}): ReactElement | null {
  const { kept, total, isKeeping, error, keepAll } = useOfflineFiles(assetId);
  if (!total) return null;
  return (
    <Group>
      {kept === total ? (
        <Row
          title="Available offline"
          detail={countOf(total, 'file')}
          icon="check"
          iconColor="green"
        />
      ) : (
        <Row
          button
          title="Keep offline"
          subtitle={error?.message ?? `${kept} of ${total} on this device`}
          tone={error ? 'danger' : undefined}
          icon="tray-arrow-down"
          busy={isKeeping}
          onPress={keepAll}
        />
      )}
    </Group>
  );
}
