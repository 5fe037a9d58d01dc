import { union } from 'es-toolkit';

import { moveAsset } from '@home-equipment/data/api/moves';
import { notFound, Refusal } from '@home-equipment/data/refusal';
import { readOnlyRefusal } from '@home-equipment/data/rules/permissions';

import type { Api } from '../../http/api';
import { getReadable } from '../../records/access';
import { applyEdit } from '../../records/apply-edit';
import { writeAsUser } from '../../records/write';
import type { Services } from '../../services';

import { gather } from './gather';

export function addMoves(api: Api, services: Services): void {
  services.writeHooks.push(async (_, writer) => {
    for (const assetId of writer.scattered) {
      writer.scattered.delete(assetId);
      const row = writer.row(assetId);
      if (row?.record) await gather(assetId, writer.storeOf(row.ownerId));
    }
  });

  api.route(moveAsset, ({ userId, params: { id }, body }) =>
    writeAsUser(services, userId, async (writer, access) => {
      const { tx, now } = writer;
      const { propertyId, place } = body;
      const { record: asset, ownerId } = await getReadable(
        tx,
        access,
        'asset',
        id,
      );
      if (ownerId !== userId)
        throw new Refusal(403, 'role', 'Only the owner moves an asset.');
      await writer.load([id, propertyId]);
      const store = writer.storeOf(ownerId);
      const property = await store.get('property', propertyId);
      if (!property) throw notFound();
      if (propertyId === asset.propertyId) return {};
      const refusal = readOnlyRefusal(
        'owner',
        writer.owner(ownerId),
        property,
        now,
      );
      if (refusal) throw refusal;

      store.put('asset', {
        ...asset,
        propertyId,
        formerPropertyIds: union(asset.formerPropertyIds, [asset.propertyId]),
      });
      await gather(id, store);
      await applyEdit(writer, access, {
        action: 'update',
        type: 'asset',
        recordId: id,
        fields: { place },
        updatedAt: now.toISOString(),
      });
      return {};
    }),
  );
}
