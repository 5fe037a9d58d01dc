import { recordEndpoints } from '@home-equipment/data/api/records';
import { todayIn } from '@home-equipment/data/dates';
import { type Edit, type Fields, nextStamp } from '@home-equipment/data/edits';
import { newId } from '@home-equipment/data/ids';
import {
  type AnyRecord,
  entityOf,
  RECORD_TYPES,
  type RecordType,
} from '@home-equipment/data/records';
import { notFound } from '@home-equipment/data/refusal';

import type { Api } from '../../http/api';
import {
  getReadable,
  isReadable,
  loadAccess,
  withinReach,
} from '../../records/access';
import { applyEdit, loadForEdits } from '../../records/apply-edit';
import { emptyLargeProperty } from '../../records/empty-property';
import { listRows } from '../../records/queries';
import { writeAsUser } from '../../records/write';
import type { Services } from '../../services';

import { completeAsset } from './complete-asset';

function addRoutesOf(type: RecordType, api: Api, services: Services): void {
  const { db } = services;
  const { list, get, create, update, remove } = recordEndpoints(type);
  const { madeByServer, fields: writable } = entityOf(type);

  async function write(
    userId: string,
    action: Edit['action'],
    recordId: string,
    body: Fields = {},
  ): Promise<AnyRecord | null | undefined> {
    const { id: _id, updatedAt, ...fields } = body;
    const finished = await writeAsUser(
      services,
      userId,
      async (writer, access) => {
        const edit = { type, recordId, action, fields, updatedAt: '' };
        await loadForEdits(writer, [edit]);
        const row = writer.row(recordId);
        if (row && !row.record) throw notFound();
        if (type === 'asset' && action !== 'delete') {
          const today = todayIn(writer.owner(userId).timeZone, writer.now);
          const before = writer.get('asset', recordId);
          edit.fields = completeAsset(fields, before, today);
        }
        edit.updatedAt =
          (updatedAt as string | undefined) ??
          nextStamp(writer.now, row?.record ?? undefined);
        await applyEdit(writer, access, edit);
        return writer;
      },
    );
    // Read after the hooks have run, as they set fields too.
    return finished.row(recordId)?.record;
  }

  api.route(list, async ({ userId, query }) => {
    const access = await loadAccess(db, userId);
    if (query.propertyId)
      await getReadable(db, access, 'property', query.propertyId);
    if (query.assetId) await getReadable(db, access, 'asset', query.assetId);
    const rows = await listRows(db, type, {
      ...query,
      where: withinReach(access),
    });
    return {
      items: rows.filter(row => isReadable(access, row)).map(row => row.record),
      next: rows[query.limit - 1]?.id ?? null,
    };
  });
  api.route(
    get,
    async ({ userId, params }) =>
      (await getReadable(db, await loadAccess(db, userId), type, params.id))
        .record,
  );
  if (!madeByServer) {
    api.route(create, ({ userId, body }) =>
      write(userId, 'create', (body.id as string | undefined) ?? newId(), body),
    );
  }
  if (Object.keys(writable).length) {
    api.route(update, ({ userId, params, body }) =>
      write(userId, 'update', params.id, body),
    );
  }
  api.route(remove, async ({ userId, params }) => {
    if (type === 'property')
      await emptyLargeProperty(services, userId, params.id);
    await write(userId, 'delete', params.id);
    return {};
  });
}

export function addRecords(api: Api, services: Services): void {
  for (const type of RECORD_TYPES) addRoutesOf(type, api, services);
}
