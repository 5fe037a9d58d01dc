import { and, eq, not } from 'drizzle-orm';

import { scanNameplate } from '@home-equipment/data/api/scans';
import { Refusal } from '@home-equipment/data/refusal';
import {
  HOME_RADIUS_METRES,
  isAtHomeBase,
} from '@home-equipment/data/rules/home-base';
import { hasAiSlot } from '@home-equipment/data/rules/plans';

import type { Api } from '../../http/api';
import { callerOf } from '../../http/caller';
import { loadOwner } from '../../records/account';
import {
  changesTo,
  type RecordChange,
  type RecordWriter,
} from '../../records/writer';
import type { Services } from '../../services';

import { addMending } from './mend';
import { runScan } from './run-scan';
import { scans } from './tables';

const NO_PLATE = {
  none: 'No nameplate could be read in this photo. Move closer, so that the label fills the picture.',
  small:
    'The print in this photo is too small to read. Move closer, so that the label fills the picture.',
  blurred:
    'This photo is too blurred to read. Hold still, and add light if you can.',
};

/** An asset that names an unused scan of its property takes an AI slot. With none free, it stays manual. */
async function claimAiSlot(
  { id, ownerId, before, after }: RecordChange<'asset'>,
  writer: RecordWriter,
): Promise<void> {
  if (!after?.scanId || after.scanId === before?.scanId) return;
  const [scan] = await writer.tx
    .update(scans)
    .set({ used: true })
    .where(
      and(
        eq(scans.id, after.scanId),
        eq(scans.propertyId, after.propertyId),
        eq(scans.kind, 'nameplate'),
        not(scans.used),
      ),
    )
    .returning();
  if (!scan || after.aiAsset) return;
  if (!hasAiSlot(await loadOwner(writer.tx, ownerId, writer.now))) return;
  writer.update('asset', id, { aiAsset: true });
  await writer.save();
}

export function addScans(api: Api, services: Services): void {
  addMending(api, services);
  services.writeHooks.push(async (changes, writer) => {
    for (const change of changesTo('asset', changes))
      await claimAiSlot(change, writer);
  });

  api.route(scanNameplate, async ({ userId, reply, body }) => {
    const { documentId, assetId, position, awayFromHome } = body;
    const { scanId, reading } = await runScan(services, {
      kind: 'nameplate',
      userId,
      documentId,
      assetId,
      async read(path, { property }) {
        if (!awayFromHome && !isAtHomeBase(property, position)) {
          throw new Refusal(
            409,
            'away_from_home',
            `You are not within ${HOME_RADIUS_METRES} m of this property's home base. Confirm that you are scanning away from home.`,
          );
        }
        const caller = callerOf(reply);
        const { fields, photo } = await services.reader.run(
          'scanNameplate',
          { path, strips: true },
          caller,
        );
        // Whoever stopped waiting is not charged.
        caller.signal.throwIfAborted();
        if (![fields.brand, fields.model, fields.serial].some(one => one.value))
          throw new Refusal(422, 'no_plate', NO_PLATE[photo.problem ?? 'none']);
        return { fields, photo };
      },
    });
    return { scanId, ...reading };
  });
}
