// Brings a file from elsewhere into the phone's own folders.
import {
  type DocumentPickerResponse,
  keepLocalCopy,
} from '@react-native-documents/picker';

import { downloadFile } from '@dr.pogodin/react-native-fs';

import type { DownloadOptions } from './fileStore.types';
import { DownloadError } from './fileStoreRules';
import { mimeOf } from './mime';
import type { PickedFile } from './pickedFile.types';

export function downloadTo(
  toFile: string,
  fromUrl: string,
  { headers, onProgress }: DownloadOptions,
): Promise<void> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl,
      toFile,
      headers,
      cacheable: false,
      connectionTimeout: 15_000,
      // An export is built while it is sent, so its first byte can be slow.
      readTimeout: 60_000,
      progressInterval: 100,
      progress: ({ bytesWritten, contentLength }) => {
        if (contentLength > 0) onProgress?.(bytesWritten / contentLength);
      },
      // When iOS could resume a broken download, it calls this and never settles the promise.
      resumable: () => reject(new DownloadError(null)),
    }).promise.then(
      ({ statusCode }) =>
        statusCode === 200 ? resolve() : reject(new DownloadError(statusCode)),
      (error: unknown) => reject(new DownloadError(null, error)),
    );
  });
}

// Android gives a content:// address with short-lived access, and iOS a copy that it soon removes.
export async function copyToCache({
  uri,
  name,
  type,
  size,
}: Pick<
  DocumentPickerResponse,
  'uri' | 'name' | 'type' | 'size'
>): Promise<PickedFile> {
  const shownName = name ?? 'document';
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: shownName.replace(/[^\w.-]/g, '_') }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return {
    uri: copy.localUri,
    name: shownName,
    mime: mimeOf(shownName, type),
    size: size ?? 0,
  };
}
