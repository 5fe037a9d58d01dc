import { addDays, formatDate, todayIn } from '@home-equipment/data/dates';

import {
  recallRecord,
  startFakeFeed,
} from '../packages/integration-cpsc/test/fake-feed';
import { runRecallCheck } from '../packages/server/src/features/recalls/daily-check';
import { createMailer } from '../packages/server/src/mail';
import { startMailbox } from '../packages/server/test/mailbox';

import { expectAccessible } from './accessibility';
import { expect, test } from './fixtures';
import { press, see, shown } from './steps';

test.use({ timezoneId: 'UTC' });

test('acceptance 5: Done logs the service and moves the due date on', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  const home = await user.newProperty();
  const asset = await user.newAsset(home, { name: 'Basement furnace' });
  await user.newAsset(home, { systemType: 'Water heater', mfgDate: '2016-04' });
  await user.create('lifecycleTask', {
    propertyId: home.id,
    assetId: asset.id,
    title: 'Change the filter',
    intervalDays: 90,
    lastDoneAt: '2025-01-01',
  });
  await signIn(user);
  await page.getByRole('tab', { name: 'Reminders' }).click();
  await see(page, /Due Apr 1, 2025 · \d+ (days|years) overdue/);

  // A Done that is taken back must not swallow the next one's log entry.
  await press(page, 'Mark done: Change the filter');
  await press(page, 'Undo');
  await see(page, /Due Apr 1, 2025/);
  await press(page, 'Mark done: Change the filter');
  const today = todayIn('UTC', new Date());
  await expect(
    shown(page, `Due ${formatDate(addDays(today, 90))} · in 90 days`).first(),
  ).toBeVisible();
  await expect
    .poll(() => user.list('serviceEntry'))
    .toMatchObject([
      { assetId: asset.id, date: today, description: 'Change the filter' },
    ]);

  await page
    .getByRole('button', { name: /Acme Water heater/ })
    .first()
    .click();
  await expect(shown(page, 'Typical life').first()).toBeVisible();
  await press(page, /^Flush the tank/);
  await page.getByLabel('Last done', { exact: true }).fill(addDays(today, 1));
  await press(page, 'Save');
  await see(page, 'Enter today or an earlier day');
  await page.getByLabel('Last done', { exact: true }).fill('2025-02-03');
  await press(page, 'Save');
  await see(page, /Last done Feb 3, 2025/);
});

test('acceptance 6: a quote request is sent, and with no network fails with Retry', async ({
  page,
  context,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  const partner = await user.create('partner', {
    name: 'Lakeside Heating',
    trade: 'HVAC',
    phone: '555-0100',
    email: 'office@example.com',
  });
  await user.newAsset(await user.newProperty(), {
    name: 'Basement furnace',
    partnerId: partner.id,
  });
  await signIn(user);
  await press(page, /Basement furnace/);
  await see(page, 'Serviced by Lakeside Heating');

  // Sign-in needs the printed link, so mail goes out by SMTP only from here on.
  const mailbox = await startMailbox();
  const printing = server.services.mailer;
  server.services.mailer = createMailer(mailbox.env, () => {});
  try {
    await press(page, 'Request quote');
    await expect(
      page.getByRole('button', { name: 'Send request' }),
    ).toBeInViewport({ ratio: 1 });
    await expectAccessible(page, 'Asset', 'request sheet');
    await page.getByLabel('Message').fill('The blower rattles');
    await press(page, 'Send request');
    await expect(shown(page, /^Sent$/)).toHaveCount(1);
    expect(mailbox.received).toHaveLength(1);
    expect(mailbox.received[0].text).toContain('The blower rattles');

    await context.setOffline(true);
    await press(page, 'Request service');
    await press(page, 'Send request');
    await see(page, /^Failed$/);
    await context.setOffline(false);
    await page.reload();
    await see(page, /^Failed$/);
    await expectAccessible(page, 'Asset', 'failed request');
    expect(mailbox.received).toHaveLength(1);

    await press(page, 'Retry');
    await expect(shown(page, /^Sent$/)).toHaveCount(2);
    expect(mailbox.received).toHaveLength(2);
    await press(page, /Quote request/);
    await shown(page, 'Mark acknowledged').click();
    await see(page, /^Acknowledged$/);
  } finally {
    server.services.mailer = printing;
    await mailbox.close();
  }
});

test('acceptance 10: the daily check puts a recall banner on Home and the card', async ({
  page,
  server,
  signIn,
}) => {
  const user = await server.newUser({ plan: 'pro' });
  await user.newAsset(await user.newProperty(), {
    name: 'Basement furnace',
    brand: 'Northwind',
    model: 'NW80A-060',
  });
  const feed = await startFakeFeed([recallRecord()]);
  await runRecallCheck(server.services, { feedUrl: feed.url }).finally(
    feed.close,
  );

  await signIn(user);

  const banner = shown(page, 'Basement furnace may be affected by a recall');
  await expect(banner).toBeVisible();
  await press(page, 'What to do');
  await see(page, /Remedy: Stop using the furnace/);
  await see(page, /Check the serial number against the notice/);
  await expect(banner).toBeVisible();
  await press(page, 'Dismiss');
  await expect(banner).toHaveCount(0);
  await expect
    .poll(() => user.list('recall'))
    .toMatchObject([{ dismissed: true }]);

  await press(page, 'Back');
  await see(page, /Recalls last checked/);
});
