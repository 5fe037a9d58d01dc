import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';

import DetailRow from '@app/components/DetailRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';

import useNewNameplate from '../hooks/useNewNameplate';

interface Props {
  asset: Asset;
  canEdit: boolean;
}

/** What is needed less often, and so stands under the tabs. */
export default function AssetDetails({ asset, canEdit }: Props): ReactElement {
  const retake = useNewNameplate(asset);
  return (
    <Group>
      {!!asset.notes && <DetailRow label="Notes" value={asset.notes} />}
      {canEdit && asset.nameplatePhotoId && (
        <Row
          button
          icon="camera-retake-outline"
          title="Retake nameplate photo"
          subtitle={retake.error}
          tone="danger"
          onPress={retake.run}
        />
      )}
    </Group>
  );
}
