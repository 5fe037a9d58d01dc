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
export async function shareFile(
  key: string,
  { name, mime }: FileDescription,
): Promise<void> {
  const stored = await fileStore.uri(key);
  if (!stored) throw missingFile();
  // The last copy goes only now, because its receiver may read it after the sheet has closed.
  if (await exists(OUTBOX)) await unlink(OUTBOX);
  await mkdir(OUTBOX);
  const copy = `${OUTBOX}/${safeFileName(name)}`;
  await copyFile(pathOfUri(stored), copy);
  await openSheet({ url: uriOfPath(copy), type: mime });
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
