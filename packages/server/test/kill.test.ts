import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import sharp from 'sharp';

import { requestSignIn, signInWithCode } from '@home-equipment/data/api/auth';
import { linkFiles, uploadFile } from '@home-equipment/data/api/files';
import { recordEndpoints } from '@home-equipment/data/api/records';

import { request } from './harness';

const KILLS = Number(process.env.KILLS ?? 3);
const data = mkdtempSync(path.join(tmpdir(), 'kill-'));
let server;
afterAll(async () => {
  await server.kill();
  rmSync(data, { recursive: true, force: true });
});

async function serve() {
  const child = spawn(
    process.execPath,
    ['bin/home-equipment.js', 'serve', '--port', '0', '--data', data],
    {
      env: { RECALL_FEED_URL: 'off', READER_WORKERS: '1' },
    },
  );
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  async function printed(pattern) {
    while (!pattern.test(output)) await once(child.stdout, 'data');
    return pattern.exec(output)[1];
  }
  return {
    url: await printed(/is at (\S+)\n/),
    printed,
    kill: () => (child.kill('SIGKILL'), exited),
  };
}

test(
  'what was acknowledged is there after the server is killed mid-write',
  async () => {
    server = await serve();
    const email = 'owner@example.com';
    await request(server.url, requestSignIn, { body: { email } });
    const code = await server.printed(/code: (\d{6})/);
    const { token } = (
      await request(server.url, signInWithCode, { body: { email, code } })
    ).body;
    const call = async (endpoint, parts) => {
      const { status, body } = await request(server.url, endpoint, {
        ...parts,
        token,
      });
      expect(status).toBe(200);
      return body;
    };
    const { id: propertyId } = await call(recordEndpoints('property').create, {
      body: { name: 'Home' },
    });

    const acknowledged = [];
    async function addPhoto() {
      const background = `#${randomUUID().slice(0, 6)}`;
      const file = await sharp({
        create: { width: 64, height: 64, channels: 3, background },
      })
        .png()
        .toBuffer();
      const { id } = await call(recordEndpoints('document').create, {
        body: { propertyId, kind: 'photo' },
      });
      const { size } = await call(uploadFile, {
        query: { propertyId, documentId: id },
        files: [file],
      });
      acknowledged.push({ id, size });
    }
    async function writeUntilCut() {
      for (;;) await addPhoto();
    }
    for (let round = 0; round < KILLS; round++) {
      await addPhoto();
      const writers = Promise.allSettled([writeUntilCut(), writeUntilCut()]);
      await sleep(50 + ((round * 137) % 300));
      await server.kill();
      await writers;
      server = await serve();
    }

    for (const { id, size } of acknowledged) {
      const { links } = await call(linkFiles, { body: { documentIds: [id] } });
      expect(
        (await (await fetch(server.url + links[id])).arrayBuffer()).byteLength,
      ).toBe(size);
    }
  },
  60_000 * (KILLS + 1),
);
