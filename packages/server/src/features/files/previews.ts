import path from 'node:path';

import {
  type FileVariant,
  PREVIEW_EDGES,
} from '@home-equipment/data/entities/document';
import { Refusal } from '@home-equipment/data/refusal';
import { type Caller, takeTurns } from '@home-equipment/label-reader';

import type { Services } from '../../services';

import { variantKey } from './keys';

// Before the reader's own queue, so that a hundred previews do not fetch a hundred originals at once.
const fewAtATime = takeTurns({
  places: Infinity,
  placesEach: 3,
  waitingLimit: 400,
  refusal: () =>
    new Refusal(
      503,
      'busy',
      'Many previews are being made. Try again shortly.',
      10,
    ),
});

async function makePreview(
  { files, folder, reader }: Services,
  fileKey: string,
  variant: keyof typeof PREVIEW_EDGES,
  caller: Caller,
): Promise<void> {
  const key = variantKey(fileKey, variant);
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
}

/** The key of a file's variant. A preview is made when it is first asked for, and kept. */
export async function ensureVariant(
  services: Services,
  fileKey: string,
  variant: FileVariant,
  caller: Caller,
): Promise<string> {
  const key = variantKey(fileKey, variant);
  if (variant !== 'original' && !(await services.files.has(key)))
    await fewAtATime(caller, () =>
      makePreview(services, fileKey, variant, caller),
    );
  return key;
}
