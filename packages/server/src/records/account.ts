import { getTableColumns, sql } from 'drizzle-orm';

import type {
  Account,
  Owner,
  User,
} from '@home-equipment/data/entities/account';
import { displayName } from '@home-equipment/data/entities/account';
import { notFound } from '@home-equipment/data/refusal';
import { scanPeriodStart } from '@home-equipment/data/rules/plans';

import { batched } from '../database/batched';
import type { Database } from '../database/open';
import { isAnyKey, prepareSelect } from '../database/prepared';
import { users } from '../database/tables';

import type { Access } from './access';
import type { History } from './eras';
import { toUser } from './users';

/** The `period` of the owner's current usage counter. */
export function usagePeriod(owner: User, now: Date): string {
  return scanPeriodStart(owner, now) ?? 'trial';
}

interface OwnerState {
  user: User;
  owner: Owner;
  history: History;
}

const findOwners = batched(
  prepareSelect(query =>
    query
      .select({
        ...getTableColumns(users),
        aiAssets:
          sql<number>`(select count(*)::int from records where owner_id = users.id and record->>'aiAsset' = 'true')`.as(
            'ai_assets',
          ),
        scans: sql<Record<
          string,
          number
        > | null>`(select jsonb_object_agg(period, scans) from usage_counters where user_id = users.id)`.as(
          'scans',
        ),
      })
      .from(users)
      .where(isAnyKey(users.id, 'uuid')),
  ),
  row => row.id,
);

async function loadOwners(
  db: Database,
  ids: string[],
  now: Date,
): Promise<OwnerState[]> {
  const found = await Promise.all(ids.map(id => findOwners(db, id)));
  return found.flat().map(row => {
    const { aiAssets, scans } = row;
    const user = toUser(row, now);
    const { id, plan, trialStartedAt } = user;
    const usage = {
      periodStart: scanPeriodStart(user, now),
      scans: scans?.[usagePeriod(user, now)] ?? 0,
      aiAssets,
    };
    return {
      user,
      owner: { id, name: displayName(user), plan, trialStartedAt, usage },
      history: row,
    };
  });
}

/** An account's plan with its usage. */
export async function loadOwner(
  db: Database,
  id: string,
  now: Date,
): Promise<Owner> {
  const [state] = await loadOwners(db, [id], now);
  if (!state) throw notFound();
  return state.owner;
}

/** The summary that a device keeps, and how far each owner's changes had come when it was read. */
export async function loadAccount(
  db: Database,
  access: Access,
  now: Date,
): Promise<{ account: Account; histories: Map<string, History> }> {
  const memberships = [...access.memberships.values()];
  const states = await loadOwners(
    db,
    [...new Set([access.userId, ...memberships.map(share => share.ownerId)])],
    now,
  );
  const user = states.find(state => state.user.id === access.userId)?.user;
  if (!user) throw notFound();
  return {
    account: {
      user,
      owners: states.map(state => state.owner),
      memberships,
      serverTime: now.toISOString(),
    },
    histories: new Map(states.map(state => [state.user.id, state.history])),
  };
}
