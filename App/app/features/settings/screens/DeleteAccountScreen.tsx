import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { deleteAccount } from '@home-equipment/data/api/privacy';

import Banner from '@app/components/Banner';
import Block from '@app/components/Block';
import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import TextField from '@app/components/TextField';
import { useAccount, useSession } from '@app/data';
import usePending from '@app/hooks/usePending';

export default function DeleteAccountScreen(): ReactElement {
  const { callApi, signOut } = useSession();
  const { email } = useAccount().user;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deleteAccount.body),
    defaultValues: { email: '' },
  });
  const remove = usePending(
    handleSubmit(async body => {
      await callApi(deleteAccount, { body });
      await signOut({ wipe: true });
    }),
  );
  return (
    <Page title="Delete account" largeTitle={false}>
      <Banner
        tone="warning"
        title="This cannot be undone"
        message={
          "Your properties go, with all their records and files, also for the people that you share them with.\nWhat you logged in other people's properties stays, without your name.\nExport your data first to keep a copy."
        }
      />
      <Group footer="A subscription is not cancelled by this: end it in the store where you bought it.">
        <TextField
          control={control}
          name="email"
          kind="email"
          autoComplete="off"
          label="Your e-mail address"
          placeholder="Required"
          hint={`Type ${email} to confirm.`}
        />
      </Group>
      {!!remove.error && <Banner tone="danger" message={remove.error} />}
      <Block>
        <Button
          destructive
          label="Delete my account"
          busy={remove.pending}
          onPress={remove.run}
        />
      </Block>
    </Page>
  );
}
