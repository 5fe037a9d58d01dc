import { captureException, init } from '@sentry/react-native';

import { reportError, startCrashReports } from './crashReports';

test('stays off without a DSN', () => {
  startCrashReports('');
  reportError(new Error('x'));
  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

test('sends the kind of error and its place in the code, and no user content', () => {
  startCrashReports('https://key@sentry.test/1');
  const { beforeSend } = jest.mocked(init).mock.lastCall[0];
  const frame = {
    filename: 'app:///main.jsbundle',
    function: 'save',
    lineno: 1,
    colno: 2,
  };
  const sent = beforeSend(
    {
      type: undefined,
      message: 'SECRET',
      user: { email: 'SECRET' },
      request: { url: 'SECRET' },
      extra: { body: 'SECRET' },
      tags: { screen: 'SECRET' },
      breadcrumbs: [{ message: 'SECRET' }],
      contexts: {
        device: { name: 'SECRET', model: 'Pixel' },
        route: { params: 'SECRET' },
      },
      exception: {
        values: [
          {
            type: 'TypeError',
            value: 'SECRET',
            mechanism: { type: 'onerror', data: { url: 'SECRET' } },
            stacktrace: { frames: [{ ...frame, vars: { serial: 'SECRET' } }] },
          },
        ],
      },
    },
    {},
  );
  expect(JSON.stringify(sent)).not.toContain('SECRET');
  expect(sent).toMatchObject({
    exception: {
      values: [{ type: 'TypeError', stacktrace: { frames: [frame] } }],
    },
  });
});
