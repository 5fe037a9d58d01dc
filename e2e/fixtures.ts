import { expect, test as base } from '@playwright/test';

import { requestSignIn, SIGN_IN_PAGE } from '@home-equipment/data/api/auth';

import {
  HOME,
  request,
  startTestServer,
} from '../packages/server/test/harness';

export { expect };

/** A real server for each worker, and a browser that stands at the test properties' home base. */
export const test = base.extend({
  serverEnv: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverEnv }, use) => {
      const server = await startTestServer(serverEnv);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  geolocation: { latitude: HOME.lat, longitude: HOME.lng },
  permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  async page({ page, server }, use) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    await use(page);
    server.setDaysAhead(0);
    expect(errors).toEqual([]);
  },
  /** Opens the app through the user's sign-in link. */
  signIn: ({ page, server }, use) =>
    use(async ({ email }) => {
      await request(server.url, requestSignIn, { body: { email } });
      const [token] = /#token=\S+/.exec(server.printed.at(-1));
      await page.goto(SIGN_IN_PAGE + token);
    }),
});
