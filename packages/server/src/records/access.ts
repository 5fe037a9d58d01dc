// The one access check. What a user has no role in does not exist, as far as they can tell.
import { and, eq, or, type SQL, sql } from 'drizzle-orm';

import type { Membership, User } from '@home-equipment/data/entities/account';
import type { Property } from '@home-equipment/data/entities/property';
import type { RecordOf, RecordType } from '@home-equipment/data/records';
import { notFound } from '@home-equipment/data/refusal';
import {
  type Actor,
  canRead,
  roleIn,
} from '@home-equipment/data/rules/permissions';

import { batched } from '../database/batched';
import type { Database } from '../database/open';
import { isAnyKey, prepareSelect } from '../database/prepared';
import { isAnyId } from '../database/sql';
import { memberships, records } from '../database/tables';

import {
  field,
  findRow,
  type LiveRow,
  pagesOfRows,
  type RecordFilter,
  type RecordRow,
} from './queries';
import { getUser } from './users';

export interface Access {
  userId: string;
  /** By property. */
  memberships: Map<string, Membership>;
  /** The owner of each of other people's partners that the user sees: those in a shared property, and those that they added. */
  sharedPartners: Map<string, string>;
}

export type Place = Pick<RecordRow, 'id' | 'ownerId' | 'propertyId'>;

const findShares = batched(
  prepareSelect(query =>
    query
      .select()
      .from(memberships)
      .where(isAnyKey(memberships.userId, 'uuid')),
  ),
  share => share.userId,
);

/** Takes the owners as `keys`. It looks up each partner, as they are far fewer than the records that name them. */
const selectSharedPartners = prepareSelect(query =>
  query
    .select({ id: records.id, ownerId: records.ownerId })
    .from(records)
    .where(
      and(
        isAnyKey(records.ownerId, 'uuid'),
        sql`${records.type} = 'partner'`,
        or(
          eq(field('byUserId'), sql.placeholder('userId')),
          // The order keeps the search on the index of these two columns.
          sql`(select true from records as naming
            where naming.partner_id = records.id and naming.property_id = any(${sql.placeholder('propertyIds')}::uuid[])
            order by naming.property_id, naming.partner_id limit 1)`,
        ),
      ),
    ),
);

export function accessWith(userId: string, shares: Membership[]): Access {
  return {
    userId,
    memberships: new Map(shares.map(share => [share.propertyId, share])),
    sharedPartners: new Map(),
  };
}

export async function loadAccess(
  db: Database,
  userId: string,
): Promise<Access> {
  const shares = await findShares(db, userId);
  const access = accessWith(userId, shares);
  if (!shares.length) return access;

  const partners = await selectSharedPartners(db, {
    userId,
    keys: [...new Set(shares.map(share => share.ownerId))],
    propertyIds: [...access.memberships.keys()],
  });
  for (const { id, ownerId } of partners)
    access.sharedPartners.set(id, ownerId);
  return access;
}

function actorIn(
  { userId, memberships: shares }: Access,
  ownerId: string,
  propertyId: string | null,
): Actor | null {
  const role = roleIn(userId, shares.values(), ownerId, propertyId);
  return role && { userId, role };
}

/** The user's role in an account as a whole. */
export function actorInAccount(access: Access, ownerId: string): Actor | null {
  return actorIn(access, ownerId, null);
}

export function actorFor(
  access: Access,
  { id, ownerId, propertyId }: Place,
): Actor | null {
  const isInSight =
    propertyId || ownerId === access.userId || access.sharedPartners.has(id);
  return isInSight ? actorIn(access, ownerId, propertyId) : null;
}

export function isReadable(
  access: Access,
  row: Place & Pick<RecordRow, 'type' | 'record'>,
): boolean {
  const { type, record } = row;
  const actor = actorFor(access, row);
  return Boolean(actor && record && canRead(actor, { type, record }));
}

/** Narrows a query on `records` to where the user has a role. Its rows must still pass `isReadable`. */
export function withinReach({
  userId,
  memberships: shares,
  sharedPartners,
}: Access): SQL | undefined {
  const own = eq(records.ownerId, userId);
  if (!shares.size) return own;
  return or(
    own,
    isAnyId(records.propertyId, shares.keys()),
    isAnyId(records.id, sharedPartners.keys()),
  );
}

export async function getReadable<Type extends RecordType>(
  db: Database,
  access: Access,
  type: Type,
  id: string,
): Promise<LiveRow<Type>> {
  const [row] = await findRow(db, id);
  if (row?.type !== type || !isReadable(access, row)) throw notFound();
  return row as LiveRow<Type>;
}

export async function* readablePages<Type extends RecordType>(
  db: Database,
  access: Access,
  type: Type,
  filter: Omit<RecordFilter, 'limit'>,
): AsyncGenerator<RecordOf<Type>[]> {
  const where = and(withinReach(access), filter.where);
  for await (const rows of pagesOfRows(db, type, { ...filter, where }))
    yield rows.filter(row => isReadable(access, row)).map(row => row.record);
}

export async function listReadable<Type extends RecordType>(
  db: Database,
  access: Access,
  type: Type,
  filter: Omit<RecordFilter, 'limit'>,
): Promise<RecordOf<Type>[]> {
  const all: RecordOf<Type>[] = [];
  for await (const page of readablePages(db, access, type, filter))
    all.push(...page);
  return all;
}

export interface PropertyAccess {
  property: Property;
  actor: Actor;
  /** Whose plan the property runs on. */
  owner: User;
}

export async function getPropertyAccess(
  db: Database,
  access: Access,
  propertyId: string,
  now: Date,
): Promise<PropertyAccess> {
  const row = await getReadable(db, access, 'property', propertyId);
  return {
    property: row.record,
    actor: actorFor(access, row) as Actor,
    owner: await getUser(db, row.ownerId, now),
  };
}
