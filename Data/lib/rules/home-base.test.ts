import { isAtHomeBase, isFitToLock } from './home-base';
import { scanRefusal } from './plans';

const HOME = { lat: 45, lng: -93 };

test('an approximate position locks nothing, and is at home as far as its accuracy reaches', () => {
  const twoKilometresOff = { ...HOME, lat: 45.018 };
  expect(
    [300, 301].map(accuracyMeters => isFitToLock({ ...HOME, accuracyMeters })),
  ).toEqual([true, false]);
  expect(
    [20, 3000].map(accuracyMeters =>
      isAtHomeBase(HOME, { ...twoKilometresOff, accuracyMeters }),
    ),
  ).toEqual([false, true]);
});

test('a lock that waits for its sync counts as a lock, but revives no trial', () => {
  const usage = { scans: 0, aiAssets: 0 };
  const reason = (trialStartedAt, place) =>
    scanRefusal(
      { plan: 'free', trialStartedAt, usage },
      { lockedAt: null, ...place },
      'nameplate',
      new Date('2026-05-01'),
    )?.reason;
  expect(reason(null, { lat: null, lng: null })).toBe('not_locked');
  expect(reason(null, HOME)).toBeUndefined();
  expect(reason('2026-01-01T00:00:00Z', HOME)).toBe('trial_ended');
});
