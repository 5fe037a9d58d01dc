import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { formatCents } from '@home-equipment/data/money';

import Button from '@app/components/Button';
import ChoiceRow from '@app/components/ChoiceRow';
import Group from '@app/components/Group';
import MoneyField from '@app/components/MoneyField';
import Row from '@app/components/Row';
import { useAssetOptions } from '@app/features/documents';

import type { EntryDraft, EntryForm } from '../entryDraft';

interface Props {
  draft: EntryDraft;
  form: EntryForm;
  /** This unit's first. */
  shares: (number | null)[];
  disabled: boolean;
}

/** The other units of a visit, and what each one's part of it cost. */
export default function EntryUnits({
  draft: { values },
  form: { control },
  shares,
  disabled,
}: Props): ReactElement {
  const assets = useAssetOptions(values.propertyId);
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'otherUnits',
  });
  const nameOf = (assetId: string): string =>
    assets.find(({ value }) => value === assetId)?.label ?? 'Another unit';
  const shareAt = (index: number): string | undefined =>
    Number.isFinite(shares[index]) ? formatCents(shares[index]!) : undefined;
  const taken = [values, ...fields].map(unit => unit.assetId);
  const offered = assets.filter(({ value }) => !taken.includes(value));
  const isShared = fields.length > 0;
  return (
    <Group
      header={isShared ? 'Units and their shares' : undefined}
      footer={
        isShared
          ? 'The cost is split evenly, unless you type a share. Parts, tasks and photos are kept for each unit.'
          : undefined
      }
    >
      {isShared && <Row title={nameOf(values.assetId)} detail={shareAt(0)} />}
      {fields.map((unit, index) => (
        <MoneyField
          key={unit.id}
          control={control}
          name={`otherUnits.${index}.shareCents`}
          label={nameOf(unit.assetId)}
          placeholder={shareAt(index + 1) ?? 'An even share'}
          disabled={disabled}
          accessory={
            !disabled && (
              <View style={styles.end}>
                <Button
                  small
                  variant="secondary"
                  label="Remove"
                  accessibilityLabel={`Remove ${nameOf(unit.assetId)}`}
                  onPress={() => remove(index)}
                />
              </View>
            )
          }
        />
      ))}
      {!disabled && offered.length > 0 && (
        <ChoiceRow
          label="Also covers"
          placeholder="Add a unit"
          options={offered}
          value={null}
          onChange={assetId =>
            assetId &&
            append({ assetId, shareCents: null }, { shouldFocus: false })
          }
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'flex-end' } });
