import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { addDays, type CalendarDate } from '@home-equipment/data/dates';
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
import { listDueTasks } from '@app/features/lifecycle';
import usePending from '@app/hooks/usePending';
import { shareText } from '@app/modules/share';
import { dotted } from '@app/utils/dotted';

import BuyButton from '../components/BuyButton';
import { BLUEPRINT_TOPICS, readBlueprints } from '../hooks/useBlueprint';
import { codeOf } from '../wording';

const TITLE = 'Shopping list';
const HORIZONS = [
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: '365', label: '1 year' },
];

/** A fleet can need one filter in a thousand places. */
const MOST_NEEDS_SHOWN = 5;

async function readDueParts(
  device: Device,
  until: CalendarDate,
): Promise<DuePart[]> {
  const dueTasks = (
    await listDueTasks(device, { states: ['tracked', 'noRecord'], until })
  )
    .map(({ task }) => task)
    .filter(task => task.partId || task.partSlot);
  const blueprints = await readBlueprints(
    device,
    [...new Set(dueTasks.map(task => task.assetId))],
    new Set(dueTasks.map(task => task.partSlot)),
  );
  return blueprints.flatMap(({ asset, parts, standings }) =>
    parts.flatMap(part => {
      const due = partDueAt(part, standings);
      return due && due <= until && !part.dismissed ? { part, asset, due } : [];
    }),
  );
}

export default function ShoppingListScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const properties = useProperties();
  const [days, setDays] = useState('30');
  const until = addDays(today, Number(days));
  const { data = [], isPending } = useDeviceQuery(
    ['blueprint', 'due', until],
    BLUEPRINT_TOPICS,
    device => readDueParts(device, until),
  );
  const lines = shoppingList(data);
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
          {line.needs.slice(0, MOST_NEEDS_SHOWN).map(need => (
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
          {line.needs.length > MOST_NEEDS_SHOWN && (
            <AppText variant="footnote" tone="neutral">
              {`and ${line.needs.length - MOST_NEEDS_SHOWN} more`}
            </AppText>
          )}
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
