// The browser is killed as a phone kills an app: with no warning, and nothing flushed.
import { once } from 'node:events';
import { createServer, request as forward } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { requestSignIn, SIGN_IN_PAGE } from '@home-equipment/data/api/auth';
import { linkFiles, uploadFile } from '@home-equipment/data/api/files';
import { sync } from '@home-equipment/data/api/sync';

import { drawPlate } from '../packages/label-reader/test/draw-plate';
import { request } from '../packages/server/test/harness';

import { expect, test } from './fixtures';
import { button, choosePhoto } from './steps';

/** Stands between the app and the server. While `fault` is set, it decides each API request's fate. */
async function startRelay(serverUrl) {
  const relay = {
    url: '',
    fault: undefined,
    stalled: 0,
    passed: [],
    stop: undefined,
  };
  const listener = createServer(async (incoming, outgoing) => {
    const { method, headers, url } = incoming;
    const body = await buffer(incoming).catch(() => null);
    const path = url.split('?')[0];
    const fate = path.startsWith('/api/') && relay.fault?.(path, body);
    if (!body || fate === 'no signal') return outgoing.destroy();

    const onward = forward(serverUrl + url, { method, headers }, answer => {
      if (fate === 'answer lost') return void relay.stalled++;
      outgoing.writeHead(answer.statusCode, answer.headers);
      answer.pipe(outgoing);
    });
    onward.on('error', () => outgoing.destroy());
    outgoing.on('close', () => onward.destroy());
    if (fate === 'half sent')
      return onward.write(
        body.subarray(0, body.length / 2),
        () => relay.stalled++,
      );
    relay.passed.push(path);
    onward.end(body);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  relay.url = `http://127.0.0.1:${listener.address().port}`;
  relay.stop = () => listener.close().closeAllConnections();
  return relay;
}

async function kill(context) {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  // Playwright gives each browser a process group of its own.
  process.kill(-processInfo.find(one => one.type === 'browser').id, 'SIGKILL');
  await closed;
}

test('edits and photos that were queued when the app was killed arrive later, once', async ({
  playwright,
  launchOptions,
  viewport,
  server,
}, testInfo) => {
  test.slow();
  const user = await server.newUser({ plan: 'pro' });
  const furnace = await user.newAsset(await user.newProperty(), {
    name: 'Furnace',
  });
  const photo = await drawPlate({
    brand: 'Acme',
    model: 'AB-100',
    serial: '1',
  });
  const relay = await startRelay(server.url);
  let context;
  async function start(fault, path = '/') {
    Object.assign(relay, { fault, stalled: 0 });
    context = await playwright.chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      { ...launchOptions, viewport },
    );
    const [page] = context.pages();
    await page.goto(relay.url + path);
    return page;
  }
  async function killDuring(fault) {
    await start(fault);
    await expect.poll(() => relay.stalled).toBeGreaterThan(0);
    await kill(context);
  }
  const onUpload = fate => path => path === uploadFile.path && fate;

  try {
    await request(server.url, requestSignIn, { body: { email: user.email } });
    const [token] = /#token=\S+/.exec(server.printed.at(-1));
    let page = await start(undefined, SIGN_IN_PAGE + token);
    await button(page, /^Furnace/).click();
    relay.fault = () => 'no signal';
    await button(page, /^Edit/).click();
    await page.getByLabel('Place', { exact: true }).fill('Behind the stairs');
    await button(page, 'Save').click();
    await page.getByRole('tab', { name: 'Documents' }).click();
    await button(page, 'Add documents').click();
    await choosePhoto(page, 'Choose files', photo, 'Wiring.jpg');
    await button(page, 'Save').click();
    await expect(page.getByText('Waiting to upload')).toBeVisible();
    await kill(context);
    expect(await user.list('document')).toEqual([]);

    await killDuring(path => path === sync.path && 'answer lost');
    expect(await user.get('asset', furnace.id)).toMatchObject({
      place: 'Behind the stairs',
    });
    // The edit that the app sends again must not undo this one.
    await user.update('asset', furnace.id, { place: 'Attic' });
    await killDuring(onUpload('half sent'));
    expect(await user.list('document')).toMatchObject([{ fileKey: null }]);
    await killDuring(onUpload('answer lost'));

    page = await start();
    await button(page, /^Furnace/).click();
    await expect(page.getByText('Attic').last()).toBeVisible();
    await page.getByRole('tab', { name: 'Documents' }).click();
    await expect(page.getByText(/^Photo · \d+ KB/)).toBeVisible();
    expect(relay.passed.filter(path => path === uploadFile.path)).toHaveLength(
      1,
    );
    const documents = await user.list('document');
    expect(documents).toMatchObject([
      { title: 'Wiring', assetId: furnace.id, mime: 'image/jpeg' },
    ]);
    const { links } = await user.call(linkFiles, {
      body: { documentIds: [documents[0].id], variant: 'original' },
    });
    const arrived = await buffer(
      (await fetch(server.url + links[documents[0].id])).body,
    );
    expect(arrived.equals(photo)).toBe(true);
  } finally {
    await context?.close();
    relay.stop();
  }
});
