import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Banner from '@app/components/Banner';
import Block from '@app/components/Block';
import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import { useAccount, useDevice, useSession } from '@app/data';
import { useDeclineSignInLinks } from '@app/features/auth';
import { PendingInvitations } from '@app/features/sharing';
import usePending from '@app/hooks/usePending';
import useUnloadWarning from '@app/hooks/useUnloadWarning';

import usePropertyForm from '../hooks/usePropertyForm';

import PropertyFields from './PropertyFields';

export default function FirstProperty(): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const { signOut } = useSession();
  const { user } = useAccount();
  useDeclineSignInLinks();
  const form = usePropertyForm();
  useUnloadWarning(form.formState.isDirty);
  const save = usePending(
    form.handleSubmit(values => device.create('property', values)),
  );
  return (
    <Page title="Your property" largeTitle>
      <PendingInvitations />
      <PropertyFields form={form} />
      {!!save.error && <Banner tone="danger" message={save.error} />}
      <Block>
        <Button
          label="Create property"
          busy={save.pending}
          onPress={save.run}
        />
      </Block>
      <Group footer={`Signed in as ${user.email}`}>
        <Row button title="Sign out" onPress={() => signOut()} />
        <Row
          button
          destructive
          title="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
    </Page>
  );
}
