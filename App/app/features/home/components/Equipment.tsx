import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HOME_MODULES, MODULE_NAMES } from '@home-equipment/data/modules';

import AppText from '@app/components/AppText';
import Block from '@app/components/Block';
import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Tile from '@app/components/Tile';
import TileGrid from '@app/components/TileGrid';
import { useCountsBy, useRecords } from '@app/data';
import { Checklist } from '@app/features/scanner';
import { MODULE_LOOKS } from '@app/theme';

import RecentAsset from './RecentAsset';

const RECENT_ASSETS = 5;

interface Props {
  propertyId: string;
  canAdd: boolean;
}

export default function Equipment({ propertyId, canAdd }: Props): ReactElement {
  const navigation = useNavigation();
  const counts = useCountsBy('asset', 'module', {
    propertyId,
    retiredOn: null,
  }).data;
  const recent = useRecords('asset', {
    where: { propertyId, retiredOn: null },
    orderBy: '-createdAt',
    limit: RECENT_ASSETS,
  }).data;
  return (
    <>
      {recent?.length === 0 && canAdd && (
        <Block>
          <AppText tone="neutral">
            Start with the furnace or the water heater. Its label has the brand,
            model and serial number.
          </AppText>
          <Button
            label="Scan your first nameplate"
            icon="line-scan"
            onPress={() => navigation.navigate('Scanner')}
          />
          <Button
            label="Enter manually"
            variant="secondary"
            onPress={() => navigation.navigate('EditAsset')}
          />
        </Block>
      )}
      {canAdd && <Checklist propertyId={propertyId} />}
      <TileGrid>
        {HOME_MODULES.map(module => (
          <Tile
            key={module}
            {...MODULE_LOOKS[module]}
            label={MODULE_NAMES[module]}
            count={counts && (counts[module] ?? 0)}
            onPress={() => navigation.navigate('Module', { module })}
          />
        ))}
      </TileGrid>
      {!!recent?.length && (
        <Group title="Recently added">
          {recent.map(asset => (
            <RecentAsset key={asset.id} asset={asset} />
          ))}
        </Group>
      )}
    </>
  );
}
