import { expect, test } from './fixtures';

test.use({ userAgent: 'Mozilla/5.0 (Linux; Android 16) Chrome/140.0 Mobile' });

test("a phone's browser offers the link to the app, and spends it only when told", async ({
  page,
  server,
  signIn,
}) => {
  await signIn({ email: 'phone@example.com' });
  const [, token] = /#token=(\S+)/.exec(server.printed.at(-1));
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  const leaving = new Promise<{ url: string }>(resolve =>
    devTools.once('Page.frameRequestedNavigation', resolve),
  );
  await expect(page.getByText('The link works once')).toBeVisible();
  await page.getByRole('button', { name: 'Open in the app' }).click();
  expect((await leaving).url).toBe(
    `intent://sign-in?server=${encodeURIComponent(server.url)}&token=${token}#Intent;scheme=homeequipment;package=com.homeequipment.app;end`,
  );

  await page
    .getByRole('button', { name: 'Sign in to this browser' })
    .dispatchEvent('click');
  await expect(
    page.getByRole('button', { name: 'Create property' }),
  ).toBeVisible();
});
