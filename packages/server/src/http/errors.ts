import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { invalid, Refusal } from '@home-equipment/data/refusal';
import {
  ReaderError,
  type ReaderErrorCode,
} from '@home-equipment/label-reader';

import { isDiskFull, isUnreachable } from '../faults';
import { log, logFault } from '../log';

import { logContextOf } from './caller';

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
    return new Refusal(
      503,
      'storage_unreachable',
      'The server cannot reach its storage. Try again shortly.',
      STORAGE_RETRY_SECONDS,
    );
  }
  return new Refusal(
    500,
    'server_error',
    'Something went wrong on the server.',
  );
}

/** A refusal's message may quote what the user sent, so only its reason is logged. */
function logFailure(
  request: FastifyRequest,
  error: Error,
  { status, reason }: Refusal,
): void {
  const context = { ...logContextOf(request), status, reason };
  const isLimit = [408, 413, 429].includes(status) || reason === 'busy';
  if (isLimit) log.warn(context, 'A request met a limit');
  else if (status < 500) log.info(context, 'A request was refused');
  else if (error instanceof Refusal) log.error(context, 'A request failed');
  else logFault('A request failed', error, context);
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = asRefusal(error);
  const { status, reason, message, retryAfterSeconds } = refusal;
  logFailure(request, error, refusal);
  // The rest of a half-read upload would block its connection, and the next request on it.
  request.raw.unpipe().resume();
  if (status === 408) reply.header('connection', 'close');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.removeHeader('content-disposition');
  reply.code(status).type('application/json').send({ reason, message });
}
