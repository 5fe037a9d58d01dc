import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EXPORT_FILE, exportAccount } from '@home-equipment/data/api/privacy';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useDevice } from '@app/data';
import usePending from '@app/hooks/usePending';
import { shareFile } from '@app/modules/share';

export default function PrivacyRows(): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const exporting = usePending(async () => {
    await device.sync.everything();
    await shareFile(
      await device.downloads.save(exportAccount, {}, EXPORT_FILE.name),
      EXPORT_FILE,
    );
  });
  return (
    <Group header="Your data">
      <Row
        title="Export my data"
        subtitle={exporting.error ?? 'A ZIP of every record and original file'}
        tone={exporting.error ? 'danger' : undefined}
        icon="folder-zip"
        iconColor="indigo"
        busy={exporting.pending}
        onPress={exporting.run}
      />
      <Row
        title="Delete account"
        icon="delete"
        iconColor="red"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Group>
  );
}
