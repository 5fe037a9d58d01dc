import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { jest } from '@jest/globals';
import { Command } from 'commander';

import {
  OUTAGE_RECORD,
  recallRecord,
} from '../../../integration-cpsc/test/fake-feed';

import { addCsvCommands } from './csv';
import { addRecallCommands } from './recalls';

const folder = mkdtempSync(join(tmpdir(), 'check-commands-'));
const file = join(folder, 'input');
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => jest.restoreAllMocks());

async function run(content, ...args) {
  writeFileSync(file, content);
  const log = jest.spyOn(console, 'log').mockImplementation(() => {});
  const program = new Command();
  addCsvCommands(program);
  addRecallCommands(program);
  await program.parseAsync(args, { from: 'user' });
  return JSON.parse(log.mock.lastCall[0]);
}

test('check-csv asks for the date order, and takes it with a default module', async () => {
  const csv =
    'name,brand,model,serial,installed\nWater heater,A,1,S1,04/05/2010\nThing,A,2\nAgain,A,1,S1';
  await expect(run(csv, 'check-csv', file)).rejects.toThrow(
    /Row 2.*04\/05\/2010.*--dates/,
  );
  expect(
    await run(
      csv,
      'check-csv',
      file,
      '--dates',
      'day-first',
      '--module',
      'other',
    ),
  ).toMatchObject({
    assets: [
      { module: 'plumbing', installDate: '2010-05-04' },
      { module: 'other' },
    ],
    errors: [{ row: 4, message: expect.stringMatching(/Duplicate/) }],
  });
});

test('check-csv names a missing column', async () => {
  await expect(run('brand,serial\nA,1', 'check-csv', file)).rejects.toThrow(
    /no model column/,
  );
});

test('check-recalls prints matches, and never takes an outage for none', async () => {
  const args = [
    'check-recalls',
    '--from',
    file,
    '--brand',
    'Northwind',
    '--model',
    'NW80A-2',
  ];
  expect(await run(JSON.stringify([recallRecord()]), ...args)).toMatchObject({
    matches: [{ recallNumber: '99001' }],
  });
  await expect(run(JSON.stringify([OUTAGE_RECORD]), ...args)).rejects.toThrow(
    /failure/,
  );
  await expect(run('<Recalls />', ...args)).rejects.toThrow(/not JSON/);
});
