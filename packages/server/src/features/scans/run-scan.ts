import { and, eq, sql } from 'drizzle-orm';

import { newId } from '@home-equipment/data/ids';
import { notFound } from '@home-equipment/data/refusal';
import { readOnlyRefusal } from '@home-equipment/data/rules/permissions';
import { type ScanKind, scanRefusal } from '@home-equipment/data/rules/plans';

import type { Database } from '../../database/open';
import { limitRate } from '../../database/rate-limit';
import { usageCounters } from '../../database/tables';
import {
  type Access,
  getPropertyAccess,
  getReadable,
  loadAccess,
  type PropertyAccess,
} from '../../records/access';
import { loadOwner, usagePeriod } from '../../records/account';
import { writeForOwner } from '../../records/write';
import type { Services } from '../../services';
import { findUploaded } from '../files/upload';

import { scans } from './tables';

// Unreadable photos and retries cost no scan, so this is what bounds them.
export const READS = { what: 'photos read', most: 200, perMinutes: 60 };

export interface ScanRequest<Reading> {
  kind: ScanKind;
  userId: string;
  documentId: string;
  /** The asset that the photo is of, where it exists already. */
  assetId?: string;
  /** Throws a `Refusal` where the photo gives no fields, and the scan then costs nothing. */
  read(
    file: string,
    place: PropertyAccess & { access: Access },
  ): Promise<Reading>;
}

/** Checks the plan, reads an uploaded photo, and charges the property's owner once for it. */
export async function runScan<Reading>(
  services: Services,
  { kind, userId, documentId, assetId, read }: ScanRequest<Reading>,
): Promise<{ scanId: string; reading: Reading }> {
  const { db, files, now } = services;
  const access = await loadAccess(db, userId);
  const uploaded = await findUploaded(db, access, documentId);
  const fileKey = uploaded?.details.fileKey;
  if (!fileKey) throw notFound();
  const place = await getPropertyAccess(db, access, uploaded.propertyId, now());
  const { property, actor, owner } = place;
  const asset = assetId
    ? (await getReadable(db, access, 'asset', assetId)).record
    : undefined;
  if (asset && asset.propertyId !== property.id) throw notFound();

  /** The scan that already paid for this upload; otherwise it checks that one can be paid for. */
  async function paidScanId(on: Database): Promise<string | undefined> {
    const [paid] = await on
      .select()
      .from(scans)
      .where(
        and(
          eq(scans.documentId, documentId),
          eq(scans.fileKey, fileKey as string),
          eq(scans.kind, kind),
        ),
      );
    if (paid) return paid.partOf ?? paid.id;
    const refusal =
      scanRefusal(
        await loadOwner(on, owner.id, now()),
        property,
        kind,
        now(),
        asset,
      ) ?? readOnlyRefusal(actor.role, owner, property, now());
    if (refusal) throw refusal;
    return undefined;
  }

  await paidScanId(db);
  await limitRate(services, READS, userId);
  const reading = await files.withPath(fileKey, file =>
    read(file, { ...place, access }),
  );

  // Checked again under the owner's lock: parallel scans may have used the allowance meanwhile.
  const scanId = await writeForOwner(services, owner.id, async writer => {
    const paidId = await paidScanId(writer.tx);
    if (paidId) return paidId;
    const id = newId();
    await writer.tx.insert(scans).values({
      id,
      ownerId: owner.id,
      propertyId: property.id,
      documentId,
      fileKey,
      kind,
    });
    await writer.tx
      .insert(usageCounters)
      .values({
        userId: owner.id,
        period: usagePeriod(writer.owner(owner.id), writer.now),
        scans: 1,
      })
      .onConflictDoUpdate({
        target: [usageCounters.userId, usageCounters.period],
        set: { scans: sql`${usageCounters.scans} + 1` },
      });
    return id;
  });
  return { scanId, reading };
}
