import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { Asset } from '@home-equipment/data/entities/asset';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecords } from '@app/data';

import useBlueprint, { useLoadedFits } from '../hooks/useBlueprint';

import ManualRow from './ManualRow';
import PartGroups from './PartGroups';
import PartRow from './PartRow';
import ReceiptParts from './ReceiptParts';
import TwinParts from './TwinParts';

export default function BlueprintTab({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const navigation = useNavigation();
  const [showsDismissed, setShowsDismissed] = useState(false);
  const canEdit = !!usePropertyAccess(asset.propertyId)?.can('create', 'part');
  const { data: blueprint, error } = useBlueprint(asset.id);
  const { data: manuals } = useRecords('document', {
    where: { assetId: asset.id, kind: 'manual' },
  });
  useLoadedFits(asset);
  if (!blueprint) return <Group loading={!error} empty={error?.message} />;

  const parts = blueprint.parts.filter(part => !part.dismissed);
  const dismissed = blueprint.parts.filter(part => part.dismissed);
  const whyEmpty =
    asset.systemType && !dismissed.length
      ? 'No usual parts are known for this type of equipment.'
      : 'No parts yet.';

  return (
    <>
      <PartGroups {...blueprint} parts={parts} canEdit={canEdit} />
      {canEdit && manuals?.length === 0 && (
        <Group>
          <Row
            button
            icon="book-search-outline"
            title="Find the manual"
            onPress={() =>
              navigation.navigate('FindManual', { assetId: asset.id })
            }
          />
          <Row
            button
            icon="book-plus-outline"
            title="Add the manual"
            subtitle="Its part numbers are offered here"
            onPress={() =>
              navigation.navigate('AddDocuments', { assetId: asset.id })
            }
          />
        </Group>
      )}
      {canEdit && <ReceiptParts blueprint={blueprint} />}
      {canEdit && !!manuals?.length && (
        <Group header="From the manual">
          {manuals.map(manual => (
            <ManualRow key={manual.id} blueprint={blueprint} manual={manual} />
          ))}
        </Group>
      )}
      {canEdit && <TwinParts {...blueprint} />}
      <Group footer={parts.length ? undefined : whyEmpty}>
        {canEdit && !parts.length && !asset.systemType && (
          <Row
            button
            icon="shape-outline"
            title="Set the equipment type"
            subtitle="Its usual parts are then listed"
            onPress={() =>
              navigation.navigate('EditAsset', { assetId: asset.id })
            }
          />
        )}
        {canEdit && (
          <Row
            button
            icon="plus"
            title="Add a part"
            onPress={() =>
              navigation.navigate('EditPart', { assetId: asset.id })
            }
          />
        )}

        <Row
          button
          icon="cart-outline"
          title="Shopping list"
          onPress={() => navigation.navigate('ShoppingList')}
        />
        {dismissed.length > 0 && (
          <Row
            button
            icon={showsDismissed ? 'eye-off-outline' : 'eye-outline'}
            title={`${showsDismissed ? 'Hide' : 'Show'} ${dismissed.length} dismissed`}
            onPress={() => setShowsDismissed(!showsDismissed)}
          />
        )}
        {showsDismissed &&
          dismissed.map(part => (
            <PartRow
              key={part.id}
              asset={asset}
              part={part}
              canEdit={canEdit}
            />
          ))}
      </Group>
    </>
  );
}
