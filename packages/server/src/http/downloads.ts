import type { Readable } from 'node:stream';

import type { FastifyReply } from 'fastify';

import { safeFileName } from '@home-equipment/data/words';

import { logFault } from '../log';

import { logContextOf } from './caller';

export interface Download {
  /** May hold a user's text. */
  name: string;
  mime: string;
  body: Readable | Buffer | string;
  size?: number;
}

/** Every file leaves this way, as an attachment in a sandbox, so none can run as a page of our origin. */
export function sendDownload(
  reply: FastifyReply,
  { name, mime, body, size }: Download,
): FastifyReply {
  const safeName = safeFileName(name);
  // Once an answer has begun, a failure can only break it off, so the log must say why.
  if (typeof body === 'object' && 'pipe' in body)
    body.on('error', error =>
      logFault('A download failed', error, logContextOf(reply.request)),
    );
  if (size !== undefined) reply.header('content-length', size);
  return reply
    .type(mime)
    .header(
      'content-disposition',
      `attachment; filename*=UTF-8''${encodeURIComponent(safeName)}`,
    )
    .header('content-security-policy', "default-src 'none'; sandbox")
    .send(body);
}
