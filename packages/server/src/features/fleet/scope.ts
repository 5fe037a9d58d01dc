import type { ReportScope } from '@home-equipment/data/api/fleet';
import type { User } from '@home-equipment/data/entities/account';
import type { Property } from '@home-equipment/data/entities/property';
import type { RecordOf, RecordType } from '@home-equipment/data/records';
import { Refusal } from '@home-equipment/data/refusal';
import { keepsLedger } from '@home-equipment/data/rules/ledger';
import { featureRefusal } from '@home-equipment/data/rules/plans';

import {
  getPropertyAccess,
  listReadable,
  loadAccess,
} from '../../records/access';
import type { Services } from '../../services';

export interface Scope {
  owner: User;
  /** By name. */
  properties: Property[];
  /** For a title or a file name. */
  name: string;
  /** May hold records of the owner's other properties. */
  list<Type extends RecordType>(type: Type): Promise<RecordOf<Type>[]>;
}

/** The properties that a file covers. A paid report needs the owner's plan or a ledger from it, and is closed to employees. */
export async function openScope(
  { db, now }: Services,
  userId: string,
  { propertyId, scope }: ReportScope,
  report?: 'taxLedger' | 'dossier',
): Promise<Scope> {
  const access = await loadAccess(db, userId);
  const { property, owner } = await getPropertyAccess(
    db,
    access,
    propertyId,
    now(),
  );
  const isOpen = ({ id }: Property): boolean =>
    !report || access.memberships.get(id)?.role !== 'employee';
  if (!isOpen(property))
    throw new Refusal(
      403,
      'role',
      'Your role here (employee) does not allow that.',
    );
  const refusal = report && featureRefusal(owner, report, now());
  const owned = { ownerId: owner.id };
  const isKept =
    refusal &&
    report === 'taxLedger' &&
    keepsLedger(
      (await listReadable(db, access, 'property', owned)).length,
      (await listReadable(db, access, 'receipt', owned)).some(
        one => one.inLedger,
      ),
    );
  if (refusal && !isKept) throw refusal;

  const isAll = scope === 'all';
  const list: Scope['list'] = type =>
    listReadable(db, access, type, isAll ? owned : { propertyId });
  const properties = (await list('property'))
    .filter(isOpen)
    .sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  return {
    owner,
    properties,
    list,
    name: isAll ? 'All properties' : property.name,
  };
}
