import type { ReactElement } from 'react';

import { countOf } from '@home-equipment/data/words';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useSession, useSyncStatus } from '@app/data';
import useActionMenu from '@app/hooks/useActionMenu';
import usePending from '@app/hooks/usePending';

export default function SignOutRow(): ReactElement {
  const { signOut } = useSession();
  const { pending, refused } = useSyncStatus();
  const choose = useActionMenu();
  const unsent = pending + refused;
  const leave = usePending(async () => {
    const choice = await choose({
      title: 'Sign out?',
      message: unsent
        ? `${countOf(unsent, 'unsent change')} will wait on this device for your next sign-in.`
        : undefined,
      options: [
        { label: 'On this device', value: 'here' },
        { label: 'On every device', value: 'everywhere' },
        ...(unsent
          ? []
          : [
              {
                label: 'On this device, and erase its copy',
                value: 'wipe',
                destructive: true,
              },
            ]),
      ],
    });
    if (choice)
      await signOut({
        everywhere: choice === 'everywhere',
        wipe: choice === 'wipe',
      });
  });
  return (
    <Group footer={leave.error}>
      <Row button title="Sign out" onPress={leave.run} />
    </Group>
  );
}
