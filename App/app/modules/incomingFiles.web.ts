import { DeviceError } from './DeviceError';

export function watchIncomingFiles(): () => void {
  return () => undefined;
}

/** A page may not read another site's files. */
export async function downloadPdf(): Promise<never> {
  throw new DeviceError('unavailable', 'Download the PDF, then add the file.');
}
