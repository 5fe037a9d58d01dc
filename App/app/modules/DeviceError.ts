export type DeviceErrorReason = 'denied' | 'unavailable' | 'failed';

/** A device capability could not do its job. The message is written for the user. */
export class DeviceError extends Error {
  override readonly name = 'DeviceError';
  readonly reason: DeviceErrorReason;

  constructor(reason: DeviceErrorReason, message: string, cause?: unknown) {
    super(message, { cause });
    this.reason = reason;
  }
}
