import { eq, sql } from 'drizzle-orm';

import { grantPlan, health } from '@home-equipment/data/api/operator';

import { users } from '../../database/tables';
import type { Api } from '../../http/api';
import { findOrCreateUser, getUser } from '../../records/users';
import type { Services } from '../../services';

import { requireOperator } from './key';

export function addOperator(api: Api, { db, folder, now }: Services): void {
  api.route(health, async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });

  api.route(grantPlan, async ({ body: { email, plan }, request }) => {
    await requireOperator(folder.path, request);
    const isNewAccount = !(await db.$count(users, eq(users.email, email)));
    const { id } = await findOrCreateUser(db, email, 'UTC', now());
    await db.update(users).set({ grantedPlan: plan }).where(eq(users.id, id));
    return { user: await getUser(db, id, now()), isNewAccount };
  });
}
