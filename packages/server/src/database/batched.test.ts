import { batched } from './batched';

function tableOf(rows) {
  const asked = [];
  async function select(db, { keys }) {
    asked.push([db.name, keys]);
    return rows.filter(row => keys.includes(row.key));
  }
  return { asked, find: batched(select, row => row.key) };
}

test('callers that ask together share a query, and each gets only its own rows', async () => {
  const rows = [
    { key: 'a', n: 1 },
    { key: 'b', n: 2 },
    { key: 'a', n: 3 },
  ];
  const { asked, find } = tableOf(rows);
  const db = { name: 'pool' };
  expect(
    await Promise.all(['a', 'none', 'b', 'a'].map(key => find(db, key))),
  ).toEqual([[rows[0], rows[2]], [], [rows[1]], [rows[0], rows[2]]]);
  expect(asked).toEqual([['pool', ['a', 'none', 'b']]]);
});

test('a transaction shares no query with the pool', async () => {
  const { asked, find } = tableOf([]);
  await Promise.all([find({ name: 'pool' }, 'a'), find({ name: 'tx' }, 'b')]);
  expect(asked).toEqual([
    ['pool', ['a']],
    ['tx', ['b']],
  ]);
});

test('a caller never gets the answer to a query that began before it asked', async () => {
  let rows = [{ key: 'session' }];
  const { promise: isRunning, resolve: onRun } = deferred();
  const { promise: mayAnswer, resolve: answer } = deferred();
  const find = batched(
    async () => {
      const snapshot = rows;
      onRun();
      await mayAnswer;
      return snapshot;
    },
    row => row.key,
  );
  const db = {};
  const early = find(db, 'session');
  await isRunning;
  rows = [];
  const late = find(db, 'session');
  answer();
  expect([await early, await late]).toEqual([[{ key: 'session' }], []]);
});

function deferred() {
  let resolve;
  const promise = new Promise(settle => (resolve = settle));
  return { promise, resolve };
}
