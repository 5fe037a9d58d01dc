import { z } from 'zod';

import { checkRecalls } from '@home-equipment/data/api/recalls';
import { todayIn } from '@home-equipment/data/dates';
import { featureRefusal } from '@home-equipment/data/rules/plans';
import { CPSC_FEED_URL } from '@home-equipment/integration-cpsc';

import type { Api } from '../../http/api';
import { getPropertyAccess, loadAccess } from '../../records/access';
import { listRecords } from '../../records/queries';
import type { Services } from '../../services';
import { readSettings, webAddress } from '../../settings';

import { runRecallCheck } from './daily-check';
import { beginCopy, cacheMatcher } from './feed-copy';
import { lastRecallCheck } from './status';
import { recallFeed } from './tables';
import { warnAll, warnOnWrite } from './warnings';

const recallSettings = z.object({
  RECALL_FEED_URL: z
    .union(
      [z.literal('off'), webAddress],
      'Give an http or https address, or "off"',
    )
    .default(CPSC_FEED_URL),
});

export async function addRecalls(api: Api, services: Services): Promise<void> {
  const { db, now } = services;
  const feedUrl = readSettings(recallSettings, services.env).RECALL_FEED_URL;
  const isFetching = feedUrl !== 'off';
  const matcherOf = cacheMatcher();
  services.writeHooks.push(warnOnWrite(matcherOf));

  // It looks every hour and fetches once a day, which makes up for an outage or a server that was off.
  const daily = await services.jobs.define(
    'check-recalls',
    { schedule: '43 * * * *', timeoutSeconds: 3500 },
    async (_input, signal) => {
      const last = await lastRecallCheck(db);
      if (isFetching && (!last || todayIn('UTC', last) < todayIn('UTC', now())))
        await runRecallCheck(services, { feedUrl, signal }, matcherOf);
    },
  );

  // Covers the assets that a property had before its plan included recalls.
  api.route(checkRecalls, async ({ userId, body: { propertyId } }) => {
    const { owner } = await getPropertyAccess(
      db,
      await loadAccess(db, userId),
      propertyId,
      now(),
    );
    const refusal = featureRefusal(owner, 'recalls', now());
    if (refusal) throw refusal;
    const [feed] = await db.select().from(recallFeed);
    if (isFetching && !feed && (await beginCopy(db, todayIn('UTC', now()))))
      await daily.enqueue({});
    await warnAll(services, await matcherOf(db), { propertyId });
    const found = await listRecords(db, 'recall', { propertyId });
    return {
      isFetching,
      succeededAt: feed?.succeededAt?.toISOString() ?? null,
      failure: feed?.failure ?? null,
      warnings: found.filter(one => !one.dismissed).length,
    };
  });
}
