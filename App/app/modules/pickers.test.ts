import { keepLocalCopy } from '@react-native-documents/picker';

import { nativePicker } from '../../test/mocks/imagePicker';
import { phone } from '../../test/phone';

import { pickPhotos, takePhoto } from './camera';
import { pickCsv, pickDocuments, readPickedFile } from './filePicker';

test.each([takePhoto, pickPhotos, pickDocuments, pickCsv])(
  '%p gives nothing on cancel',
  async pick => {
    expect(await pick()).toEqual([]);
  },
);

test("corrects the iOS picker's name for JPEG", async () => {
  phone.willPickPhotos({ mime: 'image/jpg', content: 'plate' });
  expect(await takePhoto()).toMatchObject([
    { name: 'photo.jpg', mime: 'image/jpeg', size: 5 },
  ]);
});

test('says why there is no camera', async () => {
  phone.hasCamera = false;
  await expect(takePhoto()).rejects.toMatchObject({ reason: 'unavailable' });
  phone.cameraAllowed = false;
  await expect(takePhoto()).rejects.toMatchObject({ reason: 'denied' });
});

test("reports the picker's own failure", async () => {
  nativePicker.launchImageLibrary.mockImplementationOnce((_, done) =>
    done({ errorCode: 'others' }),
  );
  await expect(pickPhotos()).rejects.toMatchObject({ reason: 'failed' });
});

test('reads a picked file, and takes its type from its name if the system gives none', async () => {
  phone.willPickDocuments({
    name: 'Units #2 (50%).CSV',
    content: 'brand,model',
  });
  const [file] = await pickCsv();
  expect(file).toMatchObject({
    name: 'Units #2 (50%).CSV',
    mime: 'text/csv',
    size: 11,
  });
  expect(Buffer.from(await readPickedFile(file)).toString()).toBe(
    'brand,model',
  );
});

test('says so when a cloud file cannot be copied', async () => {
  phone.willPickDocuments({});
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([
      { status: 'error', sourceUri: '', copyError: 'offline' },
    ]);
  await expect(pickDocuments()).rejects.toThrow('download it first');
});
