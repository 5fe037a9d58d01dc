import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { groupBy } from 'es-toolkit';

import { MODULE_NAMES } from '@home-equipment/data/modules';

import EmptyState from '@app/components/EmptyState';
import ListPage from '@app/components/ListPage';
import {
  useCurrentProperty,
  useDevice,
  usePages,
  usePropertyAccess,
} from '@app/data';
import { DUE_TOPICS, readStandings } from '@app/features/lifecycle';
import useActionMenu from '@app/hooks/useActionMenu';
import type { ScreenProps } from '@app/routes';
import { MODULE_LOOKS } from '@app/theme';

import AssetRow from '../components/AssetRow';

export default function ModuleScreen({
  route,
}: ScreenProps<'Module'>): ReactElement {
  const { module } = route.params;
  const navigation = useNavigation();
  const device = useDevice();
  const choose = useActionMenu();
  const propertyId = useCurrentProperty()?.id;
  const canAdd = usePropertyAccess(propertyId)?.can('create', 'asset');
  const { items, isLoading, loadMore } = usePages(
    ['module', propertyId, module],
    DUE_TOPICS,
    async (_, limit) => {
      const assets = await device.list('asset', {
        where: { propertyId, module },
        orderBy: 'assetTitle',
        limit,
      });
      const tasks = groupBy(
        await readStandings(
          device.sql,
          assets.map(asset => asset.id),
        ),
        ({ task }) => task.assetId,
      );
      return assets.map(asset => ({ asset, tasks: tasks[asset.id] ?? [] }));
    },
    { enabled: !!propertyId },
  );
  const scan = {
    label: 'Scan a nameplate',
    onPress: () => navigation.navigate('Scanner', { module }),
  };
  const enter = {
    label: 'Enter manually',
    onPress: () => navigation.navigate('EditAsset', { module }),
  };

  async function add(): Promise<void> {
    const way = await choose({
      title: `Add to ${MODULE_NAMES[module]}`,
      options: [scan, enter].map(value => ({ label: value.label, value })),
    });
    way?.onPress();
  }

  return (
    <ListPage
      title={MODULE_NAMES[module]}
      actions={
        canAdd ? [{ label: 'Add asset', icon: 'plus', onPress: add }] : []
      }
      onRefresh={() => device.syncNow()}
      loading={isLoading}
      sections={[{ key: module, items }]}
      onEndReached={loadMore}
      keyOf={({ asset }) => asset.id}
      renderRow={item => <AssetRow {...item} />}
      empty={
        <EmptyState
          {...MODULE_LOOKS[module]}
          title={`Nothing in ${MODULE_NAMES[module]} yet`}
          message={
            canAdd
              ? 'Photograph a nameplate, or type in what you know.'
              : undefined
          }
          action={canAdd ? scan : undefined}
          secondaryAction={canAdd ? enter : undefined}
        />
      }
    />
  );
}
