import type { ReactElement } from 'react';

import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Property } from '@home-equipment/data/entities/property';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecords } from '@app/data';
import { MODULE_LOOKS } from '@app/theme';

interface Props {
  property: Property;
  partnerId: string;
  /** By asset, where the user has changed it. */
  choices: Record<string, boolean>;
  disabled: boolean;
  onChoose: (assetId: string, isAssigned: boolean) => void;
}

export default function AssignedAssets({
  property,
  partnerId,
  choices,
  disabled,
  onChoose,
}: Props): ReactElement {
  const access = usePropertyAccess(property.id);
  const { data: partners = [] } = useRecords('partner');
  const { data: assets = [] } = useRecords('asset', {
    where: { propertyId: property.id },
    orderBy: 'module',
  });

  function rowOf(asset: Asset): ReactElement {
    const checked = choices[asset.id] ?? asset.partnerId === partnerId;
    const other = partners.find(
      one => one.id === asset.partnerId && one.id !== partnerId,
    );
    const note = other && `${checked ? 'Replaces' : 'With'} ${other.name}`;
    return (
      <Row
        key={asset.id}
        {...MODULE_LOOKS[asset.module]}
        title={assetTitle(asset)}
        subtitle={[asset.place, note].filter(Boolean).join(' · ')}
        multiple
        checked={checked}
        disabled={disabled || !access?.can('update', 'asset', asset)}
        onPress={() => onChoose(asset.id, !checked)}
      />
    );
  }

  return (
    <Group header={`Services at ${property.name}`}>{assets.map(rowOf)}</Group>
  );
}
