import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Asset } from '@home-equipment/data/entities/asset';
import { DOCUMENT_KINDS } from '@home-equipment/data/entities/document';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecords } from '@app/data';

import useDocumentMenu from '../hooks/useDocumentMenu';

import DocumentRow from './DocumentRow';
import KeepOffline from './KeepOffline';

const ROWS_AT_A_TIME = 20;

export default function DocumentsTab({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const { id: assetId, propertyId } = asset;
  const navigation = useNavigation();
  const menu = useDocumentMenu(propertyId);
  const canAdd = usePropertyAccess(propertyId)?.can('create', 'document');
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  const all = useRecords('document', { where: { assetId }, orderBy: '-id' });
  const documents = DOCUMENT_KINDS.flatMap(kind =>
    (all.data ?? []).filter(one => one.kind === kind),
  );

  return (
    <>
      <Group
        loading={all.isPending}
        empty="No documents yet."
        footer={
          canAdd && !documents.length
            ? 'Add the manual, the warranty or photos. The text inside them becomes searchable.'
            : undefined
        }
      >
        {canAdd && (
          <Row
            button
            title="Add documents"
            icon="plus"
            onPress={() => navigation.navigate('AddDocuments', { assetId })}
          />
        )}
        {canAdd && all.data?.every(one => one.kind !== 'manual') && (
          <Row
            button
            title="Find the manual"
            icon="book-search-outline"
            onPress={() => navigation.navigate('FindManual', { assetId })}
          />
        )}
        {documents.slice(0, shown).map(document => (
          <DocumentRow
            key={document.id}
            document={document}
            onMenu={() => menu.open(document)}
          />
        ))}
        {documents.length > shown && (
          <Row
            button
            title="Show more"
            detail={String(documents.length - shown)}
            onPress={() => setShown(shown + ROWS_AT_A_TIME)}
          />
        )}
      </Group>
      <KeepOffline assetId={assetId} />
    </>
  );
}
