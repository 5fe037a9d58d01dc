import { execFileSync } from 'node:child_process';

import { formatCents, parseCents } from '../money';

import { ageOf, formatAge } from './age';
import { isAtHomeBase } from './home-base';
import { scanPeriodStart, scanRefusal, trialDaysLeft } from './plans';

test.each([
  'Pacific/Honolulu',
  'America/Chicago',
  'UTC',
  'Asia/Kolkata',
  'Pacific/Auckland',
])('a calendar date keeps its day in %s', TZ => {
  // A process reads its time zone once, so each zone gets its own.
  const program = `import { addDays, daysBetween, formatDate, today } from './Data/lib/dates.ts';
      console.log([addDays('2027-01-01', 90), daysBetween('2027-03-01', '2027-04-10'), formatDate('2027-01-01'),
        formatDate('2019-06'), today(new Date(2027, 0, 1, 0, 5)), today(new Date(2027, 0, 1, 23, 55))].join('|'));`;
  const output = execFileSync(
    process.execPath,
    ['--import=tsx', '--input-type=module', '-e', program],
    {
      env: { ...process.env, TZ },
      encoding: 'utf8',
    },
  );
  expect(output.trim()).toBe(
    '2027-04-01|40|Jan 1, 2027|Jun 2019|2027-01-01|2027-01-01',
  );
});

test.each([
  [{ mfgDate: '2019-06', installDate: '2025-01-01' }, '7 years 7 months'],
  [{ mfgDate: '2019', installDate: null }, 'About 8 years'],
  [{ mfgDate: null, installDate: '2026-01-06' }, '1 year'],
  [{ mfgDate: null, installDate: null }, 'Unknown'],
])('the age of %j is %s', (dates, age) => {
  expect(
    formatAge(ageOf({ mfgDateSource: null, ...dates }, '2027-01-06')),
  ).toBe(age);
});

test('the trial runs for 30 days from its start', () => {
  const owner = { plan: 'free', trialStartedAt: '2027-01-01T12:00:00Z' };
  const moments = [
    '2027-01-01T12:00:01Z',
    '2027-01-31T11:59:59Z',
    '2027-01-31T12:00:00Z',
  ];
  expect(moments.map(now => trialDaysLeft(owner, new Date(now)))).toEqual([
    30, 1, 0,
  ]);
});

test("scans renew on the 1st in the owner's time zone", () => {
  const startIn = timeZone =>
    scanPeriodStart(
      { plan: 'pro', timeZone },
      new Date('2027-02-01T03:00:00Z'),
    );
  expect(['Pacific/Honolulu', 'Pacific/Auckland'].map(startIn)).toEqual([
    '2027-01-01',
    '2027-02-01',
  ]);
});

test('home base reaches 300 m', () => {
  const isNear = lat => isAtHomeBase({ lat: 45, lng: -93 }, { lat, lng: -93 });
  expect([45.00269, 45.00271].map(isNear)).toEqual([true, false]);
});

test('typed money is whole cents, or nothing', () => {
  expect(
    ['1,234.5', '-$20', '.07', '12,50', '1.234', ''].map(parseCents),
  ).toEqual([123450, -2000, 7, null, null, null]);
  expect(formatCents(-123456789)).toBe('-$1,234,567.89');
});

test("a nameplate waits for its own property's lock, and a receipt for any", () => {
  const now = new Date('2026-06-01T12:00:00Z');
  const reasonFor = (kind, trialStartedAt) =>
    scanRefusal(
      { plan: 'fleet', trialStartedAt, usage: { scans: 0, aiAssets: 0 } },
      { lockedAt: null },
      kind,
      now,
    )?.reason;
  const firstLock = '2025-01-01T12:00:00Z';
  expect(reasonFor('receipt', firstLock)).toBeUndefined();
  expect(reasonFor('nameplate', firstLock)).toBe('not_locked');
  expect(reasonFor('receipt', null)).toBe('not_locked');
});
