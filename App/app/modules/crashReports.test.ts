// Sentry's own JavaScript, reporting to a loopback server.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import {
  addBreadcrumb,
  captureException,
  close,
  getClient,
  setContext,
  setExtra,
  setTag,
  setUser,
} from '@sentry/react-native';

import { startCrashReports } from './crashReports';

test('stays off without a DSN', () => {
  startCrashReports('');
  expect(getClient()).toBeUndefined();
});

test('sends the kind of error, its place, the release, system and model, and no user content', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  startCrashReports(`http://key@127.0.0.1:${server.address().port}/1`);
  setUser({ email: 'SECRET' });
  setTag('screen', 'SECRET');
  setExtra('body', 'SECRET');
  setContext('device', { name: 'SECRET' });
  addBreadcrumb({ message: 'SECRET' });
  captureException(new TypeError('SECRET'));

  const [request, response] = await once(server, 'request');
  const envelope = await text(request);
  response.end();
  await close();
  server.closeAllConnections();
  server.close();

  expect(envelope).not.toContain('SECRET');
  const event = JSON.parse(envelope.split('\n')[2]);
  expect(event).toMatchObject({
    release: 'com.homeequipment.app@1.2.3+45',
    dist: '45',
    contexts: {
      os: { name: 'iOS', version: '18.1' },
      device: { model: 'iPhone 15' },
    },
    exception: { values: [{ type: 'TypeError' }] },
  });
  expect(
    event.exception.values[0].stacktrace.frames.at(-1).lineno,
  ).toBeGreaterThan(0);
});
