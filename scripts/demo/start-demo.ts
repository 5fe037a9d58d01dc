import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { eq } from 'drizzle-orm';

import { requestSignIn } from '@home-equipment/data/api/auth';
import { switchDemoPlan } from '@home-equipment/data/api/billing';
import { startServer } from '@home-equipment/server';
import { users } from '@home-equipment/server/database/tables';
import { openSession } from '@home-equipment/server/features/auth/sessions';
import type { Api } from '@home-equipment/server/http/api';
import { findOrCreateUser } from '@home-equipment/server/records/users';
import type { Services } from '@home-equipment/server/services';

import { caller } from '../../bench/shared/client';
import { drawPlate } from '../../packages/label-reader/test/draw-plate';

import { PLATE_TO_SCAN } from './equipment';
import { furnish } from './furnish';

export interface Demo {
  signInLink: string;
  photoToScan: string;
  /** Also deletes all that it stored. */
  stop(): Promise<void>;
}

export const DEMO_EMAIL = 'owner@example.com';

function addPlanSwitch(api: Api, { db }: Services): void {
  api.route(switchDemoPlan, async ({ userId, body: { plan } }) => {
    await db
      .update(users)
      .set({ grantedPlan: plan })
      .where(eq(users.id, userId));
    return { plan };
  });
}

/** It takes no setting from the environment, so it can reach no real database, mail server or network. */
export async function startDemo(
  printMail: (text: string) => void,
): Promise<Demo> {
  const folder = await mkdtemp(path.join(tmpdir(), 'home-equipment-demo-'));
  const removeFolder = (): Promise<void> => rm(folder, { recursive: true });
  let signInLink = '';
  const server = await startServer({
    env: { PORT: '0', DATA_DIR: folder, RECALL_FEED_URL: 'off' },
    webFolder: path.resolve('dist/web'),
    extraFeatures: [addPlanSwitch],
    print(mail) {
      if (signInLink) printMail(mail);
      else signInLink = /http\S+/.exec(mail)?.[0] ?? '';
    },
  }).catch(async (error: unknown) => {
    await removeFolder();
    throw error;
  });
  const stop = (): Promise<void> => server.stop().finally(removeFolder);

  try {
    const { db, now } = server.services;
    const user = await findOrCreateUser(db, DEMO_EMAIL, 'UTC', now());
    const { token } = await openSession(server.services, user.id);
    const call = caller(server.url, { authorization: `Bearer ${token}` });
    await call(switchDemoPlan, { body: { plan: 'fleet' } });
    await furnish(call);
    await call(requestSignIn, { body: { email: DEMO_EMAIL } });
    const photoToScan = path.join(folder, 'nameplate.jpg');
    await writeFile(photoToScan, await drawPlate(PLATE_TO_SCAN));
    return { signInLink, photoToScan, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
