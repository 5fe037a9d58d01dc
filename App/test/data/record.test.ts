// Keeps what this build stores, as a new folder beside this file. It carries on from an earlier release's folder:
// `FROM=0.2.0 RECORD=0.3.0 npm run test:app -- data/record`.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { act } from '@testing-library/react-native';

import { RECORD_TYPES } from '@home-equipment/data/records';

import { listDueTasks } from '@app/features/lifecycle/dueLists';
import { logDone } from '@app/features/lifecycle/writes';
import { fileStore } from '@app/modules/fileStore';

import { phone } from '../phone';

import { goOnline, startOnSavedPhone } from './savedDevice';
import { bytesOf } from './sqlite';

const { FROM, RECORD } = process.env;

(RECORD ? test : test.skip)('records this release', async () => {
  const { saved, server, device, storage } = await startOnSavedPhone(FROM);
  await goOnline(device);
  await act(async () => {
    phone.setOnline(false);
    const assetId = await device.create('asset', {
      propertyId: saved.shown.property[0].id,
      module: 'hvac',
      brand: 'Acme',
      model: `R-${RECORD}`,
      systemType: 'Furnace',
      installDate: '2018',
      priceCents: 420_000,
    });
    const due = await listDueTasks(device, { states: ['noRecord'] });
    await logDone(
      device,
      due.filter(one => one.asset.id === assetId),
      '2027-01-05',
    );
  });
  expect(device.backlog.get().pending).toBeGreaterThan(1);

  const files = {};
  for (const key of phone.files())
    files[key] = Buffer.from(await fileStore.read(key)).toString();
  const shown = {};
  for (const type of RECORD_TYPES) shown[type] = await device.list(type);
  for (const key of Object.keys(saved.storage))
    saved.storage[key] = await storage.getItem(key);
  const { account, epoch } = server;
  const folder = path.join(__dirname, `release-${RECORD}`);
  mkdirSync(folder);
  writeFileSync(
    path.join(folder, 'records.sqlite'),
    await bytesOf(saved.databaseName),
  );
  writeFileSync(
    path.join(folder, 'device.json'),
    JSON.stringify(
      {
        ...saved,
        files,
        shown,
        server: { account, epoch, log: server.backUp() },
      },
      null,
      2,
    ),
  );
});
