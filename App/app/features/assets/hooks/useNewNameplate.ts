import type { Asset } from '@home-equipment/data/entities/asset';

import { useDevice } from '@app/data';
import usePending from '@app/hooks/usePending';
import useToast from '@app/hooks/useToast';

import { photoWrite } from '../assetWrites';

import usePhotoSource from './usePhotoSource';

/** Gives a saved asset a new nameplate photo, which its card then offers to read. An earlier one stays among its documents. */
export default function useNewNameplate({
  id,
  propertyId,
  nameplatePhotoId,
}: Asset): ReturnType<typeof usePending> {
  const device = useDevice();
  const askForPhoto = usePhotoSource();
  const toast = useToast();
  return usePending(async () => {
    const file = await askForPhoto('Nameplate photo');
    if (!file) return;
    const photoId = await device.uploads.keep(propertyId, [file]);
    await device.write([
      photoWrite({ id: photoId }, { propertyId, assetId: id }),
      {
        action: 'update',
        type: 'asset',
        id,
        fields: { nameplatePhotoId: photoId, scanId: null },
      },
    ]);
    toast(
      nameplatePhotoId
        ? 'Photo saved. The earlier one is under Documents.'
        : 'Photo saved',
      { tone: 'success' },
    );
  });
}
