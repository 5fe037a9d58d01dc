import axios, { isAxiosError } from 'axios';
import { createStore, get, promisifyRequest } from 'idb-keyval';

import { blobOfUri, releaseUri, uriOfBlob } from './browserFiles';
import type { FileStore } from './fileStore.types';
import { checkedKey, DownloadError, missingFile } from './fileStoreRules';
import { inertMimeOf } from './mime';

const files = createStore('home-equipment-files', 'files');

// One URI for each file, so that showing a photo again holds no second copy.
const shownUris = new Map<string, string>();

function forgetUris(prefix: string): void {
  for (const [key, uri] of shownUris) {
    if (key !== prefix && !key.startsWith(`${prefix}/`)) continue;
    shownUris.delete(key);
    releaseUri(uri);
  }
}

async function change(
  key: string,
  apply: (store: IDBObjectStore, key: string) => void,
): Promise<void> {
  const checked = checkedKey(key);
  await files('readwrite', store => {
    apply(store, checked);
    return promisifyRequest(store.transaction);
  });
  forgetUris(checked);
}

const save = (key: string, content: BlobPart): Promise<void> =>
  change(key, store =>
    store.put(new Blob([content], { type: inertMimeOf(key) }), key),
  );

const find = async (key: string): Promise<Blob | undefined> =>
  get<Blob>(checkedKey(key), files);

async function load(key: string): Promise<Blob> {
  const blob = await find(key);
  if (!blob) throw missingFile();
  return blob;
}

export const fileStore: FileStore = {
  // The bytes are read first because a picked File only points at the user's disk.
  keep: async (key, file) => save(key, await blobOfUri(file.uri).arrayBuffer()),

  async download(key, url, { headers, onProgress } = {}) {
    const { data } = await axios
      .get<Blob>(url, {
        headers,
        responseType: 'blob',
        onDownloadProgress: ({ progress }) => {
          if (progress !== undefined) onProgress?.(progress);
        },
      })
      .catch((error: unknown) => {
        throw new DownloadError(
          (isAxiosError(error) && error.response?.status) || null,
          error,
        );
      });
    await save(key, data);
  },

  write: (key, content) => save(key, content as BlobPart),

  read: async key => new Uint8Array(await (await load(key)).arrayBuffer()),

  exists: async key => (await find(key)) !== undefined,

  async uri(key) {
    const blob = await find(key);
    if (!blob) return null;
    const uri = shownUris.get(key) ?? uriOfBlob(blob);
    shownUris.set(key, uri);
    return uri;
  },

  remove: keyOrPrefix =>
    change(keyOrPrefix, (store, key) => {
      store.delete(key);
      store.delete(IDBKeyRange.bound(`${key}/`, `${key}/\uffff`));
    }),

  async appendTo(form, field, key, { name, mime }) {
    form.append(field, new Blob([await load(key)], { type: mime }), name);
  },
};
