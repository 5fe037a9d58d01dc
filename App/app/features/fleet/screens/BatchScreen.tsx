import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import dayjs from 'dayjs';

import { downloadAssets } from '@home-equipment/data/api/fleet';
import { countOf } from '@home-equipment/data/words';

import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import { useDeviceQuery, usePropertyAccess } from '@app/data';
import useShareDownload from '@app/hooks/useShareDownload';
import type { ScreenProps } from '@app/routes';

import ExportRows from '../components/ExportRows';
import UndoImportRow from '../components/UndoImportRow';
import usePortfolio from '../hooks/usePortfolio';
import { listImports } from '../imports';

export default function BatchScreen({
  route,
}: ScreenProps<'BatchAdd'>): ReactElement {
  const navigation = useNavigation();
  const { propertyId } = route.params;
  const share = useShareDownload();
  const access = usePropertyAccess(propertyId);
  const propertyIds = usePortfolio(propertyId).properties.map(({ id }) => id);
  const imports = useDeviceQuery(['imports', propertyIds], ['asset'], device =>
    listImports(device, propertyIds),
  ).data;
  return (
    <Page title={access?.has('batchAdd') ? 'Batch add' : 'Export assets'}>
      {access?.has('batchAdd') && (
        <Group footer="Assets added this way use no scans and no AI slots.">
          <Row
            title="Import a list"
            subtitle="A CSV or Excel file, also from Homebox or Snipe-IT"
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
      )}
      {access?.can('delete', 'asset') && (
        <Group header="Recent imports">
          {imports?.map(({ id, count, createdAt }) => (
            <UndoImportRow
              key={id}
              importId={id}
              title={`Undo ${countOf(count, 'asset')}`}
              subtitle={`Added ${dayjs(createdAt).format('MMM D, YYYY, h:mm A')}`}
            />
          ))}
        </Group>
      )}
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
