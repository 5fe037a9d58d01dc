import { ReaderError } from '@home-equipment/label-reader';

import { prepare } from './prepare';

test('each of several photos is a task of its own, ahead of the joining', async () => {
  const tasks = [];
  const reader = {
    async run(task, input, { account }) {
      tasks.push([task, input.path ?? input.paths, account]);
      return input.outPath;
    },
  };
  await prepare({ reader }, 'ann', ['a', 'b'], 'out');
  expect(tasks).toEqual([
    ['preparePage', 'a', 'ann'],
    ['preparePage', 'b', 'ann'],
    ['prepareUpload', ['a.page', 'b.page'], 'ann'],
  ]);
});

test('a file that outlasts the time limit is refused for good, and a busy reader is not', async () => {
  const failing = code => ({
    reader: { run: () => Promise.reject(new ReaderError(code, code)) },
  });
  await expect(
    prepare(failing('timeout'), 'ann', ['a'], 'out'),
  ).rejects.toMatchObject({ status: 422 });
  await expect(
    prepare(failing('busy'), 'ann', ['a'], 'out'),
  ).rejects.toMatchObject({ code: 'busy' });
});
