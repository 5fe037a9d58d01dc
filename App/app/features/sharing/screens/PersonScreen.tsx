import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import {
  changePerson,
  listPeople,
  newInvitation,
  type Person,
  removePerson,
  sendInvitation,
} from '@home-equipment/data/api/sharing';
import { hasFeature } from '@home-equipment/data/rules/plans';

import ChoiceField from '@app/components/ChoiceField';
import FormModal from '@app/components/FormModal';
import Gone from '@app/components/Gone';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import TextField from '@app/components/TextField';
import { useAccount, useNow, useProperties } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import useToast from '@app/hooks/useToast';
import type { ScreenProps } from '@app/routes';

import { useSharingChange, useSharingList } from '../hooks/sharing';
import { ROLE_WORDS } from '../roles';

const ROLES = (['member', 'employee'] as const).map(value => ({
  value,
  label: ROLE_WORDS[value].name,
}));

export default function PersonScreen({
  route,
}: ScreenProps<'EditPerson'>): ReactElement {
  const { role, userId } = route.params;
  const { data, error, isPending } = useSharingList(listPeople);
  const person = data?.people.find(one => one.userId === userId);
  if (person || !userId) return <PersonForm role={role} person={person} />;
  return (
    <FormModal
      title={ROLE_WORDS[role].name}
      loading={isPending}
      error={error?.message}
    >
      {!error && <Gone what="person" />}
    </FormModal>
  );
}

function PersonForm({
  role,
  person,
}: {
  role: Person['role'];
  person?: Person;
}): ReactElement {
  const change = useSharingChange();
  const leave = useLeave();
  const toast = useToast();
  const { user } = useAccount();
  const hasTeam = hasFeature(user, 'team', useNow()) && Boolean(user.companyId);
  const properties = useProperties().filter(one => one.ownerId === user.id);
  const allIds = properties.map(one => one.id);
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: zodResolver(newInvitation),
    defaultValues: person ?? {
      email: '',
      role,
      propertyIds: allIds.length === 1 ? allIds : [],
    },
  });
  const { field, fieldState } = useController({ control, name: 'propertyIds' });
  const toggle = (id: string): void =>
    field.onChange(
      allIds.filter(one => field.value.includes(one) !== (one === id)),
    );

  const save = handleSubmit(async body => {
    if (person) {
      await change(changePerson, { params: { id: person.userId }, body });
    } else {
      const { sentTo } = await change(sendInvitation, { body });
      toast(
        sentTo === 'email'
          ? `Invitation sent to ${body.email}`
          : 'This server sends no e-mail. Ask them to sign in, and they will see the invitation.',
      );
    }
    leave();
  });

  return (
    <FormModal
      title={person ? person.name || ROLE_WORDS[role].name : 'Invite'}
      saveLabel={person ? 'Save' : 'Send'}
      dirty={formState.isDirty}
      onSave={save}
    >
      <Group footer={ROLE_WORDS[watch('role')].rights}>
        <TextField
          control={control}
          name="email"
          label="E-mail"
          placeholder="name@example.com"
          kind="email"
          autoFocus={!person}
          disabled={Boolean(person)}
        />
        {hasTeam && (
          <ChoiceField
            control={control}
            name="role"
            label="Role"
            options={ROLES}
          />
        )}
      </Group>
      <Group
        header={fieldState.error?.message ?? 'Properties'}
        headerTone={fieldState.error && 'danger'}
        action={
          allIds.length > 1
            ? { label: 'Select all', onPress: () => field.onChange(allIds) }
            : undefined
        }
        empty="Add a property of your own first."
      >
        {properties.map(({ id, name, address }) => (
          <Row
            key={id}
            title={name}
            subtitle={address}
            multiple
            checked={field.value.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </Group>
      {person && (
        <Group>
          <TaskRow
            destructive
            title="Remove access"
            question={{
              title: `Remove ${person.name || person.email}?`,
              message:
                'Your properties leave their devices at the next sync. What they added stays.',
              confirmLabel: 'Remove',
            }}
            task={async () => {
              await change(removePerson, { params: { id: person.userId } });
              leave();
            }}
          />
        </Group>
      )}
    </FormModal>
  );
}
