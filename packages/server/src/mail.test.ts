// 0.0.0.0 reaches this machine's own mailbox, but is no loopback name, so the mailer treats it as a remote host.
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { requestSignIn } from '@home-equipment/data/api/auth';

import { newDataFolder, request } from '../test/harness';
import { startSecureMailbox } from '../test/mailbox';
import { startServerProcess } from '../test/server-process';

import { log } from './log';
import { createMailer } from './mail';
import { readSettings, serverSettings } from './settings';

let mailbox;
beforeAll(() => (log.level = 'silent'));
afterEach(() => mailbox.close());

const mailEnv = SMTP_URL => ({ SMTP_URL, MAIL_FROM: 'tracker@example.com' });

function sendBy(address) {
  return createMailer(
    readSettings(serverSettings, mailEnv(address)),
    () => {},
  ).send({
    to: 'owner@example.com',
    subject: 'Sign in',
    text: 'Code 123456',
  });
}
const at = (scheme, host, query = '') =>
  `${scheme}://user:p%40ss@${host}:${mailbox.port}?${query}`;

test.each([
  ['smtp', {}],
  ['smtps', { secure: true }],
])('%s sends the password and the mail over TLS', async (scheme, options) => {
  mailbox = await startSecureMailbox(options);
  const dataFolder = await newDataFolder();
  const NODE_EXTRA_CA_CERTS = path.join(dataFolder, 'mailbox.pem');
  writeFileSync(NODE_EXTRA_CA_CERTS, mailbox.certificate);
  const env = { ...mailEnv(at(scheme, '0.0.0.0')), NODE_EXTRA_CA_CERTS };
  const server = await startServerProcess({ dataFolder, env });
  const answer = await request(server.url, requestSignIn, {
    body: { email: 'owner@example.com' },
  }).finally(async () => {
    await server.stop();
    rmSync(dataFolder, { recursive: true });
  });
  expect(answer.body).toEqual({ sentTo: 'email' });
  expect(mailbox.seen).toEqual([
    { password: 'p@ss', isSecure: true },
    { text: expect.stringMatching(/code: \d{6}/), isSecure: true },
  ]);
});

test.each(['', 'requireTLS=false', 'ignoreTLS=true', 'opportunisticTLS=true'])(
  'a host that offers no TLS is sent nothing, with the options "%s"',
  async query => {
    mailbox = await startSecureMailbox({ disabledCommands: ['STARTTLS'] });
    await expect(sendBy(at('smtp', '0.0.0.0', query))).rejects.toMatchObject({
      reason: 'mail_failed',
    });
    expect(mailbox.seen).toEqual([]);
  },
);

test('a host whose certificate is not trusted is sent nothing', async () => {
  mailbox = await startSecureMailbox();
  await expect(sendBy(at('smtp', '0.0.0.0'))).rejects.toMatchObject({
    reason: 'mail_failed',
  });
  expect(mailbox.seen).toEqual([]);
});

test('a relay on loopback needs no TLS', async () => {
  mailbox = await startSecureMailbox({ disabledCommands: ['STARTTLS'] });
  await sendBy(at('smtp', '127.0.0.1'));
  expect(mailbox.seen).toHaveLength(2);
});
