import { Platform } from 'react-native';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { DeviceError } from './DeviceError';
import { mimeOf } from './mime';
import type { PickedFile, PickOptions } from './pickedFile.types';

const CAMERA_DENIED =
  'Camera access is off. Allow it in Settings, or choose a photo from your library.';

/** One full-size photo, or none if the user cancels. Throws a `DeviceError`. */
export async function takePhoto(): Promise<PickedFile[]> {
  // On iOS the picker does not check, and would show a black viewfinder.
  // Android hands over to the camera app, which needs no permission.
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  ) {
    throw new DeviceError('denied', CAMERA_DENIED);
  }
  return photosOf(
    await launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' }),
  );
}

/** Full-size photos from the library, or none if the user cancels. Throws a `DeviceError`. */
export async function pickPhotos({ multiple }: PickOptions = {}): Promise<
  PickedFile[]
> {
  return photosOf(
    await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: multiple ? 0 : 1,
      // Without this, iOS can hand over HEIC bytes under a .jpg name.
      assetRepresentationMode: 'compatible',
    }),
  );
}

function photosOf({
  assets = [],
  errorCode,
  errorMessage,
}: ImagePickerResponse): PickedFile[] {
  if (errorCode === 'permission')
    throw new DeviceError('denied', CAMERA_DENIED);
  if (errorCode === 'camera_unavailable') {
    throw new DeviceError(
      'unavailable',
      'This device has no camera. Choose a photo from your library.',
    );
  }
  const failure = new DeviceError(
    'failed',
    'The photo could not be opened. If it is only in the cloud, connect and try again.',
    errorMessage,
  );
  if (errorCode) throw failure;
  return assets.map(({ uri, fileName = 'photo.jpg', type, fileSize }) => {
    // A photo that iCloud could not deliver comes with an address, but no file and no size.
    if (!uri || !fileSize) throw failure;
    return {
      uri,
      name: fileName,
      mime: mimeOf(fileName, type),
      size: fileSize,
    };
  });
}
