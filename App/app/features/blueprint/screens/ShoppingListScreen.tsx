import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { addDays } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { FIT_LABELS, isIdentified } from '@home-equipment/data/rules/blueprint';
import { formatTimeLeft } from '@home-equipment/data/rules/due';
import { shoppingText } from '@home-equipment/data/rules/shopping';
import { partIdOfTask } from '@home-equipment/data/rules/task-parts';

import AppText from '@app/components/AppText';
import Banner from '@app/components/Banner';
import ChoiceRow from '@app/components/ChoiceRow';
import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import SegmentedTabs from '@app/components/SegmentedTabs';
import { useDeviceQuery, useProperties, useToday } from '@app/data';
import usePending from '@app/hooks/usePending';
import { shareText } from '@app/modules/share';
import { dotted } from '@app/utils/dotted';

import BuyButton from '../components/BuyButton';
import { BLUEPRINT_TOPICS } from '../hooks/useBlueprint';
import { type DueNeed, MOST_UNITS_NAMED, readShopping } from '../shopping';
import { codeOf } from '../wording';

const TITLE = 'Shopping list';
const HORIZONS = [
  { value: '30', label: '30 days' },
  { value: '90', label: '90 days' },
  { value: '365', label: '1 year' },
];

function theRest(needs: DueNeed[]): string[] {
  const count = needs.length - MOST_UNITS_NAMED;
  return count > 0 ? [`and ${count} more`] : [];
}

export default function ShoppingListScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const properties = useProperties();
  const [days, setDays] = useState('30');
  const [chosenId, setChosenId] = useState<string | null>(null);
  const propertyId = properties.find(one => one.id === chosenId)?.id;
  const until = addDays(today, Number(days));
  const { data, isPending } = useDeviceQuery(
    ['blueprint', 'shopping', today, until, propertyId],
    BLUEPRINT_TOPICS,
    device => readShopping(device, { today, until, propertyId }),
    { keepPrevious: true },
  );
  const lines = data?.lines ?? [];

  function unitOf({ assetId }: DueNeed): string {
    const asset = data?.assets.get(assetId);
    if (!asset) return '';
    const property =
      properties.length > 1 &&
      !propertyId &&
      properties.find(({ id }) => id === asset.propertyId);
    return dotted(assetTitle(asset), asset.place, property && property.name);
  }
  const share = usePending(() =>
    shareText(
      shoppingText(lines, ({ needs }) =>
        [
          ...needs.slice(0, MOST_UNITS_NAMED).map(unitOf),
          ...theRest(needs),
        ].join(', '),
      ),
      TITLE,
    ),
  );
  function open(need: DueNeed): void {
    const partId = partIdOfTask(need);
    if (partId) navigation.navigate('Part', { assetId: need.assetId, partId });
  }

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
          {properties.length > 1 && (
            <Group>
              <ChoiceRow
                label="Property"
                noneLabel="All properties"
                options={properties.map(({ id, name }) => ({
                  value: id,
                  label: name,
                }))}
                value={propertyId ?? null}
                onChange={setChosenId}
              />
            </Group>
          )}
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
          onPress={() => open(line.needs[0])}
        >
          {isIdentified(line) && <AppText mono>{codeOf(line)}</AppText>}
          {line.needs.slice(0, MOST_UNITS_NAMED).map(need => (
            <AppText
              key={`${need.assetId} ${need.partId ?? need.partSlot}`}
              variant="footnote"
              tone={
                need.due < today && !need.hasNoRecord ? 'danger' : 'neutral'
              }
            >
              {dotted(
                unitOf(need),
                need.hasNoRecord
                  ? 'no record of a change'
                  : formatTimeLeft(need.due, today),
                need.times > 1 && `${need.times} changes`,
                need.part.fit === 'likely' && FIT_LABELS.likely,
              )}
            </AppText>
          ))}
          {theRest(line.needs).map(words => (
            <AppText key={words} variant="footnote" tone="neutral">
              {words}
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
