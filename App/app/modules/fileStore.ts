import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import { v4 as uuid } from 'uuid';

import { pathOfUri, uriOfPath } from './filePaths';
import type { FileStore } from './fileStore.types';
import { checkedKey, missingFile } from './fileStoreRules';
import { downloadTo } from './localCopies';

const pathOf = (key: string): string =>
  `${DocumentDirectoryPath}/files/${checkedKey(key)}`;

async function existingPathOf(key: string): Promise<string> {
  const path = pathOf(key);
  if (!(await exists(path))) throw missingFile();
  return path;
}

async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** Fills a temporary file and renames it, so that a key never holds half a file. */
async function replace(
  key: string,
  fill: (draft: string) => Promise<void>,
): Promise<void> {
  const path = pathOf(key);
  const draft = `${TemporaryDirectoryPath}/${uuid()}.part`;
  try {
    await fill(draft);
    await mkdir(path.slice(0, path.lastIndexOf('/')));
    // iOS refuses to move onto an existing file.
    await removePath(path);
    await moveFile(draft, path);
  } finally {
    await removePath(draft);
  }
}

export const fileStore: FileStore = {
  keep: (key, file) =>
    replace(key, draft => copyFile(pathOfUri(file.uri), draft)),

  download: (key, url, options = {}) =>
    replace(key, draft => downloadTo(draft, url, options)),

  write: (key, content) =>
    replace(key, draft =>
      typeof content === 'string'
        ? writeFile(draft, content, 'utf8')
        : writeFile(draft, fromByteArray(content), 'base64'),
    ),

  read: async key =>
    toByteArray(await readFile(await existingPathOf(key), 'base64')),

  exists: async key => exists(pathOf(key)),

  uri: async key =>
    (await exists(pathOf(key))) ? uriOfPath(pathOf(key)) : null,

  remove: async keyOrPrefix => removePath(pathOf(keyOrPrefix)),

  async appendTo(form, field, key, { name, mime }) {
    // React Native's FormData takes this shape in place of a Blob, and reads the file natively.
    const part = {
      uri: uriOfPath(await existingPathOf(key)),
      name,
      type: mime,
    };
    form.append(field, part as unknown as Blob);
  },
};
