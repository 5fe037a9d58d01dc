import { isSamePurchase, suggestAsset, suggestCategory } from './receipts';

test('a duplicate has the same day and total at the same vendor', () => {
  const one = { vendor: 'The Home Depot', date: '2026-03-14', totalCents: 99 };
  expect(isSamePurchase(one, { ...one, vendor: 'HOME DEPOT #28' })).toBe(true);
  expect(isSamePurchase(one, { ...one, vendor: "Lowe's" })).toBe(false);
  expect(isSamePurchase(one, { ...one, totalCents: -99 })).toBe(false);
});

test('an asset is suggested only where one fits', () => {
  const assets = [
    { id: 'a', systemType: 'Water heater', codes: ['XE50M06', '40'] },
    { id: 'b', systemType: 'Water heater', codes: ['Unknown', ''] },
    { id: 'c', systemType: 'Dishwasher', codes: [] },
  ];
  expect(suggestAsset('Anode for xe50-m06', assets)).toBe('a');
  expect(suggestAsset('DISHWASHER HOSE 40.00', assets)).toBe('c');
  expect(suggestAsset('Water heater flush', assets)).toBeNull();
});

test('a repair that lists supplies is a repair', () => {
  expect(suggestCategory('Repair of blower\nFilter 12.00')).toBe('repairs');
  expect(suggestCategory('Coffee 3.00')).toBeNull();
});
