import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import { exportJWK, generateKeyPair, SignJWT } from 'jose';

import { signInWithAppleToken } from '@home-equipment/data/api/apple-sign-in';

import { request, startTestServer } from '../../../test/harness';

const AUDIENCE = 'com.example.equipment';
let server, keyServer, apple;

beforeAll(async () => {
  apple = await generateKeyPair('RS256');
  const keys = [{ ...(await exportJWK(apple.publicKey)), kid: 'one' }];
  keyServer = createServer((_, response) =>
    response.end(JSON.stringify({ keys })),
  ).listen(0, '127.0.0.1');
  await once(keyServer, 'listening');
  server = await startTestServer({
    APPLE_SIGN_IN_AUDIENCE: AUDIENCE,
    APPLE_SIGN_IN_KEYS_URL: `http://127.0.0.1:${keyServer.address().port}`,
  });
}, 120_000);
afterAll(async () => {
  keyServer.closeAllConnections();
  keyServer.close();
  await server.stop();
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
