import { downloadFile } from '@dr.pogodin/react-native-fs';

import { FOLDERS, phone } from '../../test/phone';

import { pickPhotos } from './camera';
import { fileStore } from './fileStore';
import { safeFileName } from './fileStoreRules';
import { shareFile, shareText } from './share';

const textOf = async key => Buffer.from(await fileStore.read(key)).toString();
const URL = 'https://server.test/file';

test('keeps a picked photo whose name needs percent-encoding, and leaves the original', async () => {
  phone.willPickPhotos({ name: 'Łódź 100%.jpg', content: 'plate' });
  const [photo] = await pickPhotos();
  await fileStore.keep('me/doc/0.jpg', photo);
  expect(await textOf('me/doc/0.jpg')).toBe('plate');
  expect(phone.files(FOLDERS.temporary)).toHaveLength(1);
});

test('writes every byte value, and replaces a file', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  await fileStore.write('a/b', 'first');
  await fileStore.write('a/b', bytes);
  expect([...(await fileStore.read('a/b'))]).toEqual([...bytes]);
});

test('says when a file is missing', async () => {
  expect(await fileStore.exists('a')).toBe(false);
  expect(await fileStore.uri('a')).toBeNull();
  await expect(fileStore.read('a')).rejects.toThrow('not on this device');
});

test('removes a prefix but not its longer neighbour', async () => {
  for (const key of ['me/1/0.jpg', 'me/2/0.jpg', 'me2/1/0.jpg'])
    await fileStore.write(key, 'x');
  await fileStore.remove('me/');
  await fileStore.remove('nobody');
  expect(phone.files()).toEqual(['me2/1/0.jpg']);
});

test.each(['', '/', '..', 'a/../../b', '/a', 'a//b', 'a\\b'])(
  'refuses the key %j',
  async key => {
    await expect(fileStore.remove(key)).rejects.toThrow('Not a file key');
    await expect(fileStore.write(key, 'x')).rejects.toThrow('Not a file key');
  },
);

test('adds a file to an upload', async () => {
  await fileStore.write('a/0.jpg', 'plate');
  const form = new FormData();
  await fileStore.appendTo(form, 'file', 'a/0.jpg', {
    name: 'p.jpg',
    mime: 'image/jpeg',
  });
  const part = form.get('file') as File;
  expect([part.name, part.type, await part.text()]).toEqual([
    'p.jpg',
    'image/jpeg',
    'plate',
  ]);
});

describe('download', () => {
  test('reports progress', async () => {
    phone.fetch = async () =>
      new Response('manual', { headers: { 'content-length': '6' } });
    const onProgress = jest.fn();
    await fileStore.download('a/0.pdf', URL, { onProgress });
    expect(await textOf('a/0.pdf')).toBe('manual');
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('keeps nothing of a refusal', async () => {
    phone.fetch = async () => new Response('expired', { status: 403 });
    await expect(fileStore.download('a/0.pdf', URL)).rejects.toMatchObject({
      status: 403,
    });
    expect(phone.files()).toEqual([]);
  });

  test('leaves the old file whole when the connection breaks', async () => {
    await fileStore.write('a/0.pdf', 'old');
    async function* broken() {
      yield Buffer.from('half');
      throw new Error('reset');
    }
    phone.fetch = async () => new Response(broken());
    await expect(fileStore.download('a/0.pdf', URL)).rejects.toMatchObject({
      status: null,
    });
    expect(await textOf('a/0.pdf')).toBe('old');
    expect(phone.files(FOLDERS.temporary)).toEqual([]);
  });

  test('fails instead of hanging when iOS offers to resume', async () => {
    jest.mocked(downloadFile).mockImplementationOnce(({ resumable }) => {
      resumable({ jobId: 1 });
      return { jobId: 1, promise: new Promise(() => {}) };
    });
    await expect(fileStore.download('a/0.pdf', URL)).rejects.toThrow(
      'did not finish',
    );
  });
});

describe('sharing', () => {
  test('offers a copy under its title, and keeps only the latest copy', async () => {
    await fileStore.write('a/0', 'ledger');
    await shareFile('a/0', { name: 'first.csv', mime: 'text/csv' });
    await shareFile('a/0', { name: '12 Elm St #2/3.csv', mime: 'text/csv' });
    expect(phone.shared[1]).toEqual({
      name: '12 Elm St _2_3.csv',
      mime: 'text/csv',
      content: Buffer.from('ledger'),
    });
    expect(phone.files(FOLDERS.caches)).toHaveLength(1);
  });

  test('offers text', async () => {
    await shareText('Filter 16x25x1', 'Parts');
    expect(phone.shared).toEqual([{ message: 'Filter 16x25x1' }]);
  });

  test('shortens a long name and keeps its extension', () => {
    const name = safeFileName(`${'🔥'.repeat(200)}.pdf`);
    expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    expect(name).toMatch(/🔥\.pdf$/u);
    expect(safeFileName('..')).toBe('file');
  });
});
