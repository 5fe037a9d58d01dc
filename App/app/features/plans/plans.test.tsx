import { Linking, Platform } from 'react-native';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  getStores,
  recordPurchase,
  switchDemoPlan,
} from '@home-equipment/data/api/billing';
import { Refusal } from '@home-equipment/data/refusal';

import InterfaceProvider from '@app/components/InterfaceProvider';

import {
  FakeServer,
  makeAccount,
  renderWithData,
  storeFor,
} from '../../../test/data/renderWithData';
import { phone } from '../../../test/phone';

import { BillingContext } from './billing';
import useClaimPurchases from './hooks/useClaimPurchases';
import { createLocalBilling } from './localBilling';
import PlansScreen from './screens/PlansScreen';

const WAIT = { timeout: 20_000 };
const find = text => screen.findByText(text, {}, WAIT);
jest.setTimeout(90_000);

afterEach(() => jest.restoreAllMocks());

function serverWith(shop) {
  const server = new FakeServer(makeAccount({ plan: 'free' }));
  server.on(getStores, () => ({
    productIds: { pro: 'pro', fleet: 'fleet' },
    ...shop,
  }));
  return server;
}

async function openPlans(shop) {
  const server = serverWith(shop);
  phone.storeProducts = [{ id: 'pro', title: 'PRO', displayPrice: '$4.99' }];
  await renderWithData(PlansScreen, { server, wrapper: InterfaceProvider });
  return server;
}

test('a store purchase is finished only once the server has recorded it', async () => {
  const server = await openPlans({ stores: ['apple', 'google'] });
  server.on(recordPurchase, () => {
    throw new Refusal(422, 'unknown_purchase', 'Not confirmed.');
  });
  await fireEvent.press(await find('Upgrade to PRO'));
  await find('Not confirmed.');
  expect(phone.purchases).toMatchObject([{ finished: false }]);

  server.on(recordPurchase, () => ({ plan: 'pro' }));
  await fireEvent.press(await find('Upgrade to PRO'));
  await find('You are on PRO.');
  expect(phone.purchases).toMatchObject([{ finished: true }]);
});

test.each([
  ['ios', 'https://apps.apple.com/account/subscriptions'],
  ['android', 'https://play.google.com/store/account/subscriptions'],
] as const)(
  'on %s, a price has its period, terms, privacy policy and a way to manage it',
  async (system, manageUrl) => {
    jest.replaceProperty(Platform, 'OS', system);
    const opened = jest
      .spyOn(Linking, 'openURL')
      .mockClear()
      .mockResolvedValue(true);
    const termsUrl = 'https://example.com/terms';
    const privacyUrl = 'https://example.com/privacy';
    await openPlans({ stores: ['apple', 'google'], termsUrl, privacyUrl });
    await find('$4.99 a month');
    for (const row of ['Terms of use', 'Privacy policy', 'Manage subscription'])
      await fireEvent.press(await find(row));
    await waitFor(() =>
      expect(opened.mock.calls.flat()).toEqual([
        termsUrl,
        privacyUrl,
        manageUrl,
      ]),
    );
  },
);

test('nothing is sold that the server cannot verify', async () => {
  await openPlans({ stores: [] });
  await find(/operator sets your plan/);
  expect(screen.queryByText('Upgrade to PRO')).toBeNull();
});

test('local billing fails, cancels or succeeds on demand, without the server', async () => {
  const server = new FakeServer(makeAccount({ plan: 'free' }));
  const billing = createLocalBilling((await storeFor(server)).store);
  const wrapper = ({ children }) => (
    <InterfaceProvider>
      <BillingContext value={billing}>{children}</BillingContext>
    </InterfaceProvider>
  );
  await renderWithData(PlansScreen, { server, wrapper });
  billing.outcome = 'failure';
  await fireEvent.press(await find('Upgrade to Fleet'));
  await find('The test purchase failed.');
  billing.outcome = 'cancel';
  expect(await billing.purchase('fleet')).toBe('cancelled');
  expect(await billing.getPlan()).toBe('free');

  billing.outcome = 'success';
  await fireEvent.press(await find('Upgrade to Fleet'));
  await find('Switch to PRO');
  expect(await billing.restore()).toBe('fleet');
  expect(server.callsTo(recordPurchase)).toEqual([]);
});

test.each(['ios', 'android'] as const)(
  'on %s, unfinished purchases are claimed at launch, past one that is refused',
  async system => {
    jest.replaceProperty(Platform, 'OS', system);
    const server = serverWith({ stores: ['apple', 'google'] });
    server.on(recordPurchase, ({ body }) => {
      if (body.token === 'ours') return { plan: 'pro' };
      throw new Refusal(409, 'purchase_in_use', 'Not yours.');
    });
    phone.purchases = [
      { productId: 'pro', token: 'old', finished: true },
      { productId: 'fleet', token: 'theirs', finished: false },
      { productId: 'pro', token: 'ours', finished: false },
    ];
    const Launch = () => void useClaimPurchases();
    await renderWithData(Launch, { server });
    await waitFor(() => expect(phone.purchases[2].finished).toBe(true), WAIT);
    expect(phone.purchases[1].finished).toBe(false);
    expect(server.callsTo(recordPurchase)).toHaveLength(2);
  },
);

test('the demo switches to any plan, and has no store', async () => {
  const server = await openPlans({ stores: [], isDemo: true });
  server.on(switchDemoPlan, ({ body }) => {
    server.account = makeAccount({ ...server.account.user, ...body });
    return body;
  });
  await fireEvent.press(await find('Switch to Fleet'));
  await find('You are on Fleet.');
  await find('Switch to Free');
  expect(screen.queryByText('Restore purchases')).toBeNull();
});
