import { z } from 'zod';

import { isTab, ROUTE_NAMES, ROUTES } from '@app/routes';

import { addressOf, stateAt } from './addresses';

const inTab = (tab, pages, ...modals) => ({
  routes: [
    {
      name: 'Tabs',
      state: {
        routes: [
          { name: tab, state: { routes: [{ name: `${tab}Start` }, ...pages] } },
        ],
      },
    },
    ...modals,
  ],
});

function sample(schema) {
  if (schema instanceof z.ZodOptional) return sample(schema.unwrap());
  if (schema instanceof z.ZodEnum) return schema.options.at(-1);
  return schema.type === 'number' ? 7 : 'a/b;c=d ü?';
}

test.each(ROUTE_NAMES.filter(name => !isTab(name) && name !== 'Shop'))(
  '%s opens again from its address',
  name => {
    const params = Object.fromEntries(
      Object.entries(ROUTES[name].params).map(([key, one]) => [
        key,
        sample(one),
      ]),
    );
    const address = addressOf(inTab('Settings', [{ name, params }]));
    expect(address).toMatch(/^\/settings\/\w/);
    expect(addressOf(stateAt(address))).toBe(address);
  },
);

test('an address holds the trail and its ids, and no free text', () => {
  const asset = { name: 'Asset', params: { assetId: 'a/1', tab: 'service' } };
  const request = { assetId: 'a/1', type: 'quote' };
  const address = addressOf(
    inTab('Reminders', [asset], {
      name: 'Request',
      params: { ...request, message: 'The key is under the mat' },
    }),
  );
  expect(address).toBe(
    '/reminders/asset/a%2F1;tab=service/request/a%2F1/quote',
  );
  expect(stateAt(`${address};message=Pay`)).toEqual(
    inTab('Reminders', [asset], { name: 'Request', params: request }),
  );
});

test.each([
  ['/', '/'],
  ['/sign-in', '/'],
  ['/settings/?from=mail', '/settings'],
  ['/settings/partners/constructor', '/settings/partners'],
  ['/asset', '/'],
  ['/module/garage', '/'],
  ['/asset/1;tab=nothing', '/asset/1'],
  ['/document/1;page=-2', '/document/1'],
  ['/shopping-list/shop/retailer/filter', '/shopping-list'],
])('%s opens %s', (typed, opened) => {
  expect(addressOf(stateAt(typed))).toBe(opened);
});
