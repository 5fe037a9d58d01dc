import path from 'node:path';

import {
  type FileVariant,
  PREVIEW_EDGES,
} from '@home-equipment/data/entities/document';
import type { Caller } from '@home-equipment/label-reader';

import type { Services } from '../../services';

import { variantKey } from './keys';

/** The key of a file's variant. A preview is made when it is first asked for, and kept. */
export async function ensureVariant(
  { files, folder, reader }: Services,
  fileKey: string,
  variant: FileVariant,
  caller: Caller,
): Promise<string> {
  const key = variantKey(fileKey, variant);
  if (variant === 'original' || (await files.has(key))) return key;
  await folder.withScratch(async scratch => {
    const outPath = path.join(scratch, 'preview.jpg');
    await files.withPath(fileKey, original =>
      reader.run(
        'renderPreview',
        {
          path: original,
          page: 1,
          maxEdge: PREVIEW_EDGES[variant],
          outPath,
        },
        caller,
      ),
    );
    await files.put(key, outPath);
  });
  // The original may have been deleted meanwhile, and its sweep has passed.
  if (!(await files.has(fileKey))) await files.remove(key);
  return key;
}
