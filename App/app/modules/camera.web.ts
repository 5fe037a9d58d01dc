import { chooseFiles } from './browserFiles';
import type { PickedFile, PickOptions } from './pickedFile.types';

const accept = 'image/*,.heic,.heif';

export function takePhoto(): Promise<PickedFile[]> {
  return chooseFiles({ accept, capture: 'environment' });
}

export function pickPhotos({ multiple }: PickOptions = {}): Promise<
  PickedFile[]
> {
  return chooseFiles({ accept, multiple });
}
