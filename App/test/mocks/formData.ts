import { fileURLToPath } from 'node:url';

import { disk } from '../phone';

/** Node's FormData, taught React Native's `{ uri, name, type }` parts, so that an upload sends real bytes. */
export class PhoneFormData extends FormData {
  append(field, part, ...rest) {
    if (!part?.uri) return super.append(field, part, ...rest);
    const content = disk.readFileSync(fileURLToPath(part.uri));
    super.append(field, new Blob([content], { type: part.type }), part.name);
  }
}
