import { FILE_TYPES } from '@home-equipment/data/file-types';

import { blobOfUri, chooseFiles } from './browserFiles';
import type { PickedFile, PickOptions } from './pickedFile.types';

export function pickDocuments({ multiple }: PickOptions = {}): Promise<
  PickedFile[]
> {
  return chooseFiles({
    accept: Object.keys(FILE_TYPES)
      .map(extension => `.${extension}`)
      .join(),
    multiple,
  });
}

export function pickCsv(): Promise<PickedFile[]> {
  return chooseFiles({ accept: '.csv,.tsv,.txt,.xlsx,text/csv' });
}

export async function readPickedFile(file: PickedFile): Promise<Uint8Array> {
  return new Uint8Array(await blobOfUri(file.uri).arrayBuffer());
}
