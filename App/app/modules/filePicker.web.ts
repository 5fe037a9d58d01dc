import { blobOfUri, chooseFiles } from './browserFiles';
import type { PickedFile, PickOptions } from './pickedFile.types';

export function pickDocuments({ multiple }: PickOptions = {}): Promise<
  PickedFile[]
> {
  return chooseFiles({
    accept: 'application/pdf,image/*,.heic,.heif',
    multiple,
  });
}

export function pickCsv(): Promise<PickedFile[]> {
  return chooseFiles({ accept: '.csv,.tsv,.txt,text/csv' });
}

export async function readPickedFile(file: PickedFile): Promise<Uint8Array> {
  return new Uint8Array(await blobOfUri(file.uri).arrayBuffer());
}
