import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { updateAccount } from '@home-equipment/data/api/auth';

import FormModal from '@app/components/FormModal';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { useAccount } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import useServerChange from '@app/hooks/useServerChange';

export default function ProfileScreen(): ReactElement {
  const change = useServerChange();
  const leave = useLeave();
  const { name, timeZone } = useAccount().user;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(updateAccount.body),
    defaultValues: { name, timeZone },
  });
  const save = handleSubmit(async body => {
    await change(updateAccount, { body });
    leave();
  });
  return (
    <FormModal title="Profile" dirty={formState.isDirty} onSave={save}>
      <Group>
        <TextField
          control={control}
          name="name"
          kind="name"
          label="Name"
          autoComplete="name"
          hint="Shown to the people that you share a property with."
        />
        <TextField
          control={control}
          name="timeZone"
          kind="name"
          label="Time zone"
          suggestions={[Intl.DateTimeFormat().resolvedOptions().timeZone]}
          hint="Such as America/Chicago. Monthly scans renew by it."
        />
      </Group>
    </FormModal>
  );
}
