import { eq, type SQL, sql } from 'drizzle-orm';

import { type Prepared, prepareSelect } from '../database/prepared';
import { memberships, users } from '../database/tables';
import { logFault } from '../log';
import type { Services } from '../services';

import { type Access, accessWith, loadAccess } from './access';
import type { UserRow } from './users';
import { RecordWriter } from './writer';

const USER_ID = sql.placeholder('userId');

function locking(owners: SQL): Prepared<UserRow[]> {
  return prepareSelect(query =>
    query
      .select()
      .from(users)
      .where(owners)
      .orderBy(users.id)
      .for('no key update'),
  );
}

const lockUser = locking(eq(users.id, USER_ID));
const lockUserAndOwners = locking(
  sql`${users.id} = any(array(select ${USER_ID}::uuid union all select ${memberships.ownerId} from ${memberships} where ${memberships.userId} = ${USER_ID}))`,
);

/** One owner's writes run one at a time. That keeps quotas true, and changes in the order that devices pull them. */
async function writeLocking<Result>(
  services: Services,
  lock: Prepared<UserRow[]>,
  userId: string,
  work: (writer: RecordWriter, locked: UserRow[]) => Promise<Result>,
): Promise<Result> {
  const [result, afterCommit] = await services.db.transaction(async tx => {
    const locked = await lock(tx, { userId });
    const writer = new RecordWriter(
      tx,
      locked,
      services.now(),
      services.startedAt,
    );
    const value = await work(writer, locked);
    await writer.finish(services.writeHooks);
    return [value, writer.afterCommit] as const;
  });
  for (const task of afterCommit) {
    // The write stands whatever happens here, so it must not be reported as failed.
    await Promise.resolve()
      .then(task)
      .catch(error =>
        logFault('Work after a write failed', error, { account: userId }),
      );
  }
  return result;
}

/** A write on the server's own authority, to one owner's records. */
export function writeForOwner<Result>(
  services: Services,
  ownerId: string,
  work: (writer: RecordWriter) => Promise<Result>,
): Promise<Result> {
  return writeLocking(services, lockUser, ownerId, work);
}

/** A write on behalf of a user, to any account that they have a role in. */
export function writeAsUser<Result>(
  services: Services,
  userId: string,
  work: (writer: RecordWriter, access: Access) => Promise<Result>,
): Promise<Result> {
  return writeLocking(
    services,
    lockUserAndOwners,
    userId,
    async (writer, locked) => {
      const hasShares = locked.some(owner => owner.id !== userId);
      return work(
        writer,
        hasShares
          ? await loadAccess(writer.tx, userId)
          : accessWith(userId, []),
      );
    },
  );
}
