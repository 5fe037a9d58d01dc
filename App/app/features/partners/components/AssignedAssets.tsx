import { type ReactElement, useState } from 'react';

import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { Property } from '@home-equipment/data/entities/property';

import { assetLook } from '@app/assetLook';
import ChoiceRow from '@app/components/ChoiceRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import {
  useCountsBy,
  useCurrentProperty,
  usePropertyAccess,
  useRecords,
} from '@app/data';
import { dotted } from '@app/utils/dotted';

interface Props {
  properties: Property[];
  partnerId: string;
  /** By asset, where the user has changed it. */
  choices: Record<string, boolean>;
  disabled: boolean;
  onChoose: (assetId: string, isAssigned: boolean) => void;
}

/** The assets that a partner looks after, one property at a time. */
export default function AssignedAssets({
  properties,
  partnerId,
  choices,
  disabled,
  onChoose,
}: Props): ReactElement | null {
  const [chosenId, choose] = useState(useCurrentProperty()?.id);
  const property: Property | undefined =
    properties.find(one => one.id === chosenId) ?? properties[0];
  const access = usePropertyAccess(property?.id);
  const { data: counts = {} } = useCountsBy('asset', 'propertyId', {
    partnerId,
    retiredOn: null,
  });
  const { data: partners = [] } = useRecords('partner');
  const { data: assets = [], isPending } = useRecords(
    'asset',
    { where: { propertyId: property?.id, retiredOn: null }, orderBy: 'module' },
    { enabled: Boolean(property) },
  );
  if (!property) return null;

  function rowOf(asset: Asset): ReactElement {
    const checked = choices[asset.id] ?? asset.partnerId === partnerId;
    const other = partners.find(
      one => one.id === asset.partnerId && one.id !== partnerId,
    );
    const note = other && `${checked ? 'Replaces' : 'With'} ${other.name}`;
    return (
      <Row
        key={asset.id}
        {...assetLook(asset)}
        title={assetTitle(asset)}
        subtitle={dotted(asset.place, note)}
        multiple
        checked={checked}
        disabled={disabled || !access?.can('update', 'asset', asset)}
        onPress={() => onChoose(asset.id, !checked)}
      />
    );
  }

  return (
    <>
      {properties.length > 1 && (
        <Group header="Looks after">
          <ChoiceRow
            label="Property"
            options={properties.map(({ id, name }) => ({
              value: id,
              label: counts[id] ? `${name} (${counts[id]})` : name,
            }))}
            value={property.id}
            onChange={id => choose(id ?? undefined)}
          />
        </Group>
      )}
      <Group
        header={properties.length > 1 ? undefined : 'Looks after'}
        loading={isPending}
        empty="This property has no equipment yet."
        footer="These assets show the partner on their card, with buttons to request service or a quote."
      >
        {assets.map(rowOf)}
      </Group>
    </>
  );
}
