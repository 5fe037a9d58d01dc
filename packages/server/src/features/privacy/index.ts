import {
  deleteAccount,
  EXPORT_FILE,
  exportAccount,
} from '@home-equipment/data/api/privacy';
import { Refusal } from '@home-equipment/data/refusal';

import type { Api } from '../../http/api';
import { sendDownload } from '../../http/downloads';
import { getUser } from '../../records/users';
import type { Services } from '../../services';

import { eraseAccount } from './erase';
import { zipAccount } from './export';

export function addPrivacy(api: Api, services: Services): void {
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
}
