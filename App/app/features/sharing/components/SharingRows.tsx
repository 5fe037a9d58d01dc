import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { leaveAccount } from '@home-equipment/data/api/sharing';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import { useAccount, useDevice, useProperties } from '@app/data';

import { useSharingChange } from '../hooks/sharing';
import { forgetShared } from '../hooks/useEndedAccess';

export default function SharingRows(): ReactElement {
  const navigation = useNavigation();

  const change = useSharingChange();
  const { user, owners } = useAccount();
  const device = useDevice();
  const properties = useProperties();

  const ownsOne = properties.some(one => one.ownerId === user.id);
  async function leave(ownerId: string): Promise<void> {
    const left = properties
      .filter(one => one.ownerId === ownerId)
      .map(one => one.id);
    await change(leaveAccount, { params: { id: ownerId } });
    await forgetShared(device, left);
  }
  return (
    <Group header="Sharing">
      {ownsOne && (
        <>
          <Row
            title="Household"
            icon="account-multiple"
            iconColor="blue"
            onPress={() => navigation.navigate('People', { role: 'member' })}
          />
          <Row
            title="Team"
            icon="account-hard-hat"
            iconColor="teal"
            onPress={() => navigation.navigate('People', { role: 'employee' })}
          />
        </>
      )}
      {owners
        .filter(owner => owner.id !== user.id)
        .map(({ id, name }) => (
          <TaskRow
            key={id}
            destructive
            title={`Leave ${name}'s properties`}
            subtitle={properties
              .filter(one => one.ownerId === id)
              .map(one => one.name)
              .join(', ')}
            question={{
              title: `Leave ${name}'s properties?`,
              message:
                'They leave your devices. What you added stays with the owner.',
              confirmLabel: 'Leave',
            }}
            task={() => leave(id)}
          />
        ))}
    </Group>
  );
}
