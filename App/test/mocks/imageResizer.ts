// Copies the file, and reports the size that a 4:3 photo would get.
import { fileURLToPath, pathToFileURL } from 'node:url';

import { disk, FOLDERS } from '../phone';

export default {
  createResizedImage: jest.fn(async (uri, width) => {
    const name = 'resized.jpeg';
    const path = `${disk.mkdtempSync(`${FOLDERS.caches}/`)}/${name}`;
    disk.copyFileSync(fileURLToPath(uri), path);
    const { size } = disk.statSync(path);
    return {
      path,
      uri: pathToFileURL(path).href,
      name,
      size,
      width,
      height: Math.round(width * 0.75),
    };
  }),
};
