import type { ReactElement } from 'react';

import {
  assetRecordPdf,
  serviceLogCsv,
} from '@home-equipment/data/api/reports';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';

import Group from '@app/components/Group';
import TaskRow from '@app/components/TaskRow';
import useShareDownload from '@app/hooks/useShareDownload';

export default function ShareAssetRecord({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  const share = useShareDownload();
  const request = { params: { id: asset.id } };
  const title = assetTitle(asset);
  return (
    <Group footer="The record has the nameplate, parts, service history, costs and receipts.">
      <TaskRow
        title="Share record as PDF"
        icon="export-variant"
        task={() => share(assetRecordPdf, request, `${title} record`, 'pdf')}
      />
      <TaskRow
        title="Export log as CSV"
        icon="export-variant"
        task={() =>
          share(serviceLogCsv, request, `${title} service log`, 'csv')
        }
      />
    </Group>
  );
}
