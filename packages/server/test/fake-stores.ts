// Loopback stand-ins for the App Store Server API and the Google Play Developer API.
import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SignJWT } from 'jose';
import jsrsasign from 'jsrsasign';

const BUNDLE_ID = 'com.example.equipment';
const pem = key =>
  key.export({ format: 'pem', type: key.type === 'public' ? 'spki' : 'pkcs8' });

function certify(name, issuer, ext) {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: pem(keys.publicKey),
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: pem((issuer ?? keys).privateKey),
  });
  return {
    name,
    ...keys,
    der: Buffer.from(certificate.getEncodedHex(), 'hex'),
  };
}

/** A chain of three certificates, with the marks that Apple's carry. */
export function makeSigner() {
  const authority = { extname: 'basicConstraints', cA: true };
  const root = certify('Root', null, [authority]);
  const middle = certify('Middle', root, [
    authority,
    { extname: '1.2.840.113635.100.6.2.1', extn: '0500' },
  ]);
  const leaf = certify('Leaf', middle, [
    { extname: '1.2.840.113635.100.6.11.1', extn: '0500' },
  ]);
  const x5c = [leaf, middle, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: fields =>
      new SignJWT({
        bundleId: BUNDLE_ID,
        signedDate: Date.now(),
        ...fields,
      })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}

/** `sold` maps a reference to `{ productId, accountId, endsAt, refunded, environment, playState }`. */
export async function startFakeStores() {
  const { root, sign } = makeSigner();
  const sold = new Map();
  const signed = reference => {
    const {
      productId,
      accountId,
      endsAt,
      environment = 'Production',
    } = sold.get(reference);
    return sign({
      environment,
      originalTransactionId: reference,
      productId,
      appAccountToken: accountId,
      expiresDate: endsAt,
    });
  };
  async function answer({ url, headers }) {
    if (stores.isDown) return [500, {}];
    if (url === '/token')
      return [200, { access_token: 'granted', expires_in: 3600 }];
    const reference = /([^/?]+)\??$/.exec(url)[1];
    const sale = sold.get(reference);
    if (!sale) return [404, {}];
    if (url.startsWith('/inApps/v1/subscriptions/')) {
      const latest = {
        status: sale.refunded ? 5 : 1,
        originalTransactionId: reference,
        signedTransactionInfo: await signed(reference),
      };
      return [200, { data: [{ lastTransactions: [latest] }] }];
    }
    if (headers.authorization !== 'Bearer granted') return [401, {}];
    return [
      200,
      {
        subscriptionState: `SUBSCRIPTION_STATE_${sale.playState ?? (sale.refunded ? 'EXPIRED' : 'ACTIVE')}`,
        lineItems: [
          { productId: sale.productId, expiryTime: new Date(sale.endsAt) },
        ],
        externalAccountIdentifiers: {
          obfuscatedExternalAccountId: sale.accountId,
        },
      },
    ];
  }
  const server = createServer(async (request, response) => {
    if (stores.isSilent) return;
    const [status, body] = await answer(request);
    response
      .writeHead(status, { 'content-type': 'application/json' })
      .end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;

  const folder = mkdtempSync(path.join(tmpdir(), 'stores-'));
  const file = (name, content) => {
    writeFileSync(path.join(folder, name), content);
    return path.join(folder, name);
  };
  const playKey = pem(
    generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey,
  );
  const stores = {
    sold,
    isDown: false,
    isSilent: false,
    tokenOf: (store, reference) =>
      store === 'apple' ? signed(reference) : reference,
    env: {
      TERMS_URL: 'https://example.com/terms',
      PRIVACY_URL: 'https://example.com/privacy',
      APP_STORE_KEY_FILE: file(
        'key.p8',
        pem(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey),
      ),
      APP_STORE_KEY_ID: 'key',
      APP_STORE_ISSUER_ID: 'issuer',
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APP_STORE_APP_ID: '1',
      APP_STORE_ROOT_FILE: file('root.cer', root),
      APP_STORE_URL: url,
      PLAY_KEY_FILE: file(
        'play.json',
        JSON.stringify({
          client_email: 'play@example.com',
          private_key: playKey,
        }),
      ),
      PLAY_PACKAGE_NAME: BUNDLE_ID,
      PLAY_URL: url,
      PLAY_TOKEN_URL: `${url}/token`,
    },
    stop() {
      server.closeAllConnections();
      server.close();
      rmSync(folder, { recursive: true });
    },
  };
  return stores;
}
