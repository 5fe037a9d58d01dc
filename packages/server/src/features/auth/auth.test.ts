import {
  getAccount,
  requestSignIn,
  signInWithCode,
  signInWithLink,
  signOut,
} from '@home-equipment/data/api/auth';
import { grantPlan } from '@home-equipment/data/api/operator';

import { request, startTestServer } from '../../../test/harness';

import { signInRequests } from './tables';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.setDaysAhead(0));
afterAll(() => server.stop());

const post = (endpoint, body, token) =>
  request(server.url, endpoint, { body, token });
async function askFor(email) {
  const { body } = await post(requestSignIn, { email });
  expect(body).toEqual({ sentTo: 'console' });
  const [, link, token, code] = /(\S+#token=(\S+))[^]*code: (\d{6})/.exec(
    server.printed.at(-1),
  );
  return { link, token, code };
}

test('a link is stored hashed, survives a GET, and works once', async () => {
  const { link, token, code } = await askFor('One@Example.com');
  expect(
    JSON.stringify(await server.services.db.select().from(signInRequests)),
  ).not.toContain(token);
  await fetch(link);
  const { body } = await post(signInWithLink, { token });
  expect(body.account.user).toMatchObject({
    email: 'one@example.com',
    plan: 'free',
  });
  expect((await post(signInWithLink, { token })).status).toBe(400);
  expect(
    (await post(signInWithCode, { email: 'one@example.com', code })).status,
  ).toBe(400);
});

test('a code has five tries, and a link expires', async () => {
  const email = 'two@example.com';
  expect(
    (await post(signInWithCode, { email, code: (await askFor(email)).code }))
      .status,
  ).toBe(200);
  const { token, code } = await askFor(email);
  for (let tries = 0; tries < 5; tries++)
    await post(signInWithCode, {
      email,
      code: code === '000000' ? '000001' : '000000',
    });
  expect((await post(signInWithCode, { email, code })).status).toBe(400);
  server.setDaysAhead(1);
  expect((await post(signInWithLink, { token })).status).toBe(400);
});

test('one address gets five e-mails in a quarter of an hour', async () => {
  for (let sent = 0; sent < 5; sent++) await askFor('three@example.com');
  const { status, headers } = await post(requestSignIn, {
    email: 'three@example.com',
  });
  expect([status, Number(headers.get('retry-after')) > 0]).toEqual([429, true]);
});

test('a session can be revoked, and expires', async () => {
  const [leaver, sleeper] = [await server.newUser(), await server.newUser()];
  await leaver.call(signOut, { body: {} });
  expect((await leaver.send(getAccount)).status).toBe(401);
  server.setDaysAhead(91);
  expect((await sleeper.send(getAccount)).status).toBe(401);
});

test("a user's session is no operator's secret", async () => {
  const { email, token } = await server.newUser();
  expect((await post(grantPlan, { email, plan: 'fleet' }, token)).status).toBe(
    401,
  );
});
