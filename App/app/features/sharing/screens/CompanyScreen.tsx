import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { companyInput, nameCompany } from '@home-equipment/data/api/sharing';

import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import useLeave from '@app/hooks/useLeave';
import type { ScreenProps } from '@app/utils/screens';

import { useSharingChange } from '../hooks/sharing';

export default function CompanyScreen({
  route,
}: ScreenProps<'EditCompany'>): ReactElement {
  const change = useSharingChange();
  const leave = useLeave();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(companyInput),
    defaultValues: route.params,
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
