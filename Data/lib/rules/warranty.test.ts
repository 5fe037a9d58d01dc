import { phoneIn } from './warranty';

test.each([
  ['Rheem, (800) 555-0100, claim 4471', '(800) 555-0100'],
  ['Policy 123456789012, call 1-800-555-0100', '1-800-555-0100'],
  ['+44 20 7946 0958', '+44 20 7946 0958'],
  ['claims@example.com', undefined],
])('the number to call in %s', (contact, phone) => {
  expect(phoneIn(contact)).toBe(phone);
});
