// What an operator relies on: a private folder, a say in who signs up, fair jobs, a wrong clock that passes, and the log.
import { chmodSync, statSync } from 'node:fs';
import path from 'node:path';

import { jest } from '@jest/globals';

import { requestSignIn, signInWithCode } from '@home-equipment/data/api/auth';
import { pathOf } from '@home-equipment/data/api/endpoint';
import { passportPdf } from '@home-equipment/data/api/reports';
import { searchDocuments } from '@home-equipment/data/api/search';
import { sendInvitation } from '@home-equipment/data/api/sharing';

import { request, startTestServer } from '../test/harness';
import { until } from '../test/until';

import { log } from './log';

let server;
beforeAll(async () => {
  server = await startTestServer({
    SIGN_UP: 'invited, ann@example.org, @staff.example',
  });
});
afterAll(() => server.stop());

const askFor = email => request(server.url, requestSignIn, { body: { email } });
const lastCode = () => /code: (\d{6})/.exec(server.printed.at(-1))?.[1];
const enter = (email, code) =>
  request(server.url, signInWithCode, { body: { email, code } });

async function signsIn(email) {
  expect(await askFor(email)).toMatchObject({
    status: 200,
    body: { sentTo: 'console' },
  });
  return Boolean(lastCode()) && (await enter(email, lastCode())).status === 200;
}

test('a data folder that was open to all is private after a start', async () => {
  chmodSync(server.dataFolder, 0o777);
  await server.restart();
  expect(statSync(server.dataFolder).mode & 0o777).toBe(0o700);
  expect(
    statSync(path.join(server.dataFolder, 'operator.json')).mode & 0o077,
  ).toBe(0);
});

test('restricted sign-up admits listed, invited and existing addresses, and tells only the mailbox of others', async () => {
  const owner = await server.newUser({ plan: 'pro' });
  for (const email of ['Ann@example.org', 'bo@staff.example', owner.email])
    expect(await signsIn(email)).toBe(true);
  for (const email of ['cy@example.org', 'cy@notstaff.example']) {
    expect(await signsIn(email)).toBe(false);
    expect(server.printed.at(-1)).toContain('only for invited or listed');
  }
  const { id } = await owner.newProperty();
  await owner.call(sendInvitation, {
    body: { email: 'cy@example.org', role: 'member', propertyIds: [id] },
  });
  expect(await signsIn('cy@example.org')).toBe(true);
});

test('limits and codes from a fast clock end when it is put back', async () => {
  const { email } = await server.newUser();
  server.setDaysAhead(1);
  for (let asked = 0; asked < 5; asked += 1) await askFor(email);
  const early = lastCode();
  expect((await askFor(email)).status).toBe(429);
  server.setDaysAhead(0);
  expect((await enter(email, early)).status).toBe(400);
  expect(await signsIn(email)).toBe(true);
});

test("an account's jobs take turns with those queued before them", async () => {
  const order = [];
  const { db, jobs } = server.services;
  const job = await jobs.define(
    'turns',
    { accountOf: input => input.account },
    async ({ account }) => void order.push(account),
  );
  await db.transaction(async tx => {
    for (const account of 'aaaaaabb') await job.enqueue({ account }, tx);
  });
  job.wake();
  await until(() => order.length === 8);
  expect(order.slice(0, 4).sort().join('')).toBe('aabb');
});

test("a report stops when its client leaves, and the account's next one starts", async () => {
  const user = await server.newUser();
  const params = { id: (await user.newProperty()).id };
  const { printer } = server.services;
  const { print } = printer;
  const leaving = new AbortController();
  let ending;
  jest.spyOn(printer, 'print').mockImplementationOnce((title, caller) => {
    leaving.abort();
    return (ending = print(title, caller, async report => {
      for (;;) await report.pause();
    }));
  });
  const headers = { authorization: `Bearer ${user.token}` };
  await expect(
    fetch(server.url + pathOf(passportPdf, params), {
      headers,
      signal: leaving.signal,
    }),
  ).rejects.toMatchObject({ name: 'AbortError' });
  await expect(ending).rejects.toMatchObject({ reason: 'client_left' });
  expect((await user.send(passportPdf, { params })).status).toBe(200);
});

test('a failed request is logged with its time, route and account, and none of its content', async () => {
  const user = await server.newUser();
  const write = jest
    .spyOn(process.stderr, 'write')
    .mockImplementation(() => true);
  log.level = 'info';
  await user.send(searchDocuments, {
    query: { propertyId: 'private words', q: 'private words' },
  });
  log.level = 'error';
  const lines = write.mock.calls.map(([line]) => JSON.parse(line));
  write.mockRestore();
  expect(lines).toEqual([
    {
      level: 'info',
      time: expect.stringMatching(/^\d{4}-.*Z$/),
      route: `GET ${searchDocuments.path}`,
      account: user.id,
      status: 400,
      reason: 'invalid',
      msg: 'A request was refused',
    },
  ]);
});
