import { connectInMemory } from '../../test/data/sqlite';

import { openDatabase } from './database';

test('reads leave together, and none sees half of a transaction', async () => {
  const connection = connectInMemory('turns');
  let [underWay, most] = [0, 0];
  const database = await openDatabase({
    ...connection,
    run(statement, params) {
      most = Math.max(most, ++underWay);
      return connection.run(statement, params).finally(() => underWay--);
    },
  });
  const count = async () =>
    (await database.sql('SELECT * FROM settings')).length;
  const addTwo = (name, failure?) =>
    database.transaction(async sql => {
      for (const suffix of 'ab')
        await sql("INSERT INTO settings VALUES (?, '0')", [name + suffix]);
      if (failure) throw failure;
    });

  const results = await Promise.all([
    count(),
    addTwo('kept'),
    count(),
    count(),
    count(),
    addTwo('undone', new Error('No.')).catch(error => error.message),
    count(),
  ]);
  expect(results).toEqual([0, undefined, 2, 2, 2, 'No.', 2]);
  expect(most).toBe(3);
});
