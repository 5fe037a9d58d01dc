import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { disk, FOLDERS, phone } from '../phone';

export default {
  open: jest.fn(async ({ url, urls = url ? [url] : [], type, message }) => {
    if (!urls.length) phone.shared.push({ message });
    for (const file of urls.map(one => fileURLToPath(one))) {
      // The library's Android file provider serves the cache folder only.
      if (!file.startsWith(FOLDERS.caches))
        throw new Error('Failed to find configured root');
      phone.shared.push({
        name: path.basename(file),
        mime: type,
        content: disk.readFileSync(file) as Buffer,
      });
    }
    return { success: true, message: '' };
  }),
};
