import { type ReactElement, useState } from 'react';

import {
  downloadDossier,
  type ReportScope,
} from '@home-equipment/data/api/fleet';

import Group from '@app/components/Group';
import Page from '@app/components/Page';
import Row from '@app/components/Row';
import TaskRow from '@app/components/TaskRow';
import useShareDownload from '@app/hooks/useShareDownload';
import type { ScreenProps } from '@app/routes';

import usePortfolio from '../hooks/usePortfolio';

export default function DossierScreen({
  route,
}: ScreenProps<'Dossier'>): ReactElement {
  const { propertyId } = route.params;
  const { property, properties } = usePortfolio(propertyId);
  const share = useShareDownload();
  const [scope, setScope] = useState<ReportScope['scope']>('one');
  const exportAs = (format: 'pdf' | 'csv') => () =>
    share(
      downloadDossier,
      { query: { propertyId, scope, format } },
      `Insurance dossier - ${scope === 'all' ? 'All properties' : property?.name}`,
      format,
    );
  return (
    <Page title="Insurance dossier">
      <Group header="Covers">
        {property && (
          <Row
            title={property.name}
            subtitle={property.address}
            checked={scope === 'one'}
            onPress={() => setScope('one')}
          />
        )}
        {properties.length > 1 && (
          <Row
            title="All properties"
            checked={scope === 'all'}
            onPress={() => setScope('all')}
          />
        )}
      </Group>
      <Group footer="Every asset in service with its age and recall status, the date of the last recall check, and tasks that are overdue or have no record. Recall warnings that you dismissed are included. Costs, receipts and notes are not.">
        <TaskRow
          title="Export PDF"
          icon="file-pdf-box"
          task={exportAs('pdf')}
        />
        <TaskRow
          title="Export CSV"
          icon="file-delimited-outline"
          task={exportAs('csv')}
        />
      </Group>
    </Page>
  );
}
