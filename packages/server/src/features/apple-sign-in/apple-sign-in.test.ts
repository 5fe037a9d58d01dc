import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
} from 'jose';

import { signInWithAppleToken } from '@home-equipment/data/api/apple-sign-in';
import { deleteAccount } from '@home-equipment/data/api/privacy';

import { request, startTestServer } from '../../../test/harness';

import { openRevocation } from './revocation';
import { appleTokens } from './tables';

const AUDIENCE = 'com.example.equipment';
const folder = mkdtempSync(path.join(tmpdir(), 'apple-'));
const revoked = [];
let server, keyServer, apple, team, isDown;

/** Apple's token and revocation endpoints, as its REST API documents them. */
async function answerAsApple({ url }, form) {
  await jwtVerify(form.get('client_secret'), team.publicKey, {
    issuer: 'team',
    subject: form.get('client_id'),
    audience: 'https://appleid.apple.com',
  });
  if (isDown || form.get('client_id') !== AUDIENCE) throw new Error('Refused');
  if (url === '/auth/revoke') return void revoked.push(form.get('token'));
  if (form.get('grant_type') === 'authorization_code')
    return { refresh_token: `for-${form.get('code')}` };
}

beforeAll(async () => {
  apple = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(apple.publicKey)), kid: 'one' }];
  team = await generateKeyPair('ES256', { extractable: true });
  writeFileSync(
    path.join(folder, 'key.p8'),
    await exportPKCS8(team.privateKey),
  );
  keyServer = createServer(async (asked, response) => {
    if (asked.method === 'GET') return response.end(JSON.stringify({ keys }));
    await answerAsApple(asked, new URLSearchParams(await text(asked))).then(
      answer => response.end(JSON.stringify(answer)),
      () => response.writeHead(400).end('{"error":"invalid_client"}'),
    );
  }).listen(0, '127.0.0.1');
  await once(keyServer, 'listening');
  const url = `http://127.0.0.1:${keyServer.address().port}`;
  server = await startTestServer({
    APPLE_SIGN_IN_AUDIENCE: AUDIENCE,
    APPLE_SIGN_IN_KEYS_URL: url,
    APPLE_SIGN_IN_URL: url,
    APPLE_SIGN_IN_KEY_FILE: path.join(folder, 'key.p8'),
    APPLE_SIGN_IN_KEY_ID: 'key',
    APPLE_SIGN_IN_TEAM_ID: 'team',
  });
}, 120_000);
afterAll(async () => {
  keyServer.closeAllConnections();
  keyServer.close();
  await server.stop();
  rmSync(folder, { recursive: true });
});

async function credential(claims = {}, key = apple.privateKey) {
  const nonce = randomUUID();
  const iat = Math.floor(Date.now() / 1000);
  const identityToken = await new SignJWT({
    iss: 'https://appleid.apple.com',
    aud: AUDIENCE,
    sub: randomUUID(),
    iat,
    exp: iat + 600,
    nonce: createHash('sha256').update(nonce).digest('hex'),
    email: `${nonce}@example.com`,
    email_verified: 'true',
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256', kid: 'one' })
    .sign(key);
  return { identityToken, nonce };
}

const signIn = body => request(server.url, signInWithAppleToken, { body });

test('it opens the account of the verified address, also after that changes', async () => {
  const { id, email } = await server.newUser();
  const first = await signIn({
    ...(await credential({ sub: 'same', email })),
    name: 'Sam',
  });
  expect(first.body.account.user).toMatchObject({ id, name: 'Sam' });
  const later = await signIn(await credential({ sub: 'same' }));
  expect(later.body.account.user.id).toBe(id);
});

test('a token works once', async () => {
  const body = await credential();
  expect((await signIn(body)).body.account.user.plan).toBe('free');
  expect((await signIn(body)).status).toBe(429);
});

test.each([
  { iss: 'https://example.com' },
  { aud: 'com.example.other' },
  { nonce: 'another' },
  { exp: 1 },
  { email_verified: 'false' },
])('a token with %j is refused', async claims => {
  expect((await signIn(await credential(claims))).body.reason).toBe(
    'sign_in_failed',
  );
});

test('a token signed by another key is refused', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  expect((await signIn(await credential({}, privateKey))).status).toBe(400);
});

test("deleting an account revokes its sign-in, and no other, also after Apple's outage", async () => {
  const { revokeOrphans } = await openRevocation(server.services);
  await signIn({ ...(await credential()), authorizationCode: 'stays' });
  const { token, account } = (
    await signIn({ ...(await credential()), authorizationCode: 'leaves' })
  ).body;

  isDown = true;
  const during = { ...(await credential()), authorizationCode: 'lost' };
  expect((await signIn(during)).status).toBe(200);
  const body = { email: account.user.email };
  expect(
    (await request(server.url, deleteAccount, { token, body })).status,
  ).toBe(200);
  await revokeOrphans();
  expect(revoked).toEqual([]);

  isDown = false;
  await revokeOrphans();
  expect(new Set(revoked)).toEqual(new Set(['for-leaves']));
  const left = await server.services.db.select().from(appleTokens);
  expect(left).toMatchObject([{ refreshToken: 'for-stays' }]);
}, 60_000);
