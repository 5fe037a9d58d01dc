import { takeTurns } from './turns';

const open = places =>
  takeTurns({ places, waitingLimit: 10, refusal: () => new Error('Full') });

test('accounts alternate, whoever queued first', async () => {
  const takeTurn = open(1);
  const order = [];
  await Promise.all(
    [...'aaaabbc'].map(account =>
      takeTurn({ account }, async () => order.push(account)),
    ),
  );
  expect(order.join('')).toBe('abcabaa');
});

test('work that is abandoned while it waits never starts, and frees its place', async () => {
  const takeTurn = open(1);
  const leaving = new AbortController();
  const started = [];
  const run = (name, signal) =>
    takeTurn({ account: 'a', signal }, async () => started.push(name));
  const all = [run('first'), run('left', leaving.signal), run('last')];
  leaving.abort(new Error('Left'));
  const [, left] = await Promise.allSettled(all);
  expect(left.reason.message).toBe('Left');
  expect(started).toEqual(['first', 'last']);
});
