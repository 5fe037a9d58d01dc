import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { FastifyRequest } from 'fastify';

import { MAX_PHOTOS_PER_DOCUMENT } from '@home-equipment/data/api/files';
import { LIMITS } from '@home-equipment/data/limits';
import { Refusal } from '@home-equipment/data/refusal';

/** Room for the multipart headers around a file of the largest size. */
const ENVELOPE_BYTES = 64 * 1024;

function tooLarge(): Refusal {
  return new Refusal(
    413,
    'too_large',
    `A document can be at most ${LIMITS.documentBytes / 2 ** 20} MB.`,
  );
}

/** Streams a request's files into a folder, and gives their paths. */
export async function receiveFiles(
  request: FastifyRequest,
  folder: string,
): Promise<string[]> {
  if (
    Number(request.headers['content-length']) >
    LIMITS.documentBytes + ENVELOPE_BYTES
  )
    throw tooLarge();
  const paths: string[] = [];
  let received = 0;
  async function* counted(
    chunks: AsyncIterable<Buffer>,
  ): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      received += chunk.length;
      if (received > LIMITS.documentBytes) throw tooLarge();
      yield chunk;
    }
  }

  const limits = {
    files: MAX_PHOTOS_PER_DOCUMENT,
    fileSize: Infinity,
    fields: 10,
  };
  try {
    for await (const part of request.files({ limits })) {
      const file = path.join(folder, `part-${paths.length}`);
      paths.push(file);
      await pipeline(part.file, counted, createWriteStream(file));
    }
  } catch (error) {
    const { code, syscall } = error as NodeJS.ErrnoException;
    if (error instanceof Refusal || syscall) throw error;
    if (code === 'FST_FILES_LIMIT') {
      throw new Refusal(
        413,
        'too_large',
        `A document can be made of at most ${MAX_PHOTOS_PER_DOCUMENT} photos.`,
      );
    }
    throw new Refusal(
      400,
      'invalid',
      'The upload is cut short, or is not multipart form data.',
    );
  }
  if (!paths.length)
    throw new Refusal(400, 'invalid', 'The upload holds no file.');
  return paths;
}
