import { fireEvent, screen } from '@testing-library/react-native';

import { getStores, recordPurchase } from '@home-equipment/data/api/billing';
import { Refusal } from '@home-equipment/data/refusal';

import InterfaceProvider from '@app/components/InterfaceProvider';
import { storePurchases } from '@app/modules/storePurchases';

import {
  FakeServer,
  makeAccount,
  renderWithData,
  storeFor,
} from '../../../test/data/renderWithData';

import { BillingContext } from './billing';
import { createLocalBilling } from './localBilling';
import PlansScreen from './screens/PlansScreen';

const WAIT = { timeout: 20_000 };
const find = text => screen.findByText(text, {}, WAIT);
jest.setTimeout(90_000);

async function openWithStore(stores) {
  const server = new FakeServer(makeAccount({ plan: 'free' }));
  const finish = jest.fn();
  server.on(getStores, () => ({
    stores,
    productIds: { pro: 'pro', fleet: 'fleet' },
  }));
  jest
    .spyOn(storePurchases, 'products')
    .mockResolvedValue([{ id: 'pro', displayPrice: '$4.99' }]);
  jest.spyOn(storePurchases, 'buy').mockResolvedValue({
    status: 'purchased',
    purchase: { store: 'apple', token: 'signed', finish },
  });
  await renderWithData(PlansScreen, { server, wrapper: InterfaceProvider });
  return { server, finish };
}

test('a store purchase is finished only once the server has recorded it', async () => {
  const { server, finish } = await openWithStore(['apple', 'google']);
  server.on(recordPurchase, () => {
    throw new Refusal(422, 'unknown_purchase', 'Not confirmed.');
  });
  await fireEvent.press(await find('Upgrade to PRO'));
  await find('Not confirmed.');
  expect(finish).not.toHaveBeenCalled();

  server.on(recordPurchase, () => ({ plan: 'pro' }));
  await fireEvent.press(await find('Upgrade to PRO'));
  await find('You bought PRO.');
  expect(finish).toHaveBeenCalledTimes(1);
});

test('nothing is sold that the server cannot verify', async () => {
  await openWithStore([]);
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
