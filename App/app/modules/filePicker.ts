import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';

import { readFile } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

import { DeviceError } from './DeviceError';
import { pathOfUri } from './filePaths';
import { copyToCache } from './localCopies';
import type { PickedFile, PickOptions } from './pickedFile.types';

/** Files for documents, or none if the user cancels. Throws a `DeviceError`. */
export function pickDocuments({ multiple = false }: PickOptions = {}): Promise<
  PickedFile[]
> {
  // Providers label mails and Office files in too many ways to list.
  return pickFiles([types.allFiles], multiple);
}

/** One CSV or Excel file, or none if the user cancels. Throws a `DeviceError`. */
export function pickCsv(): Promise<PickedFile[]> {
  // Mail and cloud drives often label a CSV file as plain text or as Excel.
  return pickFiles(
    [types.csv, types.plainText, types.xls, types.xlsx].flat(),
    false,
  );
}

export async function readPickedFile(file: PickedFile): Promise<Uint8Array> {
  return toByteArray(await readFile(pathOfUri(file.uri), 'base64'));
}

async function pickFiles(
  type: string[],
  allowMultiSelection: boolean,
): Promise<PickedFile[]> {
  try {
    return await Promise.all(
      (await pick({ type, allowMultiSelection })).map(copyToCache),
    );
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED)
      return [];
    throw new DeviceError(
      'failed',
      'The file could not be opened. If it is in a cloud drive, download it first.',
      error,
    );
  }
}
