import { lt } from 'drizzle-orm';

import { PROTOCOL, sync } from '@home-equipment/data/api/sync';
import { Refusal } from '@home-equipment/data/refusal';

import { appliedEdits } from '../../database/tables';
import type { Api } from '../../http/api';
import { log } from '../../log';
import { loadAccess } from '../../records/access';
import { loadAccount } from '../../records/account';
import type { Services } from '../../services';

import { isCursorAhead, pullChanges, startOver } from './pull';
import { pushEdits } from './push';

// Holds a full batch of edits that each carry the longest notes.
const BODY_LIMIT = 40 * 1024 * 1024;
// Records repeat their field names, so the quickest level already does most of the shrinking.
const COMPRESSION = { threshold: 16 * 1024, zlibOptions: { level: 1 } };
const REMEMBER_EDITS_MS = 365 * 24 * 60 * 60 * 1000;

export async function addSync(api: Api, services: Services): Promise<void> {
  const { db, now, installation } = services;

  async function lookAt(userId: string) {
    const access = await loadAccess(db, userId);
    return { access, ...(await loadAccount(db, access, now())) };
  }

  api.route(
    sync,
    async ({ userId, body: { protocol, cursor, edits } }) => {
      if (protocol < PROTOCOL.oldestApp) {
        throw new Refusal(
          426,
          'update_app',
          'This app is too old for its server. Update the app. Your changes stay on this device until then.',
        );
      }
      const { epoch } = installation;
      const before = await lookAt(userId);
      const restarted =
        cursor !== null &&
        (cursor.epoch !== epoch ||
          isCursorAhead(cursor, before.access, before.histories));
      if (restarted && cursor.epoch === epoch)
        log.warn(
          { account: userId },
          'A device is ahead of the database, and will send what it lacks',
        );
      const isPushing = edits.length > 0 && !restarted;
      const refused = isPushing ? await pushEdits(services, userId, edits) : [];
      const { access, account, histories } = isPushing
        ? await lookAt(userId)
        : before;
      const { changes, position, hasMore } = await pullChanges(
        db,
        access,
        restarted ? startOver(access) : (cursor ?? { feeds: {} }),
        histories,
      );
      return {
        protocol: PROTOCOL.current,
        restarted,
        refused,
        changes,
        cursor: { epoch, ...position },
        hasMore,
        account,
      };
    },
    { bodyLimit: BODY_LIMIT, compress: COMPRESSION },
  );

  await services.jobs.define(
    'forget-old-edits',
    { schedule: '17 3 * * *' },
    async () => {
      await db
        .delete(appliedEdits)
        .where(
          lt(
            appliedEdits.appliedAt,
            new Date(now().getTime() - REMEMBER_EDITS_MS),
          ),
        );
    },
  );
}
