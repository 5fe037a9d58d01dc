import {
  deleteAccount,
  EXPORT_FILE,
  exportAccount,
  findErasedAccounts,
} from '@home-equipment/data/api/privacy';
import { Refusal } from '@home-equipment/data/refusal';

import { isAnyId } from '../../database/sql';
import type { Api } from '../../http/api';
import { sendDownload } from '../../http/downloads';
import { getUser } from '../../records/users';
import type { Services } from '../../services';

import { eraseAccount, purgeErasedAccounts } from './erase';
import { zipAccount } from './export';
import { erasedAccounts } from './tables';

export async function addPrivacy(api: Api, services: Services): Promise<void> {
  api.route(exportAccount, async ({ userId, reply }) =>
    sendDownload(reply, {
      ...EXPORT_FILE,
      body: await zipAccount(services, userId),
    }),
  );

  api.route(deleteAccount, async ({ userId, body }) => {
    const user = await getUser(services.db, userId, services.now());
    if (body.email !== user.email)
      throw new Refusal(
        400,
        'invalid',
        "That is not this account's e-mail address.",
      );
    await eraseAccount(services, user);
    return {};
  });

  api.route(findErasedAccounts, async ({ body }) => {
    const erased = await services.db
      .select()
      .from(erasedAccounts)
      .where(isAnyId(erasedAccounts.id, body.ids));
    return { ids: erased.map(account => account.id) };
  });

  await services.jobs.define(
    'purge-erased-accounts',
    { schedule: '37 * * * *' },
    () => purgeErasedAccounts(services),
  );
}
