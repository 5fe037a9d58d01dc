import { fileURLToPath, pathToFileURL } from 'node:url';

import { disk, FOLDERS, phone } from '../phone';

const source = file =>
  jest.requireActual(
    `../../../node_modules/@react-native-documents/picker/src/${file}`,
  );
export const { errorCodes, isErrorWithCode } = source('errors');
export const { types } = source('fileTypes');

export const pick = jest.fn(async () => {
  const files = phone.documentChoices.shift();
  if (!files)
    throw Object.assign(new Error('user canceled'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  return files.map(({ mime = null, ...file }) => ({ ...file, type: mime }));
});

export const keepLocalCopy = jest.fn(async ({ files }) =>
  files.map(({ uri, fileName }) => {
    const copy = `${disk.mkdtempSync(`${FOLDERS.caches}/`)}/${fileName}`;
    disk.copyFileSync(fileURLToPath(uri), copy);
    return {
      status: 'success',
      sourceUri: uri,
      localUri: pathToFileURL(copy).href,
    };
  }),
);
