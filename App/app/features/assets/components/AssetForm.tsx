import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { NavigationContainerRefContext } from '@react-navigation/native';

import { changedFields } from '@home-equipment/data/edits';
import type { Asset } from '@home-equipment/data/entities/asset';
import { newId } from '@home-equipment/data/ids';
import type { NameplateReading } from '@home-equipment/data/readings';

import FormModal from '@app/components/FormModal';
import { useDevice, type Write } from '@app/data';
import { AttachedPhoto } from '@app/features/documents';
import useLeave from '@app/hooks/useLeave';
import { successFeedback } from '@app/modules/haptics';

import useAssetForm, {
  type AssetDraft,
  type AssetValues,
} from '../hooks/useAssetForm';

import AssetFields from './AssetFields';
import DeleteAsset from './DeleteAsset';
import DuplicateBanner from './DuplicateBanner';

interface Props {
  title: string;
  propertyId: string;
  /** Left out for a new asset. */
  asset?: Asset;
  /** Values to begin with, laid over the asset's. */
  proposed?: Partial<AssetDraft>;
  /** A photo that is kept on the device, and becomes a new asset's nameplate. */
  photoId?: string;
  scan?: { scanId: string; fields: NameplateReading };
  banner?: ReactNode;
  /** Where a new asset opens once it is saved. */
  cardRoute?: 'Asset' | 'ScannedAsset';
}

export default function AssetForm({
  title,
  propertyId,
  asset,
  proposed,
  photoId,
  scan,
  banner,
  cardRoute = 'Asset',
}: Props): ReactElement {
  const device = useDevice();
  const leave = useLeave();
  const container = useContext(NavigationContainerRefContext);
  const [id] = useState(() => asset?.id ?? newId());
  const [original] = useState(asset);
  const form = useAssetForm({ ...original, ...proposed });
  const scanned = scan && { scanId: scan.scanId };
  const shownPhotoId = photoId ?? asset?.nameplatePhotoId;

  async function save(values: AssetValues): Promise<void> {
    if (original) {
      // Only what changed here, so that another person's edit in the meantime stands.
      await device.update('asset', id, {
        ...changedFields('asset', original, values),
        ...scanned,
      });
    } else {
      const photo: Write[] = photoId
        ? [
            {
              action: 'create',
              type: 'document',
              id: photoId,
              fields: {
                propertyId,
                assetId: id,
                kind: 'photo',
                title: 'Nameplate',
              },
            },
          ]
        : [];
      const fields = {
        ...values,
        ...scanned,
        propertyId,
        nameplatePhotoId: photoId,
      };
      await device.write([
        { action: 'create', type: 'asset', id, fields },
        ...photo,
      ]);
    }
    successFeedback();
    leave();
    // The container opens the card inside the current tab; the modal's own navigator would cover the tabs.
    if (!original) container?.navigate(cardRoute, { assetId: id });
  }

  function leaveCard(): void {
    leave();
    const below: { assetId?: string } | undefined =
      container?.getCurrentRoute()?.params;
    if (below?.assetId === id) container?.goBack();
  }

  return (
    <FormModal
      title={title}
      dirty={form.formState.isDirty || !!photoId || !!scan}
      onSave={form.handleSubmit(save)}
    >
      {banner}
      <DuplicateBanner form={form} propertyId={propertyId} assetId={id} />
      {shownPhotoId && (
        <AttachedPhoto documentId={shownPhotoId} label="Nameplate photo" />
      )}
      <AssetFields form={form} propertyId={propertyId} reading={scan?.fields} />
      {asset && !scan && <DeleteAsset asset={asset} onDeleted={leaveCard} />}
    </FormModal>
  );
}
