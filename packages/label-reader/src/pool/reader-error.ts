export type ReaderErrorCode =
  /** The file is missing, or may not be opened. */
  | 'unreadable'
  | 'unsupported'
  | 'corrupt'
  | 'encrypted'
  | 'too_large'
  /** The queue is full; `retryAfterSeconds` is set. */
  | 'busy'
  | 'timeout'
  /** The reader crashed or was closed; the file may be fine. */
  | 'failed';

/** A refusal or failure whose message can be shown to the user. */
export class ReaderError extends Error {
  override readonly name = 'ReaderError';
  readonly code: ReaderErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(
    code: ReaderErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}
