import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import ChoiceField from '@app/components/ChoiceField';
import Group from '@app/components/Group';
import SwitchField from '@app/components/SwitchField';
import TextField from '@app/components/TextField';
import { usePropertyAccess, useRecords } from '@app/data';

import type { EntryDraft, EntryForm } from '../entryDraft';

interface Props {
  draft: EntryDraft;
  form: EntryForm;
  /** Of the first attached receipt. */
  vendor: string | undefined;
  disabled: boolean;
}

export default function EntryPartner({
  draft: { saved, newPartnerId, values },
  form: { control, getValues, setValue },
  vendor,
  disabled,
}: Props): ReactElement {
  const access = usePropertyAccess(values.propertyId);
  const { data: partners = [] } = useRecords('partner', {
    where: { ownerId: access?.owner.id },
    orderBy: 'name',
  });
  const isAdding = useWatch({ control, name: 'partnerId' }) === newPartnerId;
  const newVendor = partners.some(({ name }) => name === vendor) ? '' : vendor;
  useEffect(() => {
    if (isAdding && newVendor && !getValues('newPartner.name'))
      setValue('newPartner.name', newVendor);
  }, [isAdding, newVendor, getValues, setValue]);

  const options = partners.map(one => ({ value: one.id, label: one.name }));
  if (access?.can('create', 'partner'))
    options.push({ value: newPartnerId, label: 'Add a contractor…' });
  return (
    <Group>
      <ChoiceField
        control={control}
        name="partnerId"
        label="Done by"
        noneLabel={saved?.formerPartnerName ?? 'Ourselves'}
        options={options}
        disabled={disabled}
      />
      {isAdding && (
        <TextField
          control={control}
          name="newPartner.name"
          label="Contractor’s name"
          kind="name"
          placeholder="Company or person"
          hint="Added to your service partners."
        />
      )}
      {isAdding && (
        <TextField
          control={control}
          name="newPartner.phone"
          label="Phone"
          kind="phone"
          placeholder="Optional"
        />
      )}
      <SwitchField
        control={control}
        name="isWarrantyClaim"
        label="Warranty claim"
        disabled={disabled}
      />
    </Group>
  );
}
