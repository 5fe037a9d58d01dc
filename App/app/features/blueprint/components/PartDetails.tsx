import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import {
  type BlueprintPart,
  isIdentified,
} from '@home-equipment/data/rules/blueprint';
import { partDueAt, SHOPS } from '@home-equipment/data/rules/buying';
import { lastReplaced } from '@home-equipment/data/rules/due';

import DetailRow from '@app/components/DetailRow';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import { usePropertyAccess, useRecord, useRecords, useToday } from '@app/data';
import { AttachedPhoto } from '@app/features/documents';
import useConfirm from '@app/hooks/useConfirm';
import { dotted } from '@app/utils/dotted';

import type { Blueprint } from '../hooks/useBlueprint';
import useFindPart from '../hooks/useFindPart';
import useTapWrite from '../hooks/useTapWrite';
import { changePart, replacePart } from '../writes';

import BuyRow from './BuyRow';
import PartChoices from './PartChoices';
import PartFacts from './PartFacts';

export default function PartDetails({
  part,
  asset,
  standings,
}: Blueprint & { part: BlueprintPart }): ReactElement {
  const navigation = useNavigation();
  const save = useTapWrite();
  const confirm = useConfirm();
  const today = useToday();
  const { id, assetId, description, partNumber, maker, size, origin, photoId } =
    part;
  const access = usePropertyAccess(asset.propertyId);
  const canEdit = access?.can('update', 'part');
  const { data: stored } = useRecord('part', id);
  const canRemove = part.slot
    ? canEdit
    : stored && access?.can('delete', 'part', stored);
  const { data: entries } = useRecords('serviceEntry', {
    where: { assetId },
  });
  const replacedOn = lastReplaced(id, entries ?? []) ?? undefined;
  const due = partDueAt(part, standings);
  const isKnown = isIdentified(part);
  const find = useFindPart(asset, part, Boolean(canEdit));
  const choices = (
    <PartChoices asset={asset} part={part} canEdit={Boolean(canEdit)} />
  );
  const edit = (): void =>
    navigation.navigate('EditPart', { assetId, partId: id });

  async function logReplacement(): Promise<void> {
    const isLogged = await save(
      replacePart(part, today),
      'Added to the service log',
    );
    if (isLogged && !isKnown)
      navigation.navigate('EditPart', {
        assetId,
        partId: id,
        after: 'replacing',
      });
  }

  // A slot's id comes back with its template, so a slot is dismissed and never deleted.
  async function remove(): Promise<void> {
    const isAgreed =
      part.slot ||
      (await confirm({
        title: `Delete ${description}?`,
        confirmLabel: 'Delete',
        destructive: true,
      }));
    if (!isAgreed) return;
    const isRemoved = part.slot
      ? await save(changePart(part, { dismissed: true }), 'Part dismissed')
      : await save([{ action: 'delete', type: 'part', id }], 'Part deleted');
    if (isRemoved) navigation.goBack();
  }

  return (
    <Page
      title={description}
      actions={canEdit ? [{ label: 'Edit', onPress: edit }] : []}
    >
      {!isKnown && choices}
      <PartFacts part={part} />
      <Group>
        <BuyRow
          {...{
            propertyId: asset.propertyId,
            description,
            maker,
            partNumber,
            size,
          }}
        />
        {!isKnown && (
          <Row
            button
            icon="magnify"
            title="Find this part"
            subtitle={`Searches ${SHOPS.retailer.name} for this model`}
            onPress={find}
          />
        )}
        {canEdit && !isKnown && (
          <Row
            button
            icon="camera-outline"
            title="Photograph or type it"
            onPress={edit}
          />
        )}
        {canEdit && isKnown && part.fit !== 'confirmed' && (
          <Row
            button
            icon="check-decagram-outline"
            title="Confirm that it fits"
            onPress={() =>
              save(
                changePart(part, {
                  partNumber,
                  maker,
                  size,
                  origin,
                  fitConfirmed: true,
                }),
                'Fit confirmed',
              )
            }
          />
        )}
      </Group>
      <Group>
        <DetailRow
          label="Part of"
          value={dotted(assetTitle(asset), asset.place)}
          onPress={() => navigation.navigate('Asset', { assetId })}
        />
        <DetailRow
          label="Last replaced"
          value={replacedOn && formatDate(replacedOn)}
          placeholder="Not logged"
        />
        <DetailRow
          label="Next due"
          value={due && formatDate(due)}
          tone={due && due < today ? 'danger' : undefined}
        />
        {canEdit && entries && replacedOn !== today && (
          <Row
            button
            icon="autorenew"
            title="Replaced today"
            onPress={logReplacement}
          />
        )}
      </Group>
      {!!photoId && (
        <AttachedPhoto
          documentId={photoId}
          label="Photo of the part"
          aspectRatio={2}
        />
      )}
      {isKnown && choices}
      {canRemove && (
        <Group>
          {part.dismissed ? (
            <Row
              button
              title="Restore to the blueprint"
              onPress={() =>
                save(changePart(part, { dismissed: false }), 'Part restored')
              }
            />
          ) : (
            <Row
              destructive
              title={part.slot ? 'Dismiss: this unit has none' : 'Delete part'}
              onPress={remove}
            />
          )}
        </Group>
      )}
    </Page>
  );
}
