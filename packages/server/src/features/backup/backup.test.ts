import { execFile } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { linkFiles } from '@home-equipment/data/api/files';
import { sync } from '@home-equipment/data/api/sync';

import { drawPlate } from '../../../../label-reader/test/draw-plate';
import { request, startTestServer } from '../../../test/harness';

import { restoreBackup } from './restore';

const command = (...args) =>
  promisify(execFile)(process.execPath, ['bin/home-equipment.js', ...args]);

test('a backup of a running server restores whole, and only into an empty one', async () => {
  const [source, target] = [await startTestServer(), await startTestServer()];
  try {
    const user = await source.newUser();
    const property = await user.newProperty();
    await user.newAsset(property, { notes: 'Łódź "quoted"\nsecond line' });
    const photo = await user.newDocument(
      property,
      await drawPlate({ brand: 'Rheem', model: 'AB100', serial: '1234567' }),
    );
    expect(
      (await command('plan', user.email, 'pro', '--data', source.dataFolder))
        .stdout,
    ).toMatch('on the pro plan');
    const before = await user.call(sync, { body: {} });
    const file = path.join(source.dataFolder, 'backup.tar');
    await command('backup', file, '--data', source.dataFolder);

    await expect(restoreBackup(source.services, file)).rejects.toThrow(
      'has accounts',
    );
    writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, -1536));
    await expect(restoreBackup(target.services, `${file}.cut`)).rejects.toThrow(
      'cut short',
    );
    await restoreBackup(target.services, file);
    await target.restart();

    const ask = async (server, endpoint, body) =>
      (await request(server.url, endpoint, { body, token: user.token })).body;
    const after = await ask(target, sync, { cursor: before.cursor });
    expect(after).toMatchObject({
      restarted: true,
      changes: before.changes,
      account: { user: { plan: 'pro' } },
    });
    const download = async server => {
      const { links } = await ask(server, linkFiles, {
        documentIds: [photo.id],
      });
      return Buffer.from(
        await (await fetch(server.url + links[photo.id])).arrayBuffer(),
      ).toString('base64');
    };
    expect(await download(target)).toBe(await download(source));
  } finally {
    await source.stop();
    await target.stop();
  }
});
