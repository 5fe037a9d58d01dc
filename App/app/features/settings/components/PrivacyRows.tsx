import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EXPORT_FILE, exportAccount } from '@home-equipment/data/api/privacy';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import { useDevice } from '@app/data';
import { logAsText } from '@app/log';
import { shareFile, shareText } from '@app/modules/share';

export default function PrivacyRows(): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  async function exportData(): Promise<void> {
    await device.sync.everything();
    await shareFile(
      await device.downloads.save(exportAccount, {}, EXPORT_FILE.name),
      EXPORT_FILE,
    );
  }
  return (
    <Group header="Your data">
      <TaskRow
        title="Export my data"
        subtitle="A ZIP of every record and original file"
        icon="folder-zip"
        iconColor="indigo"
        task={exportData}
      />
      <TaskRow
        title="Share the app's log"
        subtitle="What failed lately, with none of your records"
        icon="text-box-outline"
        iconColor="grey"
        task={async () => shareText(await logAsText(), 'Home Equipment log')}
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
