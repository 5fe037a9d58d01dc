import Share, { type ShareOptions } from 'react-native-share';

import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { DeviceError } from './DeviceError';
import { pathOfUri, uriOfPath } from './filePaths';
import { fileStore } from './fileStore';
import type { FileDescription } from './fileStore.types';
import { missingFile, safeFileName } from './fileStoreRules';

// Android lets other apps read from our cache folder only, and the copy carries the name that they show.
const OUTBOX = `${CachesDirectoryPath}/outbox`;

/** Offers a stored file to other apps, under the given name. Cancelling is no error. */
export function shareFile(key: string, file: FileDescription): Promise<void> {
  return shareFiles([{ ...file, key }]);
}

/** The same for several files, which need different names. */
export async function shareFiles(
  files: (FileDescription & { key: string })[],
): Promise<void> {
  // The last copies go only now, because their receiver may read them after the sheet has closed.
  if (await exists(OUTBOX)) await unlink(OUTBOX);
  await mkdir(OUTBOX);
  const urls: string[] = [];
  for (const { key, name } of files) {
    const stored = await fileStore.uri(key);
    if (!stored) throw missingFile();
    const copy = `${OUTBOX}/${safeFileName(name)}`;
    await copyFile(pathOfUri(stored), copy);
    urls.push(uriOfPath(copy));
  }
  await openSheet(
    urls.length > 1 ? { urls } : { url: urls[0], type: files[0]?.mime },
  );
}

/** Offers text as a message. The browser saves it as `<title>.txt`. */
export async function shareText(text: string, title: string): Promise<void> {
  await openSheet({ message: text, title, subject: title });
}

async function openSheet(options: ShareOptions): Promise<void> {
  try {
    await Share.open({ ...options, failOnCancel: false });
  } catch (error) {
    throw new DeviceError('failed', 'Sharing did not work. Try again.', error);
  }
}
