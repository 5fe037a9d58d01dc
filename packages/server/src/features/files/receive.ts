import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { MAX_PHOTOS_PER_DOCUMENT } from '@home-equipment/data/api/files';
import { extensionOfName } from '@home-equipment/data/file-types';
import { LIMITS } from '@home-equipment/data/limits';
import { Refusal } from '@home-equipment/data/refusal';
import { type TakeTurn, takeTurns } from '@home-equipment/label-reader';

import { type Environment, readSettings } from '../../settings';

/** Room for the multipart headers around a file of the largest size. */
const ENVELOPE_BYTES = 64 * 1024;

const MOST_IN_FLIGHT = 32;

const settings = z.object({
  UPLOAD_STALL_SECONDS: z.coerce.number().positive().default(60),
});

function tooLarge(): Refusal {
  return new Refusal(
    413,
    'too_large',
    `A document can be at most ${LIMITS.documentBytes / 2 ** 20} MB.`,
  );
}

/** The size of a request's files, going by its header. */
export function declaredBytes(request: FastifyRequest): number {
  const bytes = Number(request.headers['content-length'] ?? 0) - ENVELOPE_BYTES;
  if (bytes > LIMITS.documentBytes) throw tooLarge();
  return Math.max(0, bytes);
}

async function saveParts(
  request: FastifyRequest,
  folder: string,
): Promise<string[]> {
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
      // A text file is known only by its extension.
      const ext = extensionOfName(part.filename);
      const file = path.format({
        dir: folder,
        name: `part-${paths.length}`,
        ext,
      });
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

export interface Reception {
  /** Refuses an account's upload while too many others are on their way. */
  inFlight: TakeTurn;
  /** Streams a request's files into a folder, and gives their paths. */
  receiveFiles(request: FastifyRequest, folder: string): Promise<string[]>;
}

export function openReception(env: Environment): Reception {
  const { UPLOAD_STALL_SECONDS } = readSettings(settings, env);
  return {
    inFlight: takeTurns({
      places: Infinity,
      placesEach: MOST_IN_FLIGHT,
      waitingLimit: 0,
      refusal: () =>
        new Refusal(
          429,
          'rate_limited',
          `At most ${MOST_IN_FLIGHT} uploads can be on their way at once.`,
          5,
        ),
    }),
    async receiveFiles(request, folder) {
      const { raw, socket } = request;
      try {
        return await new Promise((resolve, reject) => {
          raw.setTimeout(UPLOAD_STALL_SECONDS * 1000, () =>
            reject(
              new Refusal(
                408,
                'upload_stalled',
                'The upload stalled. Send it again.',
              ),
            ),
          );
          saveParts(request, folder).then(resolve, reject);
        });
      } finally {
        socket.setTimeout(0);
      }
    },
  };
}
