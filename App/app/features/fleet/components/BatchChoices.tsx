import type { ReactElement } from 'react';

import type {
  DateOrder,
  DateReading,
} from '@home-equipment/data/csv/read-date';
import { formatDate } from '@home-equipment/data/dates';
import { HOME_MODULES, MODULE_NAMES } from '@home-equipment/data/modules';

import ChoiceRow from '@app/components/ChoiceRow';
import Group from '@app/components/Group';
import type { Option } from '@app/components/types';

import type { Batch } from '../hooks/useBatch';

const MODULES = HOME_MODULES.map(value => ({
  value,
  label: MODULE_NAMES[value],
}));
const ORDERS: Option<DateOrder>[] = [
  { value: 'month-first', label: 'Month first' },
  { value: 'day-first', label: 'Day first' },
];

interface Props {
  batch: Batch;
  dates: DateReading;
}

export default function BatchChoices({
  batch: { options, choose },
  dates: { example, order, basis },
}: Props): ReactElement {
  const reading =
    example &&
    `In row ${example.row}, ${example.text} is read as ${formatDate(example[order])}.`;
  return (
    <Group footer="These apply to rows that name no property, or whose module cannot be told.">
      <ChoiceRow
        label="Add to"
        options={(options.properties ?? []).map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={options.propertyId}
        onChange={propertyId => propertyId && choose({ propertyId })}
      />
      <ChoiceRow
        label="Default module"
        noneLabel="None"
        options={MODULES}
        value={options.defaultModule ?? null}
        onChange={module => choose({ defaultModule: module ?? undefined })}
      />
      {reading && (
        <ChoiceRow
          label="Date order"
          options={ORDERS}
          value={order}
          onChange={dateOrder => choose({ dateOrder: dateOrder ?? undefined })}
          {...(basis === 'ambiguous'
            ? { warning: reading }
            : { hint: reading })}
        />
      )}
    </Group>
  );
}
