import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. */
export async function startMailbox() {
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(mailbox.refuses ? new Error('No such mailbox') : undefined),
    async onData(stream, _session, done) {
      mailbox.received.push(await simpleParser(stream));
      done();
    },
  });
  const socket = server.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  const mailbox = {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${socket.address().port}`,
      MAIL_FROM: 'tracker@example.com',
    },
    received: [],
    refuses: false,
    close: () => new Promise(closed => server.close(closed)),
  };
  return mailbox;
}
