import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { NotFound, S3 } from '@aws-sdk/client-s3';

import type { DataFolder } from '../data-folder';
import type { Settings } from '../settings';

import type { FileStore } from './file-store';

export function s3FileStore(settings: Settings, folder: DataFolder): FileStore {
  const {
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = settings;
  // Given no keys, the library would go looking for some on the network.
  if (!accessKeyId || !secretAccessKey) {
    throw new Error(
      'Check the settings. S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  }
  const s3 = new S3({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    forcePathStyle: Boolean(settings.S3_ENDPOINT),
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
    requestChecksumCalculation: 'WHEN_REQUIRED',
  });

  const read: FileStore['read'] = async Key => {
    const { Body, ContentLength = 0 } = await s3.getObject({ Bucket, Key });
    return { stream: Body as Readable, size: ContentLength };
  };
  return {
    read,
    async put(Key, file) {
      const { size } = await stat(file);
      await s3.putObject({
        Bucket,
        Key,
        Body: createReadStream(file),
        ContentLength: size,
      });
    },
    async has(Key) {
      try {
        await s3.headObject({ Bucket, Key });
        return true;
      } catch (error) {
        if (error instanceof NotFound) return false;
        throw error;
      }
    },
    withPath: (key, work) =>
      folder.withScratch(async scratch => {
        const copy = path.join(scratch, 'file');
        await pipeline((await read(key)).stream, createWriteStream(copy));
        return work(copy);
      }),
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
