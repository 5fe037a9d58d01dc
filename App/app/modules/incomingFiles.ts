// Files that reach the app without its picker: from "Open in" or the share sheet, and from a web address.
import { Linking } from 'react-native';

import {
  CachesDirectoryPath,
  read,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as uuid } from 'uuid';

import { PDF_MIME } from '@home-equipment/data/file-types';

import { DeviceError } from './DeviceError';
import { pathOfUri, uriOfPath } from './filePaths';
import { copyToCache, downloadTo } from './localCopies';
import type { PickedFile } from './pickedFile.types';

// iOS puts a copy in the app's inbox. On Android, MainActivity adds the name and type to the address.
const IOS_FILE = /^file:\/\/.*\/Inbox\/([^/]+)$/;
const ANDROID_FILE = /^(content:\/\/[^#]+)#name=([^&]*)&type=(.*)$/;

/** The PDF standard lets other bytes come before the header. */
const PDF_HEADER_WITHIN = 1024;

// The system repeats the address that launched the app, also after a sign-out.
let hasReadLaunchAddress = false;

const sizeOf = async (path: string): Promise<number> => (await stat(path)).size;

async function fileAt(address: string): Promise<PickedFile | null> {
  const inInbox = IOS_FILE.exec(address)?.[1];
  const [, uri = address, name = inInbox, type = ''] =
    ANDROID_FILE.exec(address) ?? [];
  if (name === undefined) return null;
  const file = await copyToCache({
    uri,
    name: decodeURIComponent(name) || null,
    type: decodeURIComponent(type),
    size: null,
  });
  if (inInbox) await unlink(pathOfUri(address)).catch(() => undefined);
  return { ...file, size: await sizeOf(pathOfUri(file.uri)) };
}

/** Hands over each file that another app opens in this one. Returns the way to stop. */
export function watchIncomingFiles(
  onFile: (file: PickedFile) => void,
  onError: (error: DeviceError) => void,
): () => void {
  function receive(address: string | null | undefined): void {
    fileAt(address ?? '').then(
      file => file && onFile(file),
      (cause: unknown) =>
        onError(
          new DeviceError(
            'failed',
            'That file could not be opened. Save it to your files, then add it from the asset.',
            cause,
          ),
        ),
    );
  }
  if (!hasReadLaunchAddress) Linking.getInitialURL().then(receive, () => {});
  hasReadLaunchAddress = true;
  const subscription = Linking.addEventListener('url', ({ url }) =>
    receive(url),
  );
  return () => subscription.remove();
}

/** Fetches a PDF straight from its site. Throws, with a message for the user, where the address holds none. */
export async function downloadPdf(
  url: string,
  name: string,
): Promise<PickedFile> {
  const path = `${CachesDirectoryPath}/${uuid()}.pdf`;
  try {
    await downloadTo(path, url, {});
    const start = await read(path, PDF_HEADER_WITHIN, 0, 'ascii');
    if (!start.includes('%PDF-'))
      throw new DeviceError(
        'failed',
        'That address is a web page, not a PDF. Open the manual itself, then save it.',
      );
  } catch (error) {
    await unlink(path).catch(() => undefined);
    throw error;
  }
  return {
    uri: uriOfPath(path),
    name,
    mime: PDF_MIME,
    size: await sizeOf(path),
  };
}
