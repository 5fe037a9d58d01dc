import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { invalid, Refusal } from '@home-equipment/data/refusal';
import {
  ReaderError,
  type ReaderErrorCode,
} from '@home-equipment/label-reader';

import { describeFault, isDiskFull, isUnreachable, rootCause } from '../faults';

const READER_STATUS: Partial<Record<ReaderErrorCode, number>> = {
  unsupported: 415,
  corrupt: 422,
  encrypted: 422,
  too_large: 413,
};

const STORAGE_RETRY_SECONDS = 5;

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    return invalid(
      error.validation.map(({ instancePath, message = 'Invalid' }) => ({
        path: instancePath.split('/').filter(Boolean),
        message,
      })),
    );
  }
  if (error.statusCode && error.statusCode < 500) {
    return new Refusal(
      error.statusCode,
      error.statusCode === 413 ? 'too_large' : 'invalid',
      error.message,
    );
  }
  if (isDiskFull(error)) {
    console.error(describeFault(error));
    return new Refusal(
      507,
      'disk_full',
      "The server's disk is full. Nothing was saved.",
    );
  }
  if (error instanceof ReaderError) {
    return new Refusal(
      READER_STATUS[error.code] ?? 503,
      error.code,
      error.message,
      error.retryAfterSeconds,
    );
  }

  if (isUnreachable(error)) {
    console.error(describeFault(error));
    return new Refusal(
      503,
      'storage_unreachable',
      'The server cannot reach its storage. Try again shortly.',
      STORAGE_RETRY_SECONDS,
    );
  }
  console.error(rootCause(error).stack);
  return new Refusal(
    500,
    'server_error',
    'Something went wrong on the server.',
  );
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, reason, message, retryAfterSeconds } = asRefusal(error);
  // The rest of a half-read upload would block its connection, and the next request on it.
  request.raw.unpipe().resume();
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.removeHeader('content-disposition');
  reply.code(status).type('application/json').send({ reason, message });
}
