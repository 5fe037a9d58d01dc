import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { eq } from 'drizzle-orm';
import sharp from 'sharp';

import { uploadFile } from '@home-equipment/data/api/files';

import { startTestServer } from '../../../test/harness';
import { memberships } from '../../database/tables';

let server;
beforeAll(async () => {
  server = await startTestServer({
    STORAGE_GB_FREE: String(1 / 1024),
    UPLOAD_STALL_SECONDS: '3',
  });
});
afterAll(() => server.stop());

/** About 3 bytes a pixel. */
const noise = edge =>
  sharp(randomBytes(edge * edge * 3), {
    raw: { width: edge, height: edge, channels: 3 },
  })
    .png()
    .toBuffer();

/** Sends all of an upload but its end. */
function begin(user, query, file) {
  const sending = httpRequest(
    `${server.url}${uploadFile.path}?${new URLSearchParams(query)}`,
    {
      method: 'POST',
      agent: false,
      headers: {
        authorization: `Bearer ${user.token}`,
        'content-type': 'multipart/form-data; boundary=edge',
      },
    },
  );
  sending.write(
    '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n',
  );
  sending.write(file);
  return {
    answer: once(sending, 'response').then(async ([response]) => ({
      status: response.statusCode,
      ...(await json(response)),
    })),
    finish: () => sending.end('\r\n--edge--\r\n'),
  };
}

async function emptyDocument(owner) {
  const home = await owner.newProperty();
  const { id } = await owner.create('document', {
    propertyId: home.id,
    kind: 'other',
  });
  return { home, query: { propertyId: home.id, documentId: id } };
}

test("a member who is removed during an upload attaches nothing, and the owner's file is kept", async () => {
  const [owner, member] = [
    await server.newUser({ plan: 'pro' }),
    await server.newUser(),
  ];
  const { home, query } = await emptyDocument(owner);
  await owner.share(home, member, 'member');
  const upload = begin(member, query, await noise(20));
  await sleep(300);
  await server.services.db
    .delete(memberships)
    .where(eq(memberships.userId, member.id));
  upload.finish();
  expect(await upload.answer).toMatchObject({ status: 404 });

  await owner.upload(home, await noise(30), query.documentId);
  expect(await owner.get('document', query.documentId)).toMatchObject({
    width: 30,
  });
});

test('the slower of two uploads for one document is told which file it has', async () => {
  const owner = await server.newUser();
  const { home, query } = await emptyDocument(owner);
  const slow = begin(owner, query, await noise(20));
  await sleep(300);
  await owner.upload(home, await noise(30), query.documentId);
  slow.finish();
  expect(await slow.answer).toMatchObject({ status: 200, width: 30 });
});

test("a plan's storage refuses only the file that does not fit, and a deletion or an upgrade makes room", async () => {
  const owner = await server.newUser();
  const home = await owner.newProperty();
  const first = await owner.newDocument(home, await noise(450));
  const send = async () =>
    owner.send(uploadFile, {
      query: { propertyId: home.id, documentId: randomUUID() },
      files: [await noise(450)],
    });
  expect(await send()).toMatchObject({
    status: 403,
    body: { reason: 'storage_full' },
  });
  await owner.remove('document', first.id);
  expect((await send()).status).toBe(200);
  expect((await send()).status).toBe(403);
  await owner.setPlan('pro');
  expect((await send()).status).toBe(200);
});

test('an account has 32 uploads on their way at most, and stalled ones are ended', async () => {
  const owner = await server.newUser();
  const home = await owner.newProperty();
  const file = await noise(10);
  const answers = await Promise.all(
    Array.from(
      { length: 33 },
      () =>
        begin(owner, { propertyId: home.id, documentId: randomUUID() }, file)
          .answer,
    ),
  );
  expect(answers.map(one => one.status).sort()).toEqual([
    ...Array(32).fill(408),
    429,
  ]);
  await owner.upload(home, file);
});
