import type { ReactElement } from 'react';

import {
  assetRecordPdf,
  serviceLogCsv,
} from '@home-equipment/data/api/reports';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';

import Group from '@app/components/Group';

import ShareRow from './ShareRow';

export default function ShareAssetRecord({
  asset,
}: {
  asset: Asset;
}): ReactElement {
  return (
    <Group footer="The record has the nameplate, parts, service history, costs and receipts.">
      <ShareRow
        title="Share record as PDF"
        endpoint={assetRecordPdf}
        id={asset.id}
        name={`${assetTitle(asset)} record.pdf`}
        mime="application/pdf"
      />
      <ShareRow
        title="Export log as CSV"
        endpoint={serviceLogCsv}
        id={asset.id}
        name={`${assetTitle(asset)} service log.csv`}
        mime="text/csv"
      />
    </Group>
  );
}
