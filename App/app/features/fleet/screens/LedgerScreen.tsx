import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { downloadLedger } from '@home-equipment/data/api/fleet';
import { formatDate } from '@home-equipment/data/dates';
import {
  type Receipt,
  TAX_CATEGORY_NAMES,
} from '@home-equipment/data/entities/receipt';
import type { ServiceEntry } from '@home-equipment/data/entities/service-entry';
import { formatCents } from '@home-equipment/data/money';
import { ledgerOf } from '@home-equipment/data/rules/ledger';

import ChoiceRow from '@app/components/ChoiceRow';
import Group from '@app/components/Group';
import ListPage, { type ListSection } from '@app/components/ListPage';
import Row from '@app/components/Row';
import { useAccount, usePropertyAccess, useRecords, useToday } from '@app/data';
import useShareDownload from '@app/hooks/useShareDownload';
import type { ScreenProps } from '@app/routes';
import { dotted } from '@app/utils/dotted';

import ExportRows from '../components/ExportRows';
import usePortfolio from '../hooks/usePortfolio';

type Cost = Receipt | ServiceEntry;

export default function LedgerScreen({
  route,
}: ScreenProps<'TaxLedger'>): ReactElement {
  const navigation = useNavigation();
  const thisYear = useToday().slice(0, 4);
  const [propertyId, setPropertyId] = useState(route.params.propertyId);
  const [chosenYear, setYear] = useState<string | null>(null);
  const { property, properties } = usePortfolio(propertyId);
  const userId = useAccount().user.id;
  const share = useShareDownload();
  const access = usePropertyAccess(propertyId);
  const receipts = useRecords('receipt', {
    where: { propertyId },
    orderBy: '-date',
  }).data;
  const entries = useRecords('serviceEntry', { where: { propertyId } }).data;

  const year = chosenYear ?? receipts?.[0]?.date.slice(0, 4) ?? thisYear;
  const years = new Set([
    year,
    thisYear,
    String(Number(thisYear) - 1),
    ...[...(receipts ?? []), ...(entries ?? [])].map(one =>
      one.date.slice(0, 4),
    ),
  ]);
  const { lines, expenseCents, improvements, unreceipted } = ledgerOf(
    year,
    receipts ?? [],
    entries ?? [],
  );
  const sections: ListSection<Cost>[] = [
    ...lines.map(({ line, category, items }) => ({
      key: category,
      header: `Line ${line}: ${TAX_CATEGORY_NAMES[category]}`,
      items,
    })),
    {
      key: 'improvements',
      header: `Improvements: ${formatCents(improvements.cents)}`,
      items: improvements.items,
      footer:
        'Kept apart from the Schedule E lines. Ask your accountant about depreciating them.',
    },
    {
      key: 'unreceipted',
      header: `Service with no receipt: ${formatCents(unreceipted.cents)}`,
      items: unreceipted.items,
      footer: 'Not counted until you link a receipt.',
    },
  ];

  const renderCost = (cost: Cost): ReactElement =>
    'vendor' in cost ? (
      <Row
        title={cost.vendor}
        subtitle={dotted(
          formatDate(cost.date),
          cost.byUserId !== userId && cost.byName && `Added by ${cost.byName}`,
        )}
        detail={formatCents(cost.totalCents)}
        onPress={() =>
          navigation.navigate('EditReceipt', { propertyId, receiptId: cost.id })
        }
      />
    ) : (
      <Row
        title={cost.description}
        lines={2}
        subtitle={formatDate(cost.date)}
        detail={formatCents(cost.costCents ?? 0)}
        onPress={() =>
          navigation.navigate('EditServiceEntry', {
            assetId: cost.assetId,
            entryId: cost.id,
          })
        }
      />
    );

  return (
    <ListPage
      title="Tax ledger"
      loading={!receipts || !entries}
      actions={
        access?.can('create', 'receipt')
          ? [
              {
                label: 'Add receipt',
                icon: 'plus',
                onPress: () =>
                  navigation.navigate('EditReceipt', { propertyId }),
              },
            ]
          : []
      }
      sections={sections}
      keyOf={cost => cost.id}
      renderRow={renderCost}
      before={
        <>
          <Group
            footer={
              property?.kind === 'residence'
                ? 'This property is marked as a residence. Schedule E is for rentals.'
                : undefined
            }
          >
            <ChoiceRow
              label="Property"
              options={properties.map(({ id, name }) => ({
                value: id,
                label: name,
              }))}
              value={propertyId}
              onChange={id => id && setPropertyId(id)}
            />
            <ChoiceRow
              label="Year"
              options={[...years]
                .sort()
                .reverse()
                .map(value => ({ value, label: value }))}
              value={year}
              onChange={setYear}
            />
          </Group>
          <Group
            header="Schedule E"
            footer="From receipts, by their date. Line numbers follow the 2025 form."
          >
            {lines.map(({ line, category, cents }) => (
              <Row
                key={line}
                title={TAX_CATEGORY_NAMES[category]}
                subtitle={`Line ${line}`}
                detail={formatCents(cents)}
              />
            ))}
            <Row
              bold
              title="Total expenses"
              detail={formatCents(expenseCents)}
            />
          </Group>
          <Group>
            <ExportRows
              propertyId={propertyId}
              onExport={(scope, subject) =>
                share(
                  downloadLedger,
                  { query: { ...scope, year } },
                  `Tax ledger ${year} - ${subject}`,
                  'csv',
                )
              }
            />
          </Group>
        </>
      }
    />
  );
}
