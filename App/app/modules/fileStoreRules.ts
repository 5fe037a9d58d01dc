import { DeviceError } from './DeviceError';

export class DownloadError extends Error {
  override readonly name = 'DownloadError';
  /** The server's HTTP status, or null if the connection failed. */
  readonly status: number | null;

  constructor(status: number | null, cause?: unknown) {
    super(
      status === null
        ? 'The download did not finish. Check your connection and try again.'
        : `The server did not send the file (error ${status}).`,
      { cause },
    );
    this.status = status;
  }
}

export function missingFile(): DeviceError {
  return new DeviceError('unavailable', 'This file is not on this device.');
}

/** The key without a trailing slash. Refuses one that could lead out of the store. */
export function checkedKey(key: string): string {
  const trimmed = key.replace(/\/$/, '');
  if (trimmed.split('/').some(step => /^\.{0,2}$|[\\\0]/.test(step))) {
    throw new Error(`Not a file key: ${JSON.stringify(key)}`);
  }
  return trimmed;
}

// A name holds 255 bytes, and a character takes up to 4.
const NAME_CHARACTERS = 60;

/** A user's title as a name that every file system takes. A long one keeps its start and extension. */
export function safeFileName(name: string): string {
  const plain = name
    .replace(/[\\/:*?"<>|%#\p{Cc}]/gu, '_')
    .replace(/^[.\s]+/, '');
  const extension = /\.\w{1,5}$/.exec(plain)?.[0] ?? '';
  const stem = [...plain.slice(0, plain.length - extension.length)];
  return (stem.slice(0, NAME_CHARACTERS).join('') || 'file') + extension;
}
