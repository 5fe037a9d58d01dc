import type {
  Account,
  Owner,
  Role,
} from '@home-equipment/data/entities/account';
import type { Property } from '@home-equipment/data/entities/property';
import type { RecordType } from '@home-equipment/data/records';
import type { Refusal } from '@home-equipment/data/refusal';
import {
  type Action,
  readOnlyRefusal,
  roleIn,
  writeRefusal,
} from '@home-equipment/data/rules/permissions';
import { type Feature, hasFeature } from '@home-equipment/data/rules/plans';

type Authored = { byUserId: string | null };

export interface Access {
  role: Role;
  /** Whose plan and quota apply. */
  owner: Owner;
  /** Why nothing can be changed here, after a downgrade. */
  readOnly: Refusal | null;
  has(feature: Feature): boolean;
  /** Give the record for an update or a delete: some roles may change only their own. */
  can(action: Action, type: RecordType, record?: Authored): boolean;
  whyNot(action: Action, type: RecordType, record?: Authored): Refusal | null;
}

/** What the user may do in a property or, without one, in the owner's account. Null where they have no role. */
export function accessTo(
  { user, owners, memberships }: Account,
  ownerId: string,
  property: Property | undefined,
  now: Date,
): Access | null {
  const role = roleIn(user.id, memberships, ownerId, property?.id ?? null);
  const owner = owners.find(one => one.id === ownerId);
  if (!role || !owner) return null;

  const actor = { userId: user.id, role } as const;
  const whyNot: Access['whyNot'] = (action, type, record) =>
    writeRefusal(
      { actor, action, type, authorId: record?.byUserId, owner, property },
      now,
    );
  return {
    role,
    owner,
    readOnly: readOnlyRefusal(role, owner, property, now),
    has: feature => hasFeature(owner, feature, now),
    can: (action, type, record) => !whyNot(action, type, record),
    whyNot,
  };
}
