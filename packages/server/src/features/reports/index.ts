import {
  assetRecordPdf,
  passportPdf,
  serviceLogCsv,
} from '@home-equipment/data/api/reports';
import { assetTitle } from '@home-equipment/data/entities/asset';

import type { Api } from '../../http/api';
import { sendDownload } from '../../http/downloads';
import { getReadable, listReadable, loadAccess } from '../../records/access';
import type { Services } from '../../services';

import { addAssetRecord } from './asset-record';
import { loadHoldings } from './load';
import { writeLogCsv } from './log-csv';
import { addPassport } from './passport';
import { streamReport } from './pdf';

export function addReports(api: Api, services: Services): void {
  const { db } = services;

  async function loadAsset(userId: string, assetId: string) {
    const access = await loadAccess(db, userId);
    const { record: asset } = await getReadable(db, access, 'asset', assetId);
    const filter = { propertyId: asset.propertyId, assetId };
    return { asset, held: await loadHoldings(services, access, filter) };
  }

  api.route(assetRecordPdf, async ({ userId, params, reply }) => {
    const { asset, held } = await loadAsset(userId, params.id);
    const title = `${assetTitle(asset)} record`;
    return sendDownload(reply, {
      name: `${title}.pdf`,
      mime: 'application/pdf',
      body: streamReport(title, report =>
        addAssetRecord(report, services, asset, held),
      ),
    });
  });

  api.route(serviceLogCsv, async ({ userId, params, reply }) => {
    const { asset, held } = await loadAsset(userId, params.id);
    return sendDownload(reply, {
      name: `${assetTitle(asset)} service log.csv`,
      mime: 'text/csv; charset=utf-8',
      body: writeLogCsv(held),
    });
  });

  api.route(passportPdf, async ({ userId, params, reply }) => {
    const access = await loadAccess(db, userId);
    const filter = { propertyId: params.id };
    const all = await loadHoldings(services, access, filter);
    const assets = await listReadable(db, access, 'asset', filter);
    const title = `${all.property.name} home passport`;
    return sendDownload(reply, {
      name: `${title}.pdf`,
      mime: 'application/pdf',
      body: streamReport(title, report =>
        addPassport(report, services, assets, all),
      ),
    });
  });
}
