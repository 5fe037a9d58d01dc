import 'fake-indexeddb/auto';

import { pickedFileOf } from './browserFiles';
import { fileStore } from './fileStore.web';

const textOf = async key => Buffer.from(await fileStore.read(key)).toString();

test('keeps a picked file', async () => {
  await fileStore.keep(
    'kept/0.jpg',
    pickedFileOf(new Blob(['plate']), 'plate.jpg'),
  );
  expect(await textOf('kept/0.jpg')).toBe('plate');
});

test('gives one URI for a file until it is replaced', async () => {
  await fileStore.write('shown/0.jpg', 'first');
  const uri = await fileStore.uri('shown/0.jpg');
  expect(await fileStore.uri('shown/0.jpg')).toBe(uri);
  await fileStore.write('shown/0.jpg', 'second');
  expect(await fileStore.uri('shown/0.jpg')).not.toBe(uri);
});

test('removes a prefix but not its longer neighbour', async () => {
  await fileStore.write('me/1/0.jpg', 'x');
  await fileStore.write('me2/1/0.jpg', 'x');
  await fileStore.remove('me');
  expect(await fileStore.uri('me/1/0.jpg')).toBeNull();
  expect(await fileStore.exists('me2/1/0.jpg')).toBe(true);
});
