// What a paid scan includes while it is under review: a few closer photos, and pointing at any of its photos.
import { and, eq, or } from 'drizzle-orm';

import {
  MAX_CLOSER_PHOTOS,
  scanCloserPhoto,
  scanSpot,
} from '@home-equipment/data/api/scans';
import { newId } from '@home-equipment/data/ids';
import { notFound, Refusal } from '@home-equipment/data/refusal';

import type { Database } from '../../database/open';
import { limitRate } from '../../database/rate-limit';
import type { Api } from '../../http/api';
import { callerOf } from '../../http/caller';
import { getReadable, loadAccess } from '../../records/access';
import { writeForOwner } from '../../records/write';
import type { Services } from '../../services';
import { findUploaded } from '../files/upload';

import { READS } from './run-scan';
import { scans } from './tables';

const SPOTS = { what: 'spots read', most: 600, perMinutes: 60 };

interface ScanPhoto {
  scanId: string;
  propertyId: string;
  documentId: string;
  fileKey: string;
}

async function findPhoto(
  db: Database,
  userId: string,
  scanId: string,
  documentId: string,
): Promise<ScanPhoto> {
  const access = await loadAccess(db, userId);
  const uploaded = await findUploaded(db, access, documentId);
  if (!uploaded?.details.fileKey) throw notFound();
  const { propertyId } = uploaded;
  await getReadable(db, access, 'property', propertyId);
  return { scanId, propertyId, documentId, fileKey: uploaded.details.fileKey };
}

async function findScan(
  db: Database,
  { scanId, propertyId, fileKey }: ScanPhoto,
): Promise<{ ownerId: string; hasPhoto: boolean; isFull: boolean }> {
  const rows = await db
    .select()
    .from(scans)
    .where(
      and(
        or(eq(scans.id, scanId), eq(scans.partOf, scanId)),
        eq(scans.propertyId, propertyId),
        eq(scans.kind, 'nameplate'),
      ),
    );
  const scan = rows.find(row => !row.partOf);
  if (!scan) throw notFound();
  if (scan.used) {
    const message = 'This scan is saved already. Scan the plate again.';
    throw new Refusal(409, 'scan_used', message);
  }
  return {
    ownerId: scan.ownerId,
    hasPhoto: rows.some(row => row.fileKey === fileKey),
    isFull: rows.length > MAX_CLOSER_PHOTOS,
  };
}

async function findScanWithRoom(
  db: Database,
  photo: ScanPhoto,
): ReturnType<typeof findScan> {
  const scan = await findScan(db, photo);
  if (scan.hasPhoto || !scan.isFull) return scan;
  const message = `A scan takes at most ${MAX_CLOSER_PHOTOS} closer photos.`;
  throw new Refusal(409, 'too_many_photos', message);
}

export function addMending(api: Api, services: Services): void {
  const { db, files, reader } = services;

  api.route(scanCloserPhoto, async ({ userId, reply, params, body }) => {
    const photo = await findPhoto(db, userId, params.id, body.documentId);
    const { ownerId } = await findScanWithRoom(db, photo);
    await limitRate(services, READS, userId);
    const merged = await files.withPath(photo.fileKey, path =>
      reader.run(
        'scanNameplate',
        { path, strips: true, earlier: body.earlier },
        callerOf(reply),
      ),
    );
    // Counted under the owner's lock, so that parallel photos cannot pass the limit.
    await writeForOwner(services, ownerId, async ({ tx }) => {
      if ((await findScanWithRoom(tx, photo)).hasPhoto) return;
      const { scanId: partOf, ...file } = photo;
      await tx
        .insert(scans)
        .values({ ...file, id: newId(), ownerId, partOf, kind: 'nameplate' });
    });
    return merged;
  });

  api.route(scanSpot, async ({ userId, reply, params, body }) => {
    const { documentId, ...spot } = body;
    const photo = await findPhoto(db, userId, params.id, documentId);
    if (!(await findScan(db, photo)).hasPhoto) throw notFound();
    await limitRate(services, SPOTS, userId);
    return files.withPath(photo.fileKey, path =>
      reader.run('readPlateSpot', { ...spot, path }, callerOf(reply)),
    );
  });
}
