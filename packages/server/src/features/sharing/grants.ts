import { and, eq, type SQL } from 'drizzle-orm';

import type { Grant } from '@home-equipment/data/api/sharing';
import type { User } from '@home-equipment/data/entities/account';
import type { Property } from '@home-equipment/data/entities/property';
import { notFound, Refusal } from '@home-equipment/data/refusal';
import { featureRefusal } from '@home-equipment/data/rules/plans';

import type { Database } from '../../database/open';
import { isAnyId } from '../../database/sql';
import { memberships, records } from '../../database/tables';
import { listRecords } from '../../records/queries';
import type { RecordWriter } from '../../records/writer';

export function sharesOf(ownerId: string, userId: string): SQL | undefined {
  return and(eq(memberships.ownerId, ownerId), eq(memberships.userId, userId));
}

/** Those of the ids that are the owner's and still exist. */
export function ownedProperties(
  db: Database,
  ownerId: string,
  ids: string[],
): Promise<Property[]> {
  return listRecords(db, 'property', {
    ownerId,
    where: isAnyId(records.id, ids),
  });
}

/** Refuses what the owner cannot give. */
export async function checkGrant(
  db: Database,
  owner: User,
  { role, propertyIds }: Grant,
  now: Date,
): Promise<Property[]> {
  const properties = await ownedProperties(db, owner.id, propertyIds);
  if (properties.length < new Set(propertyIds).size) throw notFound();
  const refusal = featureRefusal(
    owner,
    role === 'employee' ? 'team' : 'household',
    now,
  );
  if (refusal) throw refusal;
  if (role === 'employee' && !owner.companyId)
    throw new Refusal(
      409,
      'no_company',
      'Name your company before you add employees.',
    );
  return properties;
}

/** Replaces all that the user had in this account. The owner's lock keeps it apart from their edits. */
export async function giveGrant(
  { tx }: RecordWriter,
  owner: User,
  userId: string,
  { role, propertyIds }: Grant,
): Promise<void> {
  const companyId = role === 'employee' ? owner.companyId : null;
  await tx.delete(memberships).where(sharesOf(owner.id, userId));
  await tx.insert(memberships).values(
    [...new Set(propertyIds)].map(propertyId => ({
      userId,
      propertyId,
      ownerId: owner.id,
      companyId,
      role,
    })),
  );
}
