import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { formatDate } from '@home-equipment/data/dates';
import type { Asset } from '@home-equipment/data/entities/asset';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { formatCents } from '@home-equipment/data/money';
import { disputedTotal, spendingOf } from '@home-equipment/data/rules/costs';
import { countOf } from '@home-equipment/data/words';

import Chips from '@app/components/Chips';
import CustomRow from '@app/components/CustomRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice, useDeviceQuery, usePropertyAccess } from '@app/data';
import { useBlueprint } from '@app/features/blueprint';

import { LOG_TOPICS, readLog } from '../readLog';

import Timeline from './Timeline';

const LONGEST_CHIP = 28;
const FILTER_JOB = 'Replaced filter';

/** The jobs that recur on this asset, then those that suit any. */
function commonJobs(entries: ServiceEntry[], hasFilter: boolean): string[] {
  const counts = new Map<string, number>();
  for (const { description } of entries)
    counts.set(description, (counts.get(description) ?? 0) + 1);
  const recurring = [...counts]
    .filter(([job, count]) => count > 1 && job.length <= LONGEST_CHIP)
    .sort((a, b) => b[1] - a[1])
    .map(([job]) => job);

  const usual = ['Inspected', 'Cleaned', 'Repaired'];
  if (hasFilter) usual.unshift(FILTER_JOB);
  return [...new Set([...recurring, ...usual])].slice(0, 4);
}

export default function ServiceLogTab({
  asset: { id: assetId, propertyId },
}: {
  asset: Asset;
}): ReactElement {
  const navigation = useNavigation();
  const [showsYears, setShowsYears] = useState(false);
  const device = useDevice();
  const access = usePropertyAccess(propertyId);
  const canLog = access?.can('create', 'serviceEntry');
  const { data: log } = useDeviceQuery(
    ['log', assetId, propertyId],
    LOG_TOPICS,
    () => readLog(device, { id: assetId, propertyId }),
  );
  const parts = useBlueprint(assetId).data?.parts ?? [];
  if (!log) return <Group loading />;

  const { entries } = log;
  const receipts = log.receipts.filter(one => one.assetId === assetId);
  const [latest] = entries;
  const filters = parts.filter(one => one.kind === 'filter' && !one.dismissed);
  const onlyFilter = filters.length === 1 ? filters[0] : undefined;
  const { totalCents, byYear } = spendingOf(entries, receipts);
  const disputed = Object.values(log.visits).filter(
    visit => disputedTotal(visit, log.receipts) !== null,
  ).length;
  const footer = [
    !latest &&
      canLog &&
      'Log repairs and upkeep, so that the next technician sees what was done.',
    disputed &&
      `The total takes the typed cost of ${countOf(disputed, 'entry', 'entries')} whose receipts differ.`,
    byYear.length &&
      access?.role === 'employee' &&
      'Costs leave out the receipts that others added.',
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <>
      <Group empty="No service has been logged." footer={footer}>
        {canLog && (
          <Row
            button
            icon="plus"
            title="Log service"
            onPress={() => navigation.navigate('EditServiceEntry', { assetId })}
          />
        )}
        {canLog && (
          <CustomRow>
            <Chips
              label="Common entries"
              options={commonJobs(entries, filters.length > 0).map(job => ({
                value: job,
                label: job,
              }))}
              onChange={description =>
                navigation.navigate('NewServiceEntry', {
                  assetId,
                  description,
                  partId:
                    description === FILTER_JOB ? onlyFilter?.id : undefined,
                })
              }
            />
          </CustomRow>
        )}
        {latest && (
          <Row title="Last service" detail={formatDate(latest.date)} />
        )}
        {byYear.length > 0 && (
          <Row
            title="Total cost"
            subtitle={showsYears ? 'Hide years' : 'Show by year'}
            detail={formatCents(totalCents)}
            chevron={false}
            onPress={() => setShowsYears(!showsYears)}
          />
        )}
        {showsYears &&
          byYear.map(({ year, cents }) => (
            <Row key={year} title={year} detail={formatCents(cents)} />
          ))}
      </Group>
      <Timeline assetId={assetId} log={log} parts={parts} />
    </>
  );
}
