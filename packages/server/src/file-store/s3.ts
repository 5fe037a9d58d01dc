import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import {
  NoSuchKey,
  NotFound,
  S3,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import retry, { type Options } from 'p-retry';

import { notFound, Refusal } from '@home-equipment/data/refusal';

import type { DataFolder } from '../data-folder';
import { log } from '../log';
import type { Settings } from '../settings';

import type { FileStore } from './file-store';

// A download holds its connection for as long as its client takes, so a cap would let slow ones stall all others.
const AGENT = { maxSockets: Infinity };

// A busy store answers 500 or 503 and expects another try. The library makes none where the body is a stream.
const PUT_RETRIES: Options = {
  retries: 4,
  minTimeout: 200,
  randomize: true,
  shouldRetry: ({ error }) =>
    error instanceof S3ServiceException &&
    Number(error.$metadata.httpStatusCode) >= 500,
};

export function s3Client(settings: Settings): S3 {
  const {
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  // Given no keys, the library would go looking for some on the network.
  if (!accessKeyId || !secretAccessKey) {
    throw new Error(
      'Check the settings. S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  }
  // It is about the library's later releases, which an operator cannot choose.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  return new S3({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    ignoreConfiguredEndpointUrls: true,
    forcePathStyle: Boolean(settings.S3_ENDPOINT),
    credentials: { accessKeyId, secretAccessKey },
    // In its `auto` mode, which the environment could choose, it asks the network for its region.
    defaultsMode: 'standard',
    requestChecksumCalculation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 60_000,
      httpAgent: AGENT,
      httpsAgent: AGENT,
    },
  });
}

function refuse(error: Error): never {
  if (error instanceof NoSuchKey) throw notFound();
  // A refused HEAD request has a status and no message.
  const status =
    error instanceof S3ServiceException
      ? error.$metadata.httpStatusCode
      : undefined;
  log.error(
    { status, fault: error.message },
    'The file store failed. Check it, and the S3 settings',
  );
  throw new Refusal(
    503,
    'storage_unreachable',
    'The server cannot reach its file store. Try again shortly.',
  );
}

export function s3FileStore(settings: Settings, folder: DataFolder): FileStore {
  const s3 = s3Client(settings);
  const Bucket = settings.S3_BUCKET;

  const read: FileStore['read'] = async Key => {
    const { Body, ContentLength = 0 } = await s3
      .getObject({ Bucket, Key })
      .catch(refuse);
    return { stream: Body as Readable, size: ContentLength };
  };
  return {
    read,
    async put(Key, file) {
      const { size } = await stat(file);
      const send = () => {
        const Body = createReadStream(file);
        return s3
          .putObject({ Bucket, Key, Body, ContentLength: size })
          .finally(() => Body.destroy());
      };
      await retry(send, PUT_RETRIES).catch(refuse);
    },
    has: Key =>
      s3.headObject({ Bucket, Key }).then(
        () => true,
        (error: Error) => (error instanceof NotFound ? false : refuse(error)),
      ),
    withPath: (key, work) =>
      folder.withScratch(async scratch => {
        const copy = path.join(scratch, 'file');
        await pipeline((await read(key)).stream, createWriteStream(copy));
        return work(copy);
      }),
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key }).catch(refuse);
    },
  };
}
