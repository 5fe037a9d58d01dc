// What went wrong beneath a failure: the disk, the database, or something else.
type Fault = Error & { code?: string };

// Node's codes and PostgreSQL's. The image library and the database driver give some faults no code.
const DISK_FULL = /^(ENOSPC|EDQUOT|53100) |No space left on device/;
const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|08...|57P0.|53300|3D000) |Connection terminated|is not queryable|timeout exceeded when trying to connect/;

/** Only this is fit to log: a failed query's own message holds the user's data. */
export function rootCause(error: unknown): Fault {
  const fault = error as Fault;
  return fault.cause ? rootCause(fault.cause) : fault;
}

function summary(error: unknown): string {
  const { code = '', message } = rootCause(error);
  return `${code} ${message}`;
}

export const isDiskFull = (error: unknown): boolean =>
  DISK_FULL.test(summary(error));

export const isUnreachable = (error: unknown): boolean =>
  UNREACHABLE.test(summary(error));

/** One line for the operator. */
export function describeFault(error: unknown): string {
  const root = rootCause(error);
  const detail = root.message || root.code;
  if (isDiskFull(root)) return `The disk is full (${detail}).`;
  // Any wrapper but a failed query knows better what went wrong, as the recall feed's does.
  if (root !== error && !('query' in (error as Error)))
    return (error as Error).message;
  return isUnreachable(root)
    ? `The database or file store cannot be reached (${detail}).`
    : root.message;
}

export function noSpace(message: string): Fault {
  return Object.assign(new Error(message), { code: 'ENOSPC' });
}
