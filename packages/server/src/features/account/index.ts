import { eq } from 'drizzle-orm';

import { getAccount, updateAccount } from '@home-equipment/data/api/auth';
import type { Account } from '@home-equipment/data/entities/account';

import { users } from '../../database/tables';
import type { Api } from '../../http/api';
import { loadAccess } from '../../records/access';
import { loadAccount } from '../../records/account';
import type { Services } from '../../services';

export function addAccount(api: Api, { db, now }: Services): void {
  const accountOf = async (userId: string): Promise<Account> =>
    (await loadAccount(db, await loadAccess(db, userId), now())).account;

  api.route(getAccount, ({ userId }) => accountOf(userId));

  api.route(updateAccount, async ({ userId, body }) => {
    if (Object.keys(body).length)
      await db.update(users).set(body).where(eq(users.id, userId));
    return accountOf(userId);
  });
}
