import type { ReactElement } from 'react';

import type { PropertyValue } from '@home-equipment/data/csv/import-assets';
import { countOf } from '@home-equipment/data/words';

import ChoiceRow from '@app/components/ChoiceRow';
import Group from '@app/components/Group';
import Row from '@app/components/Row';

import type { Batch } from '../hooks/useBatch';
import { newPropertyId } from '../imports';

interface Props {
  batch: Batch;
  values: PropertyValue[];
}

/** Which property each name in the file means. */
export default function PropertyChoices({
  batch,
  values,
}: Props): ReactElement {
  const { properties = [], chosenProperties } = batch.options;
  const idIfNew = ({ text }: PropertyValue): string =>
    newPropertyId(batch.id, text);
  const unknown = values.filter(value => !value.propertyId);
  const made = values.filter(value => value.propertyId === idIfNew(value));
  const choose = (chosen: [key: string, id: string | undefined][]): void =>
    batch.choose({
      chosenProperties: { ...chosenProperties, ...Object.fromEntries(chosen) },
    });

  function optionsFor(value: PropertyValue) {
    // Two spellings can go to one new property.
    const creatable = [value, ...made.filter(one => one !== value)];
    return [
      ...(batch.canMakeProperties ? creatable : []).map(one => ({
        value: idIfNew(one),
        label: one === value ? 'New property' : `${one.text} (new)`,
      })),
      ...properties.map(({ id, name }) => ({ value: id, label: name })),
    ];
  }

  return (
    <Group header="Properties">
      {values.map(value => (
        <ChoiceRow
          key={value.key}
          label={value.text}
          options={optionsFor(value)}
          value={value.propertyId}
          onChange={id => choose([[value.key, id ?? undefined]])}
          {...(value.propertyId
            ? { hint: countOf(value.count, 'asset') }
            : {
                warning: `Choose where to add its ${countOf(value.count, 'asset')}.`,
              })}
        />
      ))}
      {batch.canMakeProperties && unknown.length > 1 && (
        <Row
          button
          icon="plus"
          title={`Make ${unknown.length} new properties`}
          onPress={() => choose(unknown.map(one => [one.key, idIfNew(one)]))}
        />
      )}
    </Group>
  );
}
