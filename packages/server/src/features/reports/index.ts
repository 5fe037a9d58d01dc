import {
  assetRecordPdf,
  passportPdf,
  serviceLogCsv,
} from '@home-equipment/data/api/reports';
import { assetTitle } from '@home-equipment/data/entities/asset';

import type { Api } from '../../http/api';
import { callerOf } from '../../http/caller';
import { sendDownload } from '../../http/downloads';
import { getReadable, listReadable, loadAccess } from '../../records/access';
import type { Services } from '../../services';

import { addAssetRecord } from './asset-record';
import { loadHoldings } from './load';
import { writeLogCsv } from './log-csv';
import { addPassport } from './passport';

export function addReports(api: Api, services: Services): void {
  const { db, printer, oneAtATime } = services;

  async function loadAsset(userId: string, assetId: string) {
    const access = await loadAccess(db, userId);
    const { record: asset } = await getReadable(db, access, 'asset', assetId);
    const filter = { propertyId: asset.propertyId, assetId };
    return {
      asset,
      held: await loadHoldings(services, access, filter, [asset]),
    };
  }

  api.route(assetRecordPdf, async ({ userId, params, reply }) => {
    const { asset, held } = await loadAsset(userId, params.id);
    const caller = callerOf(reply);
    const pdf = await oneAtATime(caller, () =>
      printer.print(`${assetTitle(asset)} record`, caller, report =>
        addAssetRecord(report, services, asset, held),
      ),
    );
    return sendDownload(reply, pdf);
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
    const caller = callerOf(reply);
    const pdf = await oneAtATime(caller, async () => {
      const access = await loadAccess(db, userId);
      const filter = { propertyId: params.id };
      const assets = await listReadable(db, access, 'asset', filter);
      const all = await loadHoldings(services, access, filter, assets);
      return printer.print(
        `${all.property.name} home passport`,
        caller,
        report => addPassport(report, services, all),
      );
    });
    return sendDownload(reply, pdf);
  });
}
