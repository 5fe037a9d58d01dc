import { Refusal } from '@home-equipment/data/refusal';

import { logFault } from '../../log';
import { type Environment, readSettings } from '../../settings';
import { reviewAccountOf } from '../auth/review-account';

import { openEnvironment } from './app-store-environment';
import { appStoreSettings } from './settings';
import { type StoreClient, unknownPurchase } from './store-client';

// The sandbox numbers its transactions apart, so its ids could meet real ones.
const TEST_MARK = 'sandbox:';

/** Tries the server's own environment first, and then the sandbox, where App Review buys. */
export async function openAppStore(env: Environment): Promise<StoreClient> {
  const settings = readSettings(appStoreSettings, env);
  const own = await openEnvironment(settings, settings.APP_STORE_ENVIRONMENT);
  const testers = [...settings.APP_STORE_TESTERS, reviewAccountOf(env)?.email];
  const sandbox = await openEnvironment(settings, 'Sandbox');

  return {
    async referenceOf(token, buyerEmail) {
      const [real, test] = await Promise.allSettled([
        own.subscriptionIdOf(token),
        sandbox.subscriptionIdOf(token),
      ]);
      if (real.status === 'fulfilled') return real.value;
      if (test.status === 'rejected') {
        logFault("A purchase failed Apple's verification", real.reason, {
          asSandbox: (test.reason as Error).message,
        });
        throw unknownPurchase();
      }
      // A test purchase is free, and anyone with a TestFlight build can make one.
      if (!testers.includes(buyerEmail))
        throw new Refusal(
          422,
          'test_purchase',
          'This was a test purchase, and nothing was charged. The server takes those only from the testers that its operator has named.',
        );
      return TEST_MARK + test.value;
    },
    lookUp: reference =>
      reference.startsWith(TEST_MARK)
        ? sandbox.lookUp(reference.slice(TEST_MARK.length))
        : own.lookUp(reference),
  };
}
