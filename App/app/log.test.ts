import { Refusal } from '@home-equipment/data/refusal';

import { DeviceError } from '@app/modules/DeviceError';

import { logAsText, logFailure, logUncaughtErrors } from './log';

test("it holds kinds, codes and places in the code, and none of the user's words", async () => {
  void logFailure(
    'POST /api/sync',
    new Refusal(403, 'read_only', 'SECRET is read-only'),
  );
  void logFailure(
    'Buying',
    new DeviceError('failed', 'SECRET', {
      code: 'network-error',
      message: 'SECRET',
    }),
  );
  void logFailure('Saving', new TypeError('No SECRET:1:2\n at SECRET:3:4'));
  void logFailure('Saving', 'SECRET');
  const text = await logAsText();
  expect(text).not.toContain('SECRET');
  expect(text).toMatch(
    /^com.homeequipment.app@1.2.3\+45 on iOS 18.1, iPhone 15/,
  );
  expect(text).toContain('POST /api/sync: Error 403 read_only\n');
  expect(text).toContain('Buying: DeviceError failed, from network-error\n');
  expect(text).toMatch(/Saving: TypeError at log.test.ts:\d+:\d+/);
});

test('it stays small, and a failure that repeats does not push the others out', async () => {
  const refusal = new Refusal(503, 'busy', '');
  for (let step = 0; step < 210; step++)
    void logFailure(`Step ${step}`, refusal);
  for (let time = 0; time < 300; time++) void logFailure('Again', refusal);
  const lines = (await logAsText()).match(/(?<=Z ).*(?=:)/g);
  expect(lines).toHaveLength(200);
  expect([lines[0], lines.at(-1)]).toEqual(['Step 11', 'Again']);
});

test('a crash is written down before the system ends the app', async () => {
  const original = ErrorUtils.getGlobalHandler();
  const ended = new Promise(end =>
    ErrorUtils.setGlobalHandler((_, isFatal) => end(isFatal)),
  );
  logUncaughtErrors();
  ErrorUtils.getGlobalHandler()(new RangeError('x'), true);
  expect(await ended).toBe(true);
  ErrorUtils.setGlobalHandler(original);
  expect(await logAsText()).toContain('Uncaught: RangeError');
});
