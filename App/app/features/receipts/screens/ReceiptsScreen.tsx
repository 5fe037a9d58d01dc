import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { assetTitle } from '@home-equipment/data/entities/asset';
import type { Receipt } from '@home-equipment/data/entities/receipt';
import { formatCents } from '@home-equipment/data/money';
import { spendingOf } from '@home-equipment/data/rules/costs';
import { matching } from '@home-equipment/data/search/rank';
import { SEARCHED } from '@home-equipment/data/search/records';

import EmptyState from '@app/components/EmptyState';
import ListPage from '@app/components/ListPage';
import { usePropertyAccess, useRecords } from '@app/data';
import type { ScreenProps } from '@app/routes';

import ReceiptRow from '../components/ReceiptRow';

export default function ReceiptsScreen({
  route,
}: ScreenProps<'Receipts'>): ReactElement {
  const { propertyId } = route.params;
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const access = usePropertyAccess(propertyId);
  const { data: all } = useRecords('receipt', {
    where: { propertyId },
    orderBy: ['-date', '-createdAt'],
  });
  const { data: assets = [] } = useRecords(
    'asset',
    { where: { id: [...new Set(all?.flatMap(one => one.assetId ?? []))] } },
    { keepPrevious: true },
  );

  const names = new Map(assets.map(one => [one.id, assetTitle(one)]));
  const assetNameOf = (receipt: Receipt) =>
    names.get(receipt.assetId ?? '') ?? receipt.formerAssetName;
  const wanted = search.trim();
  const receipts = matching(all ?? [], search, one => [
    ...SEARCHED.receipt(one),
    assetNameOf(one),
  ]);
  const canAdd = access?.can('create', 'receipt');
  const add = {
    label: 'Add receipt',
    icon: 'plus',
    onPress: () => navigation.navigate('EditReceipt', { propertyId }),
  } as const;

  return (
    <ListPage
      title="Receipts"
      loading={!all}
      search={{ value: search, onChange: setSearch }}
      actions={canAdd ? [add] : []}
      sections={spendingOf([], receipts).byYear.map(({ year, cents }) => ({
        key: year,
        header: `${year} · ${formatCents(cents)}`,
        items: receipts.filter(one => one.date.startsWith(year)),
      }))}
      keyOf={receipt => receipt.id}
      renderRow={receipt => (
        <ReceiptRow receipt={receipt} assetName={assetNameOf(receipt)} />
      )}
      empty={
        <EmptyState
          icon="receipt"
          title={wanted ? 'No receipt matches' : 'No receipts yet'}
          message={
            wanted
              ? 'Try a vendor, an asset or an amount.'
              : 'Receipts and invoices for this property are kept here.'
          }
          action={canAdd && !wanted ? add : undefined}
        />
      }
    />
  );
}
