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
