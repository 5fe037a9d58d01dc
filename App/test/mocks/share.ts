import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { disk, FOLDERS, phone } from '../phone';

export default {
  open: jest.fn(async ({ url, type, message }) => {
    const file = url && fileURLToPath(url);
    // The library's Android file provider serves the cache folder only.
    if (file && !file.startsWith(FOLDERS.caches))
      throw new Error('Failed to find configured root');
    phone.shared.push(
      file
        ? {
            name: path.basename(file),
            mime: type,
            content: disk.readFileSync(file) as Buffer,
          }
        : { message },
    );
    return { success: true, message: '' };
  }),
};
