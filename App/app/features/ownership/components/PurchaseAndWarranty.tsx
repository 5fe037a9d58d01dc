import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';
import {
  formatPurchase,
  formatWarranty,
  phoneIn,
} from '@home-equipment/data/rules/warranty';

import Button from '@app/components/Button';
import DetailRow from '@app/components/DetailRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecords, useToday } from '@app/data';
import { documentTitle } from '@app/features/documents';
import useCall from '@app/hooks/useCall';

export default function PurchaseAndWarranty({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const { id: assetId, warrantyContact, warrantyDocumentId } = asset;
  const navigation = useNavigation();
  const call = useCall();
  const today = useToday();
  const access = usePropertyAccess(asset.propertyId);
  const { data: [document] = [] } = useRecords('document', {
    where: { id: warrantyDocumentId ?? [] },
  });
  const purchase = formatPurchase(asset);
  const parts = formatWarranty(asset.warrantyEndDate, today);
  const labor = formatWarranty(asset.laborWarrantyEndDate, today);
  const phone = phoneIn(warrantyContact);
  const hasWarranty = !!(parts || labor || warrantyContact || document);
  const verb = purchase || hasWarranty ? 'Edit' : 'Add';
  return (
    <Group title="Purchase and warranty">
      {!!purchase && <DetailRow label="Bought" value={purchase} />}
      {!!parts && <DetailRow label="Parts warranty" value={parts} />}
      {!!labor && <DetailRow label="Labor warranty" value={labor} />}
      {!!warrantyContact && (
        <DetailRow
          label="Who to call"
          value={warrantyContact}
          trailing={
            !!phone && (
              <Button
                small
                variant="secondary"
                label="Call"
                accessibilityLabel={`Call ${phone}`}
                onPress={() => call(phone)}
              />
            )
          }
        />
      )}
      {document && (
        <DetailRow
          label="Warranty document"
          value={documentTitle(document)}
          onPress={() =>
            navigation.navigate('Document', { documentId: document.id })
          }
        />
      )}
      {hasWarranty && access?.can('create', 'serviceEntry') && (
        <Row
          button
          icon="shield-check-outline"
          title="Log a warranty claim"
          onPress={() =>
            navigation.navigate('NewServiceEntry', { assetId, kind: 'claim' })
          }
        />
      )}
      {access?.can('update', 'asset', asset) && (
        <Row
          button
          icon={verb === 'Add' ? 'plus' : 'pencil-outline'}
          title={`${verb} price and warranty`}
          onPress={() => navigation.navigate('EditPurchase', { assetId })}
        />
      )}
    </Group>
  );
}
