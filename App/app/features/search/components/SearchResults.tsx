import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { formatCents } from '@home-equipment/data/money';
import type { SearchedType } from '@home-equipment/data/search/records';
import { countOf } from '@home-equipment/data/words';

import { assetLook } from '@app/assetLook';
import Banner from '@app/components/Banner';
import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import { useRecords } from '@app/data';
import { DOCUMENT_LOOKS, documentTitle } from '@app/features/documents';
import { dotted } from '@app/utils/dotted';

import usePageMatches from '../hooks/usePageMatches';
import useSearch from '../hooks/useSearch';

import ResultGroup, { type ResultGroupProps } from './ResultGroup';
import Snippet from './Snippet';

interface Props {
  query: string;
  propertyId: string;
  assetId?: string;
}

export default function SearchResults({
  query,
  propertyId,
  assetId,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { data: found } = useSearch(query, { propertyId, assetId });
  const pages = usePageMatches(query, propertyId, assetId);
  const {
    part: parts = [],
    serviceEntry: entries = [],
    receipt: receipts = [],
    document: documents = [],
  } = found ?? {};
  const assetIds = [
    ...parts,
    ...entries,
    ...receipts,
    ...documents,
    ...pages.matches,
  ].flatMap(one => one.assetId ?? []);
  const { data: assets } = useRecords(
    'asset',
    { where: { id: [...new Set(assetIds)] } },
    { enabled: !assetId, keepPrevious: true },
  );
  if (!found) return <Group loading />;

  const nameOf = (id: string | null): string | undefined => {
    const asset = assetId ? undefined : assets?.find(one => one.id === id);
    return asset && assetTitle(asset) + (asset.retiredOn ? ' (retired)' : '');
  };
  const hasAny = found.order.length > 0 || pages.matches.length > 0;

  const groups: Record<SearchedType, ResultGroupProps> = {
    asset: {
      header: 'Assets',
      results: found.asset.map(asset => ({
        id: asset.id,
        title: assetTitle(asset),
        subtitle: dotted(asset.model, asset.serial, asset.place),
        badge: asset.retiredOn ? { label: 'Retired' } : undefined,
        ...assetLook(asset),
        onPress: () => navigation.navigate('Asset', { assetId: asset.id }),
      })),
    },
    part: {
      header: 'Parts',
      results: parts.map(part => ({
        id: part.id,
        title: part.description,
        subtitle: dotted(part.partNumber, part.size, nameOf(part.assetId)),
        icon: 'cog',
        iconColor: 'purple',
        onPress: () =>
          navigation.navigate('Part', {
            assetId: part.assetId,
            partId: part.id,
          }),
      })),
    },
    serviceEntry: {
      header: 'Service log',
      results: entries.map(entry => ({
        id: entry.id,
        title: entry.description,
        subtitle: dotted(formatDate(entry.date), nameOf(entry.assetId)),
        icon: 'wrench',
        iconColor: 'teal',
        onPress: () =>
          navigation.navigate('EditServiceEntry', {
            assetId: entry.assetId,
            entryId: entry.id,
          }),
      })),
    },
    receipt: {
      header: 'Receipts',
      results: receipts.map(receipt => ({
        ...DOCUMENT_LOOKS.receipt,
        id: receipt.id,
        title: receipt.vendor,
        subtitle: dotted(formatDate(receipt.date), nameOf(receipt.assetId)),
        detail: formatCents(receipt.totalCents),
        onPress: () =>
          navigation.navigate('EditReceipt', {
            propertyId,
            receiptId: receipt.id,
          }),
      })),
    },
    document: {
      header: 'Documents',
      results: documents
        .filter(({ id }) => !receipts.some(one => one.documentId === id))
        .map(({ id, ...document }) => ({
          ...DOCUMENT_LOOKS[document.kind],
          id,
          title: documentTitle(document),
          subtitle: nameOf(document.assetId),
          onPress: () => navigation.navigate('Document', { documentId: id }),
        })),
    },
  };

  return (
    <>
      {found.order.map(type => (
        <ResultGroup key={type} {...groups[type]} />
      ))}
      <ResultGroup
        header="Inside documents"
        results={pages.matches.map(({ documentId, page, ...match }) => ({
          id: `${documentId}/${page}`,
          title: documentTitle({ title: match.title, kind: 'other' }),
          subtitle: dotted(`Page ${page}`, nameOf(match.assetId)),
          children: <Snippet text={match.snippet} query={query} />,
          onPress: () => navigation.navigate('Document', { documentId, page }),
        }))}
      />
      {pages.isSearching && !pages.matches.length && (
        <Group header="Inside documents" loading />
      )}
      {pages.failure && <Banner message={pages.failure} />}
      {pages.unread > 0 && (
        <Banner
          message={`${countOf(pages.unread, 'document is', 'documents are')} still being read. More may be found shortly.`}
        />
      )}
      {!hasAny && !pages.isSearching && (
        <EmptyState
          icon="magnify"
          title={pages.unread ? 'Nothing found yet' : 'Nothing found'}
          message="Try fewer words, or part of a model or serial number."
        />
      )}
    </>
  );
}
