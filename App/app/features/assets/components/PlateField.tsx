import { StyleSheet, View } from 'react-native';
import type { ComponentProps, ReactElement } from 'react';

import type { Unit } from '@home-equipment/equipment-catalog/work-out';

import Button from '@app/components/Button';
import TextField from '@app/components/TextField';

import type { AssetDraft, AssetValues } from '../hooks/useAssetForm';
import {
  doubtsOf,
  PLATE_LABELS,
  type PlateField as FieldName,
  type PlateReview,
  printedField,
} from '../plateReview';

import PlateStrip from './PlateStrip';

const NEEDED: FieldName[] = ['brand', 'model', 'serial'];

interface Props extends Omit<
  ComponentProps<typeof TextField<AssetDraft, AssetValues>>,
  'name' | 'label'
> {
  name: FieldName;
  unit: Unit;
  review?: PlateReview;
}

/** A field that a plate can give. Under review, it stands beside its strip of the photo, and is mended with a finger. */
export default function PlateField({
  name,
  unit,
  review,
  suggestions = [],
  accessory,
  warning,
  ...field
}: Props): ReactElement {
  const label = PLATE_LABELS[name];
  const read = review && printedField(review.reading, name);
  const isDoubtful = !!review && doubtsOf(unit, review.reading).includes(name);
  const point = review?.point && {
    label: `Point at the ${label.toLowerCase()}`,
    onPress: () => review.point?.(name),
  };
  const asksToPoint =
    point && (isDoubtful || (!unit[name] && NEEDED.includes(name)));
  const readings = read?.value
    ? [read.value, ...(read.alternatives ?? [])]
    : [];
  const remedies = (isDoubtful || asksToPoint) && (
    <View style={styles.remedies}>
      {isDoubtful && (
        <Button
          small
          variant="secondary"
          icon="check"
          label="Looks right"
          accessibilityLabel={`${label} looks right`}
          onPress={() => review.confirm(name)}
        />
      )}
      {asksToPoint && (
        <Button
          small
          icon="gesture-tap"
          label="Point at it"
          accessibilityLabel={point.label}
          onPress={point.onPress}
        />
      )}
    </View>
  );
  return (
    <TextField
      {...field}
      name={name}
      label={label}
      warning={isDoubtful ? 'Check this against the plate' : warning}
      suggestions={[...readings, ...suggestions]}
      suggestionsCaption={readings.length ? 'Could be' : undefined}
      action={
        point && !asksToPoint ? { ...point, icon: 'gesture-tap' } : undefined
      }
      accessory={
        (read?.strip || remedies || accessory) && (
          <>
            {!!read?.strip && <PlateStrip uri={read.strip} label={label} />}
            {remedies}
            {accessory}
          </>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  remedies: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
