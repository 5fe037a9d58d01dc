import { type ReactElement, useMemo, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { groupBy } from 'es-toolkit';

import { MODULE_NAMES } from '@home-equipment/data/modules';
import {
  type Place,
  placeIdOf,
  placeKey,
} from '@home-equipment/data/rules/places';

import ChoiceRow from '@app/components/ChoiceRow';
import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import {
  useCurrentProperty,
  useDevice,
  usePages,
  usePropertyAccess,
} from '@app/data';
import { DUE_TOPICS } from '@app/features/lifecycle';
import useActionMenu from '@app/hooks/useActionMenu';
import type { ScreenProps } from '@app/routes';
import { MODULE_LOOKS } from '@app/theme';

import AssetRow from '../components/AssetRow';
import { listByPlace } from '../places/listByPlace';
import usePlaces from '../places/usePlaces';

// No place's key has a capital.
const GROUPED = 'GROUPED';
const NO_PLACES: Place[] = [];

export default function ModuleScreen({
  route,
}: ScreenProps<'Module'>): ReactElement {
  const { module } = route.params;
  const navigation = useNavigation();
  const device = useDevice();
  const choose = useActionMenu();
  const propertyId = useCurrentProperty()?.id;
  const canAdd = usePropertyAccess(propertyId)?.can('create', 'asset');
  const places = usePlaces(propertyId, module) ?? NO_PLACES;
  const [view, setView] = useState<string | null>(null);
  const place = places.find(({ key }) => key === view);
  const { items, isLoading, loadMore } = usePages(
    ['module', propertyId, module, place?.key],
    DUE_TOPICS,
    (_, limit) =>
      listByPlace(device, {
        propertyId: propertyId!,
        module,
        place: place?.key,
        limit,
      }),
    { enabled: !!propertyId },
  );
  const itemsIn = groupBy(items, ({ asset }) => placeKey(asset.place));
  const sections =
    view === GROUPED
      ? [...places, { key: '', name: 'No place' }].map(({ key, name }) => ({
          key,
          header: name,
          items: itemsIn[key] ?? [],
        }))
      : [{ key: module, items }];
  // A large building has hundreds of places, which need not be drawn again with each page.
  const filter = useMemo(
    () => (
      <ChoiceRow
        label="Show"
        noneLabel="All places"
        options={[
          { value: GROUPED, label: 'Grouped by place' },
          ...places.map(({ key, name }) => ({ value: key, label: name })),
        ]}
        value={view}
        onChange={setView}
      />
    ),
    [places, view],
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
      sections={sections}
      before={
        (places.length > 1 || place) && (
          <Group>
            {filter}
            {place && propertyId && (
              <Row
                title={`Everything in ${place.name}`}
                onPress={() =>
                  navigation.navigate('Place', {
                    propertyId,
                    placeId: placeIdOf(propertyId, place.key),
                  })
                }
              />
            )}
          </Group>
        )
      }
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
