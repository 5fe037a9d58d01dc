import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import {
  companyInput,
  listPeople,
  nameCompany,
} from '@home-equipment/data/api/sharing';

import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import useLeave from '@app/hooks/useLeave';

import { useSharingChange, useSharingList } from '../hooks/sharing';

export default function CompanyScreen(): ReactElement {
  const { data, error } = useSharingList(listPeople);
  if (data) return <CompanyForm name={data.company?.name ?? ''} />;
  return <FormModal title="Company" loading={!error} error={error?.message} />;
}

function CompanyForm({ name }: { name: string }): ReactElement {
  const change = useSharingChange();
  const leave = useLeave();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(companyInput),
    defaultValues: { name },
  });
  const save = handleSubmit(async body => {
    await change(nameCompany, { body });
    leave();
  });
  return (
    <FormModal title="Company" dirty={formState.isDirty} onSave={save}>
      <Group>
        <TextField
          control={control}
          name="name"
          label="Company name"
          kind="name"
          autoFocus
        />
      </Group>
    </FormModal>
  );
}
