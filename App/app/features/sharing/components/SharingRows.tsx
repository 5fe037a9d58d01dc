import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { leaveAccount } from '@home-equipment/data/api/sharing';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useAccount, useDevice, useProperties } from '@app/data';

import { useSharingChange } from '../hooks/sharing';

import ConfirmedRow from './ConfirmedRow';

export default function SharingRows(): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const change = useSharingChange();
  const { user, owners } = useAccount();
  const properties = useProperties();

  async function leave(id: string): Promise<void> {
    // Edits that are still on the device would be refused afterwards.
    await device.syncNow();
    await change(device.callApi(leaveAccount, { params: { id } }));
  }

  return (
    <Group header="Sharing">
      <Row
        title="Household"
        icon="account-multiple"
        iconColor="blue"
        onPress={() => navigation.navigate('People', { role: 'member' })}
      />
      <Row
        title="Team"
        icon="account-hard-hat"
        iconColor="orange"
        onPress={() => navigation.navigate('People', { role: 'employee' })}
      />
      {owners
        .filter(owner => owner.id !== user.id)
        .map(({ id, name }) => (
          <ConfirmedRow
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
