import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import {
  type BlueprintPart,
  fieldsOfFit,
  FIT_LABELS,
  isIdentified,
  type ListedFit,
} from '@home-equipment/data/rules/blueprint';
import { partDueAt } from '@home-equipment/data/rules/buying';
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
import useTapWrite from '../hooks/useTapWrite';
import { changePart, replacePart } from '../writes';

import BuyRow from './BuyRow';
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
  const edit = (): void =>
    navigation.navigate('EditPart', { assetId, partId: id });

  async function choose(fit: ListedFit): Promise<void> {
    const message = `It takes the place of ${partNumber || size}.`;
    if (
      !(await confirm({
        title: `Use ${fit.partNumber}?`,
        message,
        confirmLabel: 'Use',
      }))
    )
      return;
    const fields = {
      ...fieldsOfFit(fit),
      manualId: null,
      manualPage: null,
      fitConfirmed: false,
    };
    await save(changePart(part, fields), 'Part number changed');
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
      <PartFacts part={part} />
      {(isKnown || canEdit) && (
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
      )}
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
            onPress={() =>
              save(replacePart(part, today), 'Added to the service log')
            }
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
      {part.alternatives.length > 0 && (
        <Group header="Also listed for this model">
          {part.alternatives.map(fit => (
            <Row
              key={fit.partNumber}
              mono="title"
              title={fit.partNumber}
              subtitle={dotted(
                fit.maker,
                fit.detail,
                fit.size,
                FIT_LABELS[fit.fit],
                fit.note,
              )}
              onPress={canEdit ? () => choose(fit) : undefined}
            />
          ))}
        </Group>
      )}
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
