import { randomUUID } from 'node:crypto';

import { markRequest, sendRequest } from '@home-equipment/data/api/requests';

import { startTestServer } from '../../../test/harness';
import { startMailbox } from '../../../test/mailbox';

let server, mailbox;
beforeAll(async () => {
  mailbox = await startMailbox();
  server = await startTestServer(mailbox.env);
}, 120_000);
afterAll(async () => {
  await server.stop();
  await mailbox.close();
});
beforeEach(() => Object.assign(mailbox, { received: [], refuses: false }));

async function linkedAsset(
  fields = {},
  email = 'office@example.com',
  plan = 'pro',
  ownEmail = undefined,
) {
  const user = await server.newUser({ plan, email: ownEmail });
  const home = await user.newProperty({ address: '12 Maple Street' });
  const partner = await user.create('partner', {
    name: 'Lakeside Heating',
    email,
  });
  const asset = await user.newAsset(home, {
    serial: 'S-77',
    partnerId: partner.id,
    ...fields,
  });
  const body = {
    assetId: asset.id,
    type: 'quote',
    message: 'It <b>rattles</b>',
    preferredDates: ['2031-03-04'],
  };
  const send = (id = randomUUID(), by = user, more = {}) =>
    by.send(sendRequest, { params: { id }, body: { ...body, ...more } });
  const mark = (id, status) =>
    user.send(markRequest, { params: { id }, body: { status } });
  return { user, asset, partner, send, mark };
}

test("mails the unit's details as plain text, with the user as Reply-To", async () => {
  const { user, send } = await linkedAsset({
    name: 'Furnace\r\nBcc: other@example.com',
  });
  expect((await send()).body.status).toBe('sent');
  const [mail] = mailbox.received;
  expect(mail.to.text).toBe('office@example.com');
  expect(mail.replyTo.value[0].address).toBe(user.email);
  expect([mail.html, mail.bcc]).toEqual([false, undefined]);
  for (const fact of [
    'It <b>rattles</b>',
    'Mar 4, 2031',
    '12 Maple Street',
    'AB-100',
    'S-77',
  ])
    expect(mail.text).toContain(fact);
});

test('a refused request fails, and any number of retries send one e-mail', async () => {
  const { user, send, mark } = await linkedAsset();
  mailbox.refuses = true;
  const { id, status, failure } = (await send()).body;
  expect([status, failure]).toEqual([
    'failed',
    expect.stringContaining('could not be sent'),
  ]);
  expect((await mark(id, 'acknowledged')).status).toBe(409);

  mailbox.refuses = false;
  await Promise.all([send(id), send(id), send(id)]);
  await mark(id, 'closed');
  expect((await send(id)).body.status).toBe('closed');
  expect(mailbox.received).toHaveLength(1);
  expect(await user.list('serviceRequest')).toHaveLength(1);
});

test('a retry goes to the partner that the request was written for', async () => {
  const { user, asset, partner, send } = await linkedAsset();
  mailbox.refuses = true;
  const [first, second] = [(await send()).body, (await send()).body];
  mailbox.refuses = false;
  const next = await user.create('partner', {
    name: 'Next',
    email: 'next@example.com',
  });
  await user.update('asset', asset.id, { partnerId: next.id });

  await send(first.id, user, { partnerId: next.id });
  // One that failed on the device, before it reached the server.
  await send(undefined, user, { partnerId: partner.id });
  await user.remove('partner', partner.id);
  expect((await send(second.id)).body.message).toMatch(/has been deleted/);
  const stranger = await linkedAsset();
  expect(
    (await send(undefined, user, { partnerId: stranger.partner.id })).status,
  ).toBe(404);
  expect(mailbox.received.map(mail => mail.to.text)).toEqual([
    'office@example.com',
    'office@example.com',
  ]);
});

test("a sender with Apple's hidden address must give another for replies", async () => {
  const hidden = 'abc123@privaterelay.appleid.com';
  const { user, send } = await linkedAsset({}, undefined, 'pro', hidden);
  expect((await send()).body.reason).toBe('no_reply_address');
  expect((await send(undefined, user, { replyTo: hidden })).status).toBe(400);
  mailbox.refuses = true;
  const { id } = (await send(undefined, user, { replyTo: 'me@example.com' }))
    .body;
  mailbox.refuses = false;
  await send(id);
  const [mail] = mailbox.received;
  expect(mail.replyTo.value[0].address).toBe('me@example.com');
  expect(mail.text).not.toContain(hidden);
});

test("refuses another account's asset or request, and a partner with no address", async () => {
  const mine = await linkedAsset();
  const other = await linkedAsset({}, '');
  expect((await mine.send(undefined, other.user)).status).toBe(404);
  expect((await other.send()).body.reason).toBe('no_address');
  expect(mailbox.received).toEqual([]);
  expect((await other.send((await mine.send()).body.id)).status).toBe(404);
});

test('an account sends 20 requests in an hour', async () => {
  const { send } = await linkedAsset();
  const answers = await Promise.all(Array.from({ length: 21 }, () => send()));
  expect(answers.filter(one => one.status === 429)).toHaveLength(1);
  expect(mailbox.received).toHaveLength(20);
}, 60_000);

test('new free accounts on one network share one small allowance', async () => {
  const sent = [];
  for (const name of ['one', 'two', 'three']) {
    const { send } = await linkedAsset({}, `${name}@example.com`, 'free');
    const answers = await Promise.all(Array.from({ length: 12 }, () => send()));
    sent.push(answers.filter(one => one.status === 200).length);
  }
  expect(sent).toEqual([10, 5, 0]);
  expect(mailbox.received).toHaveLength(15);
}, 60_000);
