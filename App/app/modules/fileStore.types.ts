import type { PickedFile } from './pickedFile.types';

export interface DownloadOptions {
  headers?: Record<string, string>;
  /** From 0 to 1. Not called when the server does not state the size. */
  onProgress?: (fraction: number) => void;
}

export interface FileDescription {
  name: string;
  mime: string;
}

/**
 * Durable private files, by relative key such as `<account>/<document>/0.jpg`.
 * A write replaces the file at its key, and a failed one leaves no partial file.
 * Store keys, never URIs: iOS moves the app's folder on every update.
 */
export interface FileStore {
  /** Copies the file, whose own URI stays usable. */
  keep(key: string, file: Pick<PickedFile, 'uri'>): Promise<void>;
  /** Throws a `DownloadError` when the server refuses or cannot be reached. */
  download(key: string, url: string, options?: DownloadOptions): Promise<void>;
  /** Text is written as UTF-8. */
  write(key: string, content: Uint8Array | string): Promise<void>;
  read(key: string): Promise<Uint8Array>;
  exists(key: string): Promise<boolean>;
  /** An `Image` source, or null if there is no such file. */
  uri(key: string): Promise<string | null>;
  /** Removes a file, or all files under a prefix such as `<account>`. A missing one is no error. */
  remove(keyOrPrefix: string): Promise<void>;
  /** Adds the file to a multipart upload without reading it into memory. */
  appendTo(
    form: FormData,
    field: string,
    key: string,
    as: FileDescription,
  ): Promise<void>;
}
