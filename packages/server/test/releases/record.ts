// Keeps what this build stores, as a new folder beside this file: `npx tsx packages/server/test/releases/record.ts NAME`.
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import {
  recallRecord,
  startFakeFeed,
} from '../../../integration-cpsc/test/fake-feed';
import { callerOf, fileHashes } from '../caller';
import { startFakeStores } from '../fake-stores';
import { runCommand, startServerProcess } from '../server-process';
import { until } from '../until';

import { furnish } from './furnish';
import { compress, entriesOf, packFolder } from './packed-folder';

const [, , release] = process.argv;
if (!release) throw new Error('Name the release.');
const output = new URL(`${release}/`, import.meta.url);
fs.mkdirSync(output);
const work = fs.mkdtempSync(path.join(tmpdir(), 'release-'));

const apple = await generateKeyPair('RS256');
const keys = [await exportJWK(apple.publicKey)];
const keyServer = createServer((_, response) =>
  response.end(JSON.stringify({ keys })),
);
await once(keyServer.listen(0, '127.0.0.1'), 'listening');
const feed = await startFakeFeed([recallRecord()]);
const stores = await startFakeStores();
const options = {
  dataFolder: path.join(work, 'data'),
  env: {
    ...stores.env,
    RECALL_FEED_URL: feed.url,
    APPLE_SIGN_IN_AUDIENCE: 'com.example.equipment',
    APPLE_SIGN_IN_KEYS_URL: `http://127.0.0.1:${keyServer.address().port}`,
  },
};
const server = await startServerProcess(options);
const anyone = callerOf(server.url);

const sessions = {
  owner: await server.signIn('owner@example.com'),
  employee: await server.signIn('employee@example.com'),
  member: await anyone('POST', '/api/auth/apple', {
    nonce: 'once',
    name: 'Member',
    identityToken: await new SignJWT({
      iss: 'https://appleid.apple.com',
      aud: options.env.APPLE_SIGN_IN_AUDIENCE,
      sub: 'member',
      nonce: createHash('sha256').update('once').digest('hex'),
      email: 'member@example.com',
      email_verified: true,
    })
      .setIssuedAt()
      .setExpirationTime('10m')
      .setProtectedHeader({ alg: 'RS256' })
      .sign(apple.privateKey),
  }),
};
const people = Object.fromEntries(
  Object.entries(sessions).map(([name, { token }]) => [
    name,
    callerOf(server.url, token),
  ]),
);
const { owner, member } = people;
await anyone('POST', '/api/auth/email', { email: 'invited@example.com' });

await runCommand(options, 'plan', 'owner@example.com', 'fleet');
stores.sold.set('sale', {
  productId: 'pro',
  accountId: sessions.member.account.user.id,
  endsAt: Date.now() + 30 * 86_400_000,
});
await member('POST', '/api/billing/purchases', {
  store: 'google',
  token: 'sale',
});
const parts = path.join(work, 'parts.csv');
fs.writeFileSync(
  parts,
  'brand,model,part,part number,source\nNorthwind,NW96B,Flame sensor,FS-11802,Test data\n',
);
await runCommand(options, 'load-parts', parts);

const { propertyId, documentIds, questions, ...others } = await furnish(people);
await until(
  async () =>
    (await owner('POST', '/api/recall-checks', { propertyId })).succeededAt,
);
for (const id of documentIds)
  await until(
    async () => (await owner('GET', `/api/documents/${id}/parts`)).findings,
  );

const expected = {
  madeAt: new Date(),
  ...others,
  files: await fileHashes(server.url, sessions.owner.token, documentIds),
  answers: {},
  devices: {},
  rowCounts: {},
};
for (const route of questions)
  expected.answers[route] = await owner('GET', route);
for (const [name, { token }] of Object.entries(sessions)) {
  const { cursor, changes, account } = await people[name](
    'POST',
    '/api/sync',
    {},
  );
  expected.devices[name] = {
    token,
    cursor,
    changes,
    account: { ...account, serverTime: undefined },
  };
}

await runCommand(options, 'backup', path.join(work, 'backup.tar'));
const backup = fs.readFileSync(path.join(work, 'backup.tar'));
for (const [name, bytes] of await entriesOf(backup)) {
  const [section, table] = name.split('/');
  if (section === 'tables')
    expected.rowCounts[table] =
      (expected.rowCounts[table] ?? 0) + JSON.parse(bytes).length;
}
await server.stop();
await feed.close();
stores.stop();
keyServer.close().closeAllConnections();

const save = (name, content) =>
  fs.writeFileSync(new URL(name, output), content);
save('data-folder.tar.br', await packFolder(options.dataFolder));
save('backup.tar.br', compress(backup));
save('expected.json', JSON.stringify(expected, null, 2));
fs.rmSync(work, { recursive: true });
