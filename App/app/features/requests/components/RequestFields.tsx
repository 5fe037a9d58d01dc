import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import type { Partner } from '@home-equipment/data/entities/partner';
import {
  refusesReplies,
  REQUEST_NAMES,
  REQUEST_TYPES,
} from '@home-equipment/data/entities/service-request';

import ChoiceField from '@app/components/ChoiceField';
import DateField from '@app/components/DateField';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { useAccount, useToday } from '@app/data';

import type { RequestControl } from '../hooks/useRequestForm';

const TYPES = REQUEST_TYPES.map(value => ({
  value,
  label: REQUEST_NAMES[value],
}));
const DATE_LABELS = ['Preferred date', 'Second choice', 'Third choice'];

interface Props {
  control: RequestControl;
  partner: Partner;
}

export default function RequestFields({
  control,
  partner,
}: Props): ReactElement {
  const today = useToday();
  const isHidden = refusesReplies(useAccount().user.email);
  const dates = useWatch({ control, name: 'preferredDates' });
  const shownDates = dates.map(Boolean).lastIndexOf(true) + 2;
  return (
    <Group
      footer={`Goes to ${partner.email} with the property's address and the unit's brand, model, serial number and age. ${isHidden ? "Replies cannot reach Apple's hidden address, so give another." : 'Replies come to your e-mail.'}`}
    >
      <ChoiceField control={control} name="type" label="Type" options={TYPES} />
      <TextField
        control={control}
        name="message"
        label="Message"
        placeholder="What is wrong, or what do you need?"
        multiline
      />
      {isHidden && (
        <TextField
          control={control}
          name="replyTo"
          label="Reply address"
          kind="email"
        />
      )}
      {DATE_LABELS.slice(0, shownDates).map((label, index) => (
        <DateField
          key={label}
          control={control}
          name={`preferredDates.${index}`}
          label={label}
          min={today}
        />
      ))}
    </Group>
  );
}
