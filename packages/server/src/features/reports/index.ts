import type { Readable } from 'node:stream';

import {
  assetRecordPdf,
  passportPdf,
  passportZip,
  type ReportChoices,
  serviceLogCsv,
} from '@home-equipment/data/api/reports';
import { assetTitle } from '@home-equipment/data/entities/asset';
import type { Caller } from '@home-equipment/label-reader';

import type { Api } from '../../http/api';
import { callerOf } from '../../http/caller';
import { sendDownload } from '../../http/downloads';
import { getReadable, listReadable, loadAccess } from '../../records/access';
import type { Services } from '../../services';

import { addAssetRecord, noteLeftOut } from './asset-record';
import { loadHoldings } from './load';
import { writeLogCsv } from './log-csv';
import { addPassport } from './passport';
import { zipPassport } from './passport-zip';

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
      printer.print(`${assetTitle(asset)} record`, caller, async report => {
        await addAssetRecord(report, services, asset, held);
        noteLeftOut(report, held);
      }),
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

  function printPassport(
    userId: string,
    propertyId: string,
    shows: ReportChoices,
    caller: Caller,
  ) {
    return oneAtATime(caller, async () => {
      const access = await loadAccess(db, userId);
      const filter = { propertyId };
      const assets = await listReadable(db, access, 'asset', filter);
      const all = await loadHoldings(services, access, filter, assets, shows);
      const title = `${all.property.name} home passport`;
      const pdf = await printer.print(title, caller, report =>
        addPassport(report, services, all),
      );
      return { title, all, pdf };
    });
  }

  api.route(passportPdf, async ({ userId, params, query, reply }) => {
    const { pdf } = await printPassport(
      userId,
      params.id,
      query,
      callerOf(reply),
    );
    return sendDownload(reply, pdf);
  });

  api.route(passportZip, async ({ userId, params, query, reply }) => {
    const { title, all, pdf } = await printPassport(
      userId,
      params.id,
      query,
      callerOf(reply),
    );
    return sendDownload(reply, {
      name: `${title}.zip`,
      mime: 'application/zip',
      body: zipPassport(services.files, all, pdf.body as Readable),
    });
  });
}
