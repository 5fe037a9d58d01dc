import { existsSync } from 'node:fs';

import { switchDemoPlan } from '@home-equipment/data/api/billing';

import { startDemo } from '../scripts/demo/start-demo';

import { expect, test } from './fixtures';
import { openTab, press, see } from './steps';

test('the demo opens furnished, switches plans, and leaves nothing behind', async ({
  page,
}) => {
  test.slow();
  const demo = await startDemo(() => {});
  try {
    await page.goto(demo.signInLink);
    await see(page, 'Maple Street');
    await see(page, /^Warranty ends in \d+ days/);
    await press(page, /^Past equipment/);
    await see(page, 'Rheem Gas water heater');
    await press(page, 'Back');
    await press(page, /^Goodman Furnace/);
    await see(page, 'AI asset');
    await see(page, '16x25x1');
    await see(page, '0130F00008S');
    await openTab(page, 'Lifecycle');
    await see(page, /Every September.*Last done/);
    await openTab(page, 'Reminders');
    await see(page, 'Sweep off the leaves');
    await openTab(page, 'Settings');
    await press(page, /^Plan/);
    await press(page, /Switch to PRO/);
    await see(page, /Switch to Fleet/);
  } finally {
    await demo.stop();
  }
  expect(existsSync(demo.photoToScan)).toBe(false);
});

test('no other server lets a user switch plans', async ({ server }) => {
  const user = await server.newUser();
  const answer = await user.send(switchDemoPlan, { body: { plan: 'fleet' } });
  expect(answer.status).toBe(404);
});
