import { backUp } from '@home-equipment/data/api/operator';

import type { Api } from '../../http/api';
import { sendDownload } from '../../http/downloads';
import { logFault } from '../../log';
import type { Services } from '../../services';
import { requireOperator } from '../operator/key';

import { ArchiveWriter } from './archive';
import { packBackup } from './pack';

export function addBackup(api: Api, services: Services): void {
  api.route(backUp, async ({ request, reply }) => {
    await requireOperator(services.folder.path, request);
    const archive = new ArchiveWriter();
    packBackup(services, archive).catch((error: Error) => {
      // The answer has begun, so all that the caller can be told is that it broke off.
      if (!reply.raw.destroyed) logFault('The backup failed', error);
      archive.output.destroy(error);
    });
    return sendDownload(reply, {
      name: 'backup.tar',
      mime: 'application/x-tar',
      body: archive.output,
    });
  });
}
