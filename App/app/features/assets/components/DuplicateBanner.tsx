import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { assetTitle } from '@home-equipment/data/entities/asset';
import { plainCode } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import { useRecords } from '@app/data';

import type { AssetFormState } from '../hooks/useAssetForm';

interface Props {
  form: AssetFormState;
  propertyId: string;
  /** The asset that the form saves, which is no duplicate of itself. */
  assetId: string;
}

export default function DuplicateBanner({
  form,
  propertyId,
  assetId,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const serial = plainCode(
    useWatch({ control: form.control, name: 'serial' }) ?? '',
  );
  const { data: assets = [] } = useRecords(
    'asset',
    { where: { propertyId } },
    { enabled: !!serial },
  );
  const twin =
    serial &&
    assets.find(one => one.id !== assetId && plainCode(one.serial) === serial);
  if (!twin) return null;
  return (
    <Banner
      tone="warning"
      title="You already have this serial"
      message={`It belongs to ${assetTitle(twin)}.`}
      actions={[
        {
          label: 'Open that asset',
          onPress: () => navigation.navigate('Asset', { assetId: twin.id }),
        },
      ]}
    />
  );
}
