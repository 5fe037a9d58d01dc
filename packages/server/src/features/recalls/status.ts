import type { Database } from '../../database/open';

import { recallFeed } from './tables';

/** When every asset was last compared with a complete copy of the feed. Null if that never happened. */
export async function lastRecallCheck(db: Database): Promise<Date | null> {
  const [feed] = await db.select().from(recallFeed);
  return feed?.succeededAt ?? null;
}
