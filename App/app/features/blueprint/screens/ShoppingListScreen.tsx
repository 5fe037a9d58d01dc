import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { addDays } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { FIT_LABELS, isIdentified } from '@home-equipment/data/rules/blueprint';
import {
  type DuePart,
  partDueAt,
  shoppingList,
  shoppingText,
} from '@home-equipment/data/rules/buying';
import { formatTimeLeft } from '@home-equipment/data/rules/due';

import AppText from '@app/components/AppText';
import Banner from '@app/components/Banner';
import EmptyState from '@app/components/EmptyState';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import SegmentedTabs from '@app/components/SegmentedTabs';
import {
  type Device,
  useDeviceQuery,
  useProperties,
  useToday,
} from '@app/data';
import usePending from '@app/hooks/usePending';
import { shareText } from '@app/modules/share';

import BuyButton from '../components/BuyButton';
import { BLUEPRINT_TOPICS, readBlueprint } from '../hooks/useBlueprint';
import { codeOf, dotted } from '../wording';

const TITLE = 'Shopping list';
const HORIZONS = [
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: '365', label: '1 year' },
];

async function readScheduledParts(device: Device): Promise<DuePart[]> {
  const partTasks = (await device.list('lifecycleTask')).filter(
    task => task.partId || task.partSlot,
  );
  const blueprints = await Promise.all(
    [...new Set(partTasks.map(task => task.assetId))].map(id =>
      readBlueprint(device, id),
    ),
  );
  return blueprints
    .filter(blueprint => blueprint !== null)
    .flatMap(({ asset, parts, tasks }) =>
      parts.flatMap(part => {
        const due = partDueAt(part, asset, tasks);
        return due && !part.dismissed ? { part, asset, due } : [];
      }),
    );
}

export default function ShoppingListScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const properties = useProperties();
  const [days, setDays] = useState('30');
  const { data = [], isPending } = useDeviceQuery(
    ['blueprint', 'scheduled'],
    BLUEPRINT_TOPICS,
    readScheduledParts,
  );
  const until = addDays(today, Number(days));
  const lines = shoppingList(data.filter(({ due }) => due <= until));
  const share = usePending(() => shareText(shoppingText(lines), TITLE));
  const placeOf = ({ asset }: DuePart): string | undefined =>
    properties.length > 1
      ? properties.find(({ id }) => id === asset.propertyId)?.name
      : asset.place;

  return (
    <ListPage
      title={TITLE}
      loading={isPending}
      actions={[
        {
          label: 'Share',
          icon: 'export-variant',
          disabled: !lines.length,
          onPress: share.run,
        },
      ]}
      before={
        <>
          <SegmentedTabs
            label="Due within"
            options={HORIZONS}
            value={days}
            onChange={setDays}
          />
          {!!share.error && <Banner tone="danger" message={share.error} />}
        </>
      }
      sections={[
        { key: 'known', header: 'To buy', items: lines.filter(isIdentified) },
        {
          key: 'unknown',
          header: 'Due, but not identified',
          items: lines.filter(line => !isIdentified(line)),
        },
      ]}
      keyOf={line => line.key}
      renderRow={line => (
        <Row
          title={`${line.qty} × ${line.description}`}
          trailing={
            isIdentified(line) ? <BuyButton purchase={line} /> : undefined
          }
          onPress={() =>
            navigation.navigate('Part', {
              assetId: line.needs[0].asset.id,
              partId: line.needs[0].part.id,
            })
          }
        >
          {isIdentified(line) && <AppText mono>{codeOf(line)}</AppText>}
          {line.needs.map(need => (
            <AppText
              key={need.part.id}
              variant="footnote"
              tone={need.due < today ? 'danger' : 'neutral'}
            >
              {dotted(
                assetTitle(need.asset),
                placeOf(need),
                formatTimeLeft(need.due, today),
                need.part.fit === 'likely' && FIT_LABELS.likely,
              )}
            </AppText>
          ))}
        </Row>
      )}
      empty={
        <EmptyState
          icon="cart-outline"
          title="Nothing to buy"
          message="A part is listed here when its replacement task falls due in this time."
        />
      }
    />
  );
}
