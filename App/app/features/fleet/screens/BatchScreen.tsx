import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { downloadAssets } from '@home-equipment/data/api/fleet';

import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import useShareDownload from '@app/hooks/useShareDownload';
import type { ScreenProps } from '@app/routes';

import ExportRows from '../components/ExportRows';

export default function BatchScreen({
  route,
}: ScreenProps<'BatchAdd'>): ReactElement {
  const navigation = useNavigation();
  const { propertyId } = route.params;
  const share = useShareDownload();
  return (
    <Page title="Batch add">
      <Group footer="Assets added this way use no scans and no AI slots.">
        <Row
          title="Import a CSV file"
          subtitle="From a spreadsheet, Homebox or Snipe-IT"
          icon="file-delimited"
          iconColor="green"
          onPress={() => navigation.navigate('ImportCsv', { propertyId })}
        />
        <Row
          title="Type in a grid"
          subtitle="One row for each asset"
          icon="table-edit"
          iconColor="blue"
          onPress={() => navigation.navigate('BatchGrid', { propertyId })}
        />
      </Group>
      <Group
        header="Export assets"
        footer="A CSV file that imports again unchanged."
      >
        <ExportRows
          propertyId={propertyId}
          onExport={(query, subject) =>
            share(downloadAssets, { query }, `Assets - ${subject}`, 'csv')
          }
        />
      </Group>
    </Page>
  );
}
