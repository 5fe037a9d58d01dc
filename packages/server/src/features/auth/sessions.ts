import { eq } from 'drizzle-orm';

import type { Session } from '@home-equipment/data/api/auth';

import { batched } from '../../database/batched';
import { isAnyKey, prepareSelect } from '../../database/prepared';
import { loadAccess } from '../../records/access';
import { loadAccount } from '../../records/account';
import { hashOf, newSecret } from '../../secrets';
import type { Services } from '../../services';

import { sessions } from './tables';

const DAY_MS = 24 * 60 * 60 * 1000;
/** A session ends this long after its last use. */
const IDLE_LIFE_MS = 90 * DAY_MS;

const MOST_GATHERING_TURNS = 200;
let lookups = 0;

/**
 * Waits for a turn of the event loop that brings no further request, so that all that have arrived are read together.
 * One turn would not do: Node accepts a single new connection in each.
 */
function afterArrivals(run: () => void): void {
  let seen = 0;
  let turns = 0;
  setImmediate(function check() {
    if (lookups === seen || ++turns > MOST_GATHERING_TURNS) return run();
    seen = lookups;
    setImmediate(check);
  });
}

const findSessions = batched(
  prepareSelect(query =>
    query.select().from(sessions).where(isAnyKey(sessions.tokenHash, 'text')),
  ),
  session => session.tokenHash,
  afterArrivals,
);

export async function openSession(
  { db, now, installation }: Services,
  userId: string,
): Promise<Session> {
  const token = newSecret();
  const expiresAt = new Date(now().getTime() + IDLE_LIFE_MS);
  await db
    .insert(sessions)
    .values({ tokenHash: hashOf(token), userId, expiresAt });
  const { account } = await loadAccount(
    db,
    await loadAccess(db, userId),
    now(),
  );
  return {
    token,
    expiresAt: expiresAt.toISOString(),
    installationId: installation.id,
    account,
  };
}

export async function userOfSession(
  { db, now }: Services,
  token: string,
): Promise<string | undefined> {
  const tokenHash = hashOf(token);
  lookups += 1;
  const [session] = await findSessions(db, tokenHash);
  if (!session || session.expiresAt <= now()) return undefined;
  const renewed = now().getTime() + IDLE_LIFE_MS;
  if (renewed - session.expiresAt.getTime() > DAY_MS) {
    await db
      .update(sessions)
      .set({ expiresAt: new Date(renewed) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session.userId;
}
