import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';

import { useDevice } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import useToast from '@app/hooks/useToast';

import { deletionMessage } from '../wording';

/** Asks first, and says whether the asset was deleted. */
export default function useDeleteAsset(): (asset: Asset) => Promise<boolean> {
  const device = useDevice();
  const confirm = useConfirm();
  const toast = useToast();
  return async asset => {
    try {
      const isConfirmed = await confirm({
        title: `Delete ${assetTitle(asset)}?`,
        message: deletionMessage(
          await device.previewDeletion('asset', asset.id),
        ),
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (isConfirmed) await device.delete('asset', asset.id);
      return isConfirmed;
    } catch (error) {
      toast((error as Error).message, { tone: 'danger' });
      return false;
    }
  };
}
