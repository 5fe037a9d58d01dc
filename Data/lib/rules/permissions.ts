// Who may do what. Anything that is not granted here is refused.
import type { Edit } from '../edits';
import type { Membership, Role } from '../entities/account';
import type { Property } from '../entities/property';
import type { RecordType, TypedRecord } from '../records';
import { Refusal } from '../refusal';

import { hasFeature, type PlanHolder } from './plans';

export type Action = Edit['action'];

/** A user, as one property or account knows them. */
export interface Actor {
  userId: string;
  role: Role;
}

/** The role that a user's shares give in a property or, without one, the better of those in the owner's account. */
export function roleIn(
  userId: string,
  shares: Iterable<Membership>,
  ownerId: string,
  propertyId: string | null,
): Role | null {
  if (ownerId === userId) return 'owner';
  const roles = [...shares]
    .filter(share =>
      propertyId ? share.propertyId === propertyId : share.ownerId === ownerId,
    )
    .map(share => share.role);
  return roles.includes('member') ? 'member' : (roles[0] ?? null);
}

/** `own` grants an action on records that the user made. */
type Grants = Partial<Record<Action, 'any' | 'own'>>;

const ALL: Grants = { create: 'any', update: 'any', delete: 'any' };
const OWN: Grants = { create: 'any', update: 'own', delete: 'own' };
const UPKEEP: Grants = { ...OWN, update: 'any' };

const GRANTS: Record<RecordType, Partial<Record<Role, Grants>>> = {
  property: { owner: ALL, member: { update: 'any' } },
  partner: { owner: ALL, member: OWN },
  asset: {
    owner: ALL,
    member: ALL,
    employee: { create: 'any', update: 'any' },
  },
  part: { owner: ALL, member: ALL, employee: UPKEEP },
  lifecycleTask: { owner: ALL, member: ALL, employee: UPKEEP },
  serviceEntry: { owner: ALL, member: ALL, employee: OWN },
  document: { owner: ALL, member: ALL, employee: OWN },
  receipt: { owner: ALL, member: ALL, employee: OWN },
  serviceRequest: { owner: ALL, member: ALL, employee: OWN },
  recall: { owner: { update: 'any' }, member: { update: 'any' } },
  chatMessage: { owner: OWN, member: OWN, employee: OWN },
};

/** The one read check, for someone who has a role in the record's property. */
export function canRead(actor: Actor, { type, record }: TypedRecord): boolean {
  const isReceipt =
    type === 'receipt' || (type === 'document' && record.kind === 'receipt');
  const isPrivate =
    type === 'chatMessage' || (isReceipt && actor.role === 'employee');
  return !isPrivate || record.byUserId === actor.userId;
}

/** Whether an edit can take a record of this type out of a reader's sight, as filing a document as a receipt does. */
export function canTurnPrivate(type: RecordType): boolean {
  return type === 'document';
}

/** `authorId` is the `byUserId` of the record to update or delete. */
export function roleAllows(
  actor: Actor,
  action: Action,
  type: RecordType,
  authorId?: string | null,
): boolean {
  const grant = GRANTS[type][actor.role]?.[action];
  return grant === 'any' || (grant === 'own' && authorId === actor.userId);
}

/** Why a downgrade has left this property read-only for this role. */
export function readOnlyRefusal(
  role: Role,
  owner: PlanHolder,
  property: Pick<Property, 'isPrimary'> | undefined,
  now: Date,
): Refusal | null {
  const sharing = role === 'employee' ? 'team' : 'household';
  if (role !== 'owner' && !hasFeature(owner, sharing, now)) {
    return new Refusal(
      403,
      'sharing_ended',
      "This property is read-only: its owner's plan no longer includes sharing.",
    );
  }
  if (
    property &&
    !property.isPrimary &&
    !hasFeature(owner, 'manyProperties', now)
  ) {
    return new Refusal(
      403,
      'read_only',
      'This property is read-only: without the Fleet plan, only the primary property can be changed.',
    );
  }
  return null;
}

export interface WriteAttempt {
  actor: Actor;
  action: Action;
  type: RecordType;
  authorId?: string | null;
  owner: PlanHolder;
  /** Absent for a partner, and for a property that is being made. */
  property?: Pick<Property, 'isPrimary'>;
}

export function writeRefusal(attempt: WriteAttempt, now: Date): Refusal | null {
  const { actor, action, type, authorId, owner, property } = attempt;
  if (!roleAllows(actor, action, type, authorId)) {
    return new Refusal(
      403,
      'role',
      `Your role here (${actor.role}) does not allow that.`,
    );
  }
  // On any plan, owners can delete what they stored, and anyone their own chat.
  if (action === 'delete' && (actor.role === 'owner' || type === 'chatMessage'))
    return null;
  return readOnlyRefusal(actor.role, owner, property, now);
}
