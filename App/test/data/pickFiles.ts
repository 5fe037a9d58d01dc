import { mimeOf } from '@app/modules/mime';

import { phone } from '../phone';

/** Files as a picker would give them. */
export function pickFiles(name: string, content?: Uint8Array) {
  phone.willPickPhotos({ name, content, mime: mimeOf(name) });
  return phone.photoChoices.pop();
}
