import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';

import jsrsasign from 'jsrsasign';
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

function selfSigned() {
  const { publicKey, privateKey: key } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { format: 'pem', type: 'spki' },
    privateKeyEncoding: { format: 'pem', type: 'pkcs8' },
  });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: '/CN=Mailbox' },
    subject: { str: '/CN=Mailbox' },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: [{ extname: 'subjectAltName', array: [{ ip: '0.0.0.0' }] }],
    sigalg: 'SHA256withECDSA',
    cakey: key,
  });
  return { key, cert: certificate.getPEM() };
}

/** One that has a certificate, takes any password, and notes what it was told and whether over TLS. */
export async function startSecureMailbox(options = {}) {
  const seen = [];
  const identity = selfSigned();
  const server = new SMTPServer({
    ...identity,
    ...options,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, session, done) {
      seen.push({ password, isSecure: session.secure });
      done(null, { user: username });
    },
    async onData(stream, session, done) {
      const { text } = await simpleParser(stream);
      seen.push({ text, isSecure: session.secure });
      done();
    },
  });
  // A client that turns its certificate down breaks the connection off.
  const socket = server.on('error', () => {}).listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    seen,
    certificate: identity.cert,
    port: socket.address().port,
    close: () => new Promise(closed => server.close(closed)),
  };
}
