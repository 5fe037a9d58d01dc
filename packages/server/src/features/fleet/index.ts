import { groupBy } from 'es-toolkit';

import {
  downloadAssets,
  downloadDossier,
  downloadLedger,
  downloadPlace,
  importAssets,
} from '@home-equipment/data/api/fleet';
import { exportAssets } from '@home-equipment/data/csv/export-assets';
import { assetTitle } from '@home-equipment/data/entities/asset';
import { notFound } from '@home-equipment/data/refusal';
import { ledgerCsv, ledgerOf } from '@home-equipment/data/rules/ledger';
import { placeKey, sortByPlace } from '@home-equipment/data/rules/places';
import { featureRefusal } from '@home-equipment/data/rules/plans';

import type { Api } from '../../http/api';
import { callerOf } from '../../http/caller';
import { sendDownload } from '../../http/downloads';
import { getPropertyAccess } from '../../records/access';
import { applyEdit, type Change, loadForEdits } from '../../records/apply-edit';
import { writeAsUser } from '../../records/write';
import type { Services } from '../../services';
import { cacheMatcher } from '../recalls/feed-copy';
import { warnAll } from '../recalls/warnings';

import { loadDossier } from './dossier';
import { addDossier, dossierCsv } from './dossier-files';
import { addPlaceSheet } from './place-sheet';
import { openScope } from './scope';

const CSV = 'text/csv; charset=utf-8';
// Room for 500 rows with the longest notes.
const IMPORT_BYTES = 24 * 1024 * 1024;

export function addFleet(api: Api, services: Services): void {
  api.route(
    importAssets,
    ({ userId, body: { assets, properties = [] } }) =>
      writeAsUser(services, userId, async (writer, access) => {
        async function create(
          type: 'property' | 'asset',
          records: { id: string; fields: Change['fields'] }[],
        ): Promise<void> {
          const edits = records.map(({ id, fields }): Change => ({
            type,
            action: 'create',
            recordId: id,
            fields,
            updatedAt: writer.now.toISOString(),
          }));
          await loadForEdits(writer, edits);
          // A refusal rolls back the rows before it too.
          for (const edit of edits) await applyEdit(writer, access, edit);
        }
        await create('property', properties);
        await writer.save();
        for (const id of new Set(assets.map(one => one.fields.propertyId))) {
          const { owner } = await getPropertyAccess(
            writer.tx,
            access,
            id,
            writer.now,
          );
          const refusal = featureRefusal(owner, 'batchAdd', writer.now);
          if (refusal) throw refusal;
        }
        await create('asset', assets);
        return { count: assets.length };
      }),
    { bodyLimit: IMPORT_BYTES },
  );

  api.route(downloadAssets, async ({ userId, query, reply }) => {
    const { properties, name, list } = await openScope(services, userId, query);
    const assetsOf = groupBy(
      sortByPlace(await list('asset'), one => ({
        place: one.place,
        title: assetTitle(one),
      })),
      one => one.propertyId,
    );
    return sendDownload(reply, {
      name: `Assets - ${name}.csv`,
      mime: CSV,
      body: exportAssets(
        properties.flatMap(({ id }) => assetsOf[id] ?? []),
        properties,
      ),
    });
  });

  api.route(downloadLedger, async ({ userId, query, reply }) => {
    const { properties, name, list } = await openScope(
      services,
      userId,
      query,
      'taxLedger',
    );
    const receiptsOf = groupBy(await list('receipt'), one => one.propertyId);
    const entriesOf = groupBy(
      await list('serviceEntry'),
      one => one.propertyId,
    );
    const ledgers = properties.map(property => ({
      property,
      ledger: ledgerOf(
        query.year,
        receiptsOf[property.id] ?? [],
        entriesOf[property.id] ?? [],
      ),
    }));
    return sendDownload(reply, {
      name: `Tax ledger ${query.year} - ${name}.csv`,
      mime: CSV,
      body: ledgerCsv(ledgers, await list('asset')),
    });
  });

  const matcherOf = cacheMatcher();
  api.route(downloadDossier, async ({ userId, query, reply }) => {
    const scope = await openScope(services, userId, query, 'dossier');
    const caller = callerOf(reply);
    const title = `Insurance dossier - ${scope.name}`;
    const file = await services.oneAtATime(caller, async () => {
      // Assets from before an upgrade may not have been matched yet, and must not read as clear.
      const match = await matcherOf(services.db);
      for (const { id } of scope.properties)
        await warnAll(services, match, { propertyId: id });
      const dossier = await loadDossier(services, scope);
      return query.format === 'pdf'
        ? services.printer.print(title, caller, report =>
            addDossier(report, dossier),
          )
        : { name: `${title}.csv`, mime: CSV, body: dossierCsv(dossier) };
    });
    return sendDownload(reply, file);
  });

  api.route(downloadPlace, async ({ userId, query, reply }) => {
    const { propertyId, place } = query;
    const scope = await openScope(services, userId, {
      propertyId,
      scope: 'one',
    });
    const caller = callerOf(reply);
    const key = placeKey(place);
    const file = await services.oneAtATime(caller, async () => {
      const held = await loadDossier(
        services,
        scope,
        asset => placeKey(asset.place) === key,
      );
      if (!held.sections[0]?.entries.length) throw notFound();
      return services.printer.print(
        `${scope.name} - ${place}`,
        caller,
        report => addPlaceSheet(report, place, held),
      );
    });
    return sendDownload(reply, file);
  });
}
