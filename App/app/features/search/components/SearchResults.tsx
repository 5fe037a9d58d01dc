import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { formatCents } from '@home-equipment/data/money';

import { assetLook } from '@app/assetLook';
import Banner from '@app/components/Banner';
import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import { useRecords } from '@app/data';
import { DOCUMENT_LOOKS, documentTitle } from '@app/features/documents';
import { dotted } from '@app/utils/dotted';

import usePageMatches from '../hooks/usePageMatches';
import useSearch from '../hooks/useSearch';

import ResultGroup from './ResultGroup';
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
    return asset && assetTitle(asset);
  };
  const hasAny = [...Object.values(found), pages.matches].some(
    results => results.length,
  );

  return (
    <>
      <ResultGroup
        header="Assets"
        results={found.asset.map(asset => ({
          id: asset.id,
          title: assetTitle(asset),
          subtitle: dotted(asset.model, asset.serial, asset.place),
          ...assetLook(asset),
          onPress: () => navigation.navigate('Asset', { assetId: asset.id }),
        }))}
      />
      <ResultGroup
        header="Parts"
        results={parts.map(part => ({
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
        }))}
      />
      <ResultGroup
        header="Service log"
        results={entries.map(entry => ({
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
        }))}
      />
      <ResultGroup
        header="Receipts"
        results={receipts.map(receipt => ({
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
        }))}
      />
      <ResultGroup
        header="Documents"
        results={documents
          .filter(({ id }) => !receipts.some(one => one.documentId === id))
          .map(({ id, ...document }) => ({
            ...DOCUMENT_LOOKS[document.kind],
            id,
            title: documentTitle(document),
            subtitle: nameOf(document.assetId),
            onPress: () => navigation.navigate('Document', { documentId: id }),
          }))}
      />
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
      {!hasAny && !pages.isSearching && (
        <EmptyState
          icon="magnify"
          title="Nothing found"
          message="Try fewer words, or part of a model or serial number."
        />
      )}
    </>
  );
}
