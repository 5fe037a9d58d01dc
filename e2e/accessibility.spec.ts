import { expect, test } from '@playwright/test';

import { faultsOf } from './accessibility';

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
