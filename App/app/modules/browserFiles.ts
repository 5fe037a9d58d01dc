// What the browser's camera, file picker, resizer and file store have in common.
import { DeviceError } from './DeviceError';
import { mimeOf } from './mime';
import type { PickedFile } from './pickedFile.types';

const blobsByUri = new Map<string, Blob>();

export function uriOfBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

export function releaseUri(uri: string): void {
  blobsByUri.delete(uri);
  URL.revokeObjectURL(uri);
}

export function blobOfUri(uri: string): Blob {
  const blob = blobsByUri.get(uri);
  if (!blob)
    throw new DeviceError(
      'failed',
      'That file is no longer open. Choose it again.',
    );
  return blob;
}

export function pickedFileOf(blob: Blob, name: string): PickedFile {
  return {
    uri: uriOfBlob(blob),
    name,
    mime: mimeOf(name, blob.type),
    size: blob.size,
  };
}

interface Choice {
  accept: string;
  multiple?: boolean;
  capture?: 'environment';
}

/** Opens the browser's file dialog, which it allows only just after a click. */
export function chooseFiles({
  accept,
  multiple = false,
  capture,
}: Choice): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  if (capture) input.setAttribute('capture', capture);
  return new Promise(resolve => {
    const finish = (): void => {
      input.remove();
      resolve(
        [...(input.files ?? [])].map(file => pickedFileOf(file, file.name)),
      );
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari sends no events to an input that is outside the page.
    document.body.append(input);
    input.click();
  });
}
