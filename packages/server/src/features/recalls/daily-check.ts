import { todayIn } from '@home-equipment/data/dates';
import { RecallFeedError } from '@home-equipment/integration-cpsc';

import type { Services } from '../../services';

import { cacheMatcher, type FeedSource, updateCopy } from './feed-copy';
import { recallFeed } from './tables';
import { warnAll } from './warnings';

/** Updates the copy and matches every asset. What arrived before a failure is matched too. */
export async function runRecallCheck(
  services: Services,
  source: FeedSource,
  matcherOf = cacheMatcher(),
): Promise<void> {
  const { db, now } = services;
  try {
    await updateCopy(db, source, todayIn('UTC', now()));
  } catch (error) {
    const failure =
      error instanceof RecallFeedError
        ? error.message
        : 'The recalls could not be stored.';
    await db.update(recallFeed).set({ failure });
    throw error;
  } finally {
    await warnAll(services, await matcherOf(db));
  }
  await db.update(recallFeed).set({ succeededAt: now(), failure: null });
}
