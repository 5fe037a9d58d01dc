import { requestSignIn, signInWithCode } from '@home-equipment/data/api/auth';

import { request, startTestServer } from '../../../test/harness';

import { reviewAccountOf } from './review-account';

const email = 'review@example.com';
const code = '8301745592610473';

test('the review account signs in again and again, with no mail, and its code opens nothing else', async () => {
  const server = await startTestServer({
    REVIEW_EMAIL: 'Review@example.com',
    REVIEW_CODE: code,
  });
  const send = (endpoint, body) => request(server.url, endpoint, { body });
  try {
    const printed = server.printed.length;
    expect((await send(requestSignIn, { email })).status).toBe(200);
    expect(server.printed).toHaveLength(printed);
    // Enough wrong codes to lock any other address for the day.
    for (let guess = 0; guess < 26; guess++)
      expect(
        (await send(signInWithCode, { email, code: '000000' })).status,
      ).toBe(guess < 25 ? 400 : 429);
    const first = await send(signInWithCode, { email, code });
    const second = await send(signInWithCode, { email, code });
    expect(first.body.account.user.email).toBe(email);
    expect(second.body.account.user.id).toBe(first.body.account.user.id);

    const other = 'someone@example.com';
    await send(requestSignIn, { email: other });
    expect((await send(signInWithCode, { email: other, code })).status).toBe(
      400,
    );
  } finally {
    await server.stop();
  }
}, 120_000);

test('there is none unless the operator sets an address and a long code', () => {
  expect(reviewAccountOf({})).toBeNull();
  expect(() => reviewAccountOf({ REVIEW_EMAIL: email })).toThrow('together');
  expect(() =>
    reviewAccountOf({ REVIEW_EMAIL: email, REVIEW_CODE: '123456' }),
  ).toThrow('16 to 40');
});
