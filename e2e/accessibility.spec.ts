import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { faultsOf } from './accessibility';

// A browser opens the shop in a tab of its own.
const ONLY_ON_PHONES = ['Shop'];

function namesIn(folder, file, name) {
  const root = path.join(import.meta.dirname, folder);
  return readdirSync(root, { recursive: true })
    .filter(one => file.test(one))
    .flatMap(one => [
      ...readFileSync(path.join(root, one), 'utf8').matchAll(name),
    ])
    .map(match => match[1]);
}

test('every registered screen has an accessibility check', () => {
  const registered = namesIn(
    '../App/app/features',
    /index\.ts$/,
    /name: '(\w+)',\s+component:/g,
  );
  const checked = namesIn(
    '.',
    /\.spec\.ts$/,
    /expectAccessible\(\s*\w+,\s*'(\w+)'/g,
  );
  expect(registered).toContain('Home');
  expect(registered.filter(name => !checked.includes(name))).toEqual(
    ONLY_ON_PHONES,
  );
});

test('the check finds faint text, a small target and text that is cut off', async ({
  page,
}) => {
  await page.setContent(`
    <p style="color: #bbb">Faint</p>
    <button style="width: 30px; height: 44px">Go</button>
    <div style="overflow: hidden"><div dir="auto" style="width: 900px">Wide</div></div>`);
  const faults = (await faultsOf(page)).join('\n');
  expect(faults).toContain('color-contrast');
  expect(faults).toContain('target of 30 × 44: Go');
  expect(faults).toContain('cut off at the side: Wide');
});
