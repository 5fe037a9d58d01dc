import type { ReactElement } from 'react';

import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice, usePropertyAccess } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import usePending from '@app/hooks/usePending';

import { deletionMessage } from '../wording';

interface Props {
  asset: Asset;
  onDeleted: () => void;
}

/** Asks first, and counts what goes with the asset. */
export default function DeleteAsset({
  asset,
  onDeleted,
}: Props): ReactElement | null {
  const device = useDevice();
  const confirm = useConfirm();
  const access = usePropertyAccess(asset.propertyId);
  const remove = usePending(async () => {
    const isSure = await confirm({
      title: `Delete ${assetTitle(asset)}?`,
      message: deletionMessage(
        asset,
        await device.previewDeletion('asset', asset.id),
      ),
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!isSure) return;
    await device.delete('asset', asset.id);
    onDeleted();
  });

  if (!access?.can('delete', 'asset', asset)) return null;
  return (
    <Group>
      <Row
        destructive
        title="Delete asset"
        icon="trash-can-outline"
        subtitle={remove.error}
        tone="danger"
        onPress={remove.run}
      />
    </Group>
  );
}
