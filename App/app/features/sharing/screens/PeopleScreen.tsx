import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { dropInvitation, listPeople } from '@home-equipment/data/api/sharing';
import { formatDate, today } from '@home-equipment/data/dates';
import { featureRefusal } from '@home-equipment/data/rules/plans';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import { useAccount, useNow } from '@app/data';
import type { ScreenProps } from '@app/routes';

import { useSharingChange, useSharingList } from '../hooks/sharing';
import { ROLE_WORDS } from '../roles';

export default function PeopleScreen({
  route,
}: ScreenProps<'People'>): ReactElement {
  const { role } = route.params;
  const { group, feature, rights } = ROLE_WORDS[role];
  const navigation = useNavigation();

  const change = useSharingChange();
  const locked = featureRefusal(useAccount().user, feature, useNow());
  const { data, error, isPending, refetch } = useSharingList(listPeople);
  const company = data?.company?.name ?? '';
  const needsCompany = role === 'employee' && !company;
  return (
    <Page title={group} loading={isPending} onRefresh={refetch}>
      {error && (
        <Banner
          tone="danger"
          message={error.message}
          actions={[{ label: 'Try again', onPress: refetch }]}
        />
      )}
      {locked && (
        <Banner
          icon="lock"
          title={locked.message}
          message={rights}
          actions={[
            {
              label: 'See plans',
              onPress: () => navigation.navigate('Plans', { feature }),
            },
          ]}
        />
      )}
      {data && role === 'employee' && !locked && (
        <Group
          footer={
            needsCompany ? 'Then you can invite employees to it.' : undefined
          }
        >
          <Row
            title={needsCompany ? 'Name your company' : 'Company'}
            subtitle={company}
            button={needsCompany}
            onPress={() => navigation.navigate('EditCompany')}
          />
        </Group>
      )}
      <Group
        header="People"
        footer={
          locked ? 'They can read your properties, but change nothing.' : rights
        }
      >
        {data?.people
          .filter(person => person.role === role)
          .map(person => (
            <Row
              key={person.userId}
              title={person.name || person.email}
              subtitle={countOf(
                person.propertyIds.length,
                'property',
                'properties',
              )}
              onPress={() =>
                navigation.navigate('EditPerson', {
                  role,
                  userId: person.userId,
                })
              }
            />
          ))}
        {data && !locked && !needsCompany && (
          <Row
            title="Invite by e-mail"
            icon="plus"
            button
            onPress={() => navigation.navigate('EditPerson', { role })}
          />
        )}
      </Group>
      <Group header="Invited" footer="Tap an invitation to withdraw it.">
        {data?.invitations
          .filter(invitation => invitation.role === role)
          .map(({ id, email, expiresAt }) => (
            <TaskRow
              key={id}
              button={false}
              chevron={false}
              title={email}
              subtitle={`Open until ${formatDate(today(new Date(expiresAt)))}`}
              question={{
                title: `Withdraw the invitation to ${email}?`,
                confirmLabel: 'Withdraw',
              }}
              task={() => change(dropInvitation, { params: { id } })}
            />
          ))}
      </Group>
    </Page>
  );
}
