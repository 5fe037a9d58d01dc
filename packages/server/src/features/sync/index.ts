import { lt } from 'drizzle-orm';

import { PROTOCOL, sync } from '@home-equipment/data/api/sync';
import { Refusal } from '@home-equipment/data/refusal';

import { appliedEdits } from '../../database/tables';
import type { Api } from '../../http/api';
import { loadAccess } from '../../records/access';
import { loadAccount } from '../../records/account';
import type { Services } from '../../services';

import { pullChanges } from './pull';
import { pushEdits } from './push';

// Holds a full batch of edits that each carry the longest notes.
const BODY_LIMIT = 40 * 1024 * 1024;
// Records repeat their field names, so the quickest level already does most of the shrinking.
const COMPRESSION = { threshold: 16 * 1024, zlibOptions: { level: 1 } };
const REMEMBER_EDITS_MS = 365 * 24 * 60 * 60 * 1000;

export async function addSync(api: Api, services: Services): Promise<void> {
  const { db, now, installation } = services;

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
      const restarted = cursor !== null && cursor.epoch !== epoch;
      const refused =
        edits.length && !restarted
          ? await pushEdits(services, userId, edits)
          : [];
      const access = await loadAccess(db, userId);
      const { account, lastChanges } = await loadAccount(db, access, now());
      const positions = cursor && !restarted ? cursor.feeds : {};
      const { changes, feeds, hasMore } = await pullChanges(
        db,
        access,
        positions,
        lastChanges,
      );
      return {
        protocol: PROTOCOL.current,
        restarted,
        refused,
        changes,
        cursor: { epoch, feeds },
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
