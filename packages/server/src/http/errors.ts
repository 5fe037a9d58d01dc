import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { invalid, Refusal } from '@home-equipment/data/refusal';
import {
  ReaderError,
  type ReaderErrorCode,
} from '@home-equipment/label-reader';

const READER_STATUS: Partial<Record<ReaderErrorCode, number>> = {
  unsupported: 415,
  corrupt: 422,
  encrypted: 422,
  too_large: 413,
};

// Node's codes and PostgreSQL's.
const DISK_FULL = /^(ENOSPC|EDQUOT|53100)$/;
const UNREACHABLE =
  /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|08...|57P0.|3D000)$/;

function rootCause(error: Error): Error & { code?: string } {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ReaderError) {
    return new Refusal(
      READER_STATUS[error.code] ?? 503,
      error.code,
      error.message,
      error.retryAfterSeconds,
    );
  }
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

  // Only the cause is logged: a failed query's own message holds the user's data.
  const cause = rootCause(error);
  console.error(cause.stack);
  if (DISK_FULL.test(cause.code ?? '')) {
    return new Refusal(
      507,
      'disk_full',
      "The server's disk is full. Nothing was saved.",
    );
  }
  if (
    UNREACHABLE.test(cause.code ?? '') ||
    cause.message.startsWith('Connection terminated')
  ) {
    return new Refusal(
      503,
      'storage_unreachable',
      'The server cannot reach its storage. Try again shortly.',
    );
  }
  return new Refusal(
    500,
    'server_error',
    'Something went wrong on the server.',
  );
}

export function sendError(
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, reason, message, retryAfterSeconds } = asRefusal(error);
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.removeHeader('content-disposition');
  reply.code(status).type('application/json').send({ reason, message });
}
