import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { formatDate } from '@home-equipment/data/dates';

import ChoiceField from '@app/components/ChoiceField';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useRecords } from '@app/data';

import type { ReceiptForm } from '../hooks/useReceiptReader';

const LONGEST_JOB = 32;

function shortened(text: string): string {
  const letters = [...text];
  return letters.length > LONGEST_JOB
    ? `${letters.slice(0, LONGEST_JOB).join('')}…`
    : text;
}

interface Props {
  form: ReceiptForm;
  assetId: string;
  disabled: boolean;
}

/** The log entry that a receipt is the bill for. */
export default function ReceiptEntry({
  form: { control },
  assetId,
  disabled,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const entryId = useWatch({ control, name: 'serviceEntryId' });
  const { data: entries = [] } = useRecords('serviceEntry', {
    where: { assetId },
    orderBy: ['-date', '-createdAt'],
  });
  if (!entries.length) return null;
  const linked = entries.find(({ id }) => id === entryId);
  return (
    <Group footer="A receipt and the entry that it is linked to count once.">
      <ChoiceField
        control={control}
        name="serviceEntryId"
        label="Log entry"
        noneLabel="Not linked"
        options={entries.map(({ id, date, description }) => ({
          value: id,
          label: `${formatDate(date)}, ${shortened(description)}`,
        }))}
        disabled={disabled}
      />
      {linked && (
        <Row
          title="Open the entry"
          onPress={() =>
            navigation.navigate('EditServiceEntry', {
              assetId,
              entryId: linked.id,
            })
          }
        />
      )}
    </Group>
  );
}
