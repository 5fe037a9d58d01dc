import type { Endpoint, RequestOf } from '@home-equipment/data/api/endpoint';

import { useDevice } from '@app/data';
import { shareFile } from '@app/modules/share';

const MIMES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

type ShareDownload = <Route extends Endpoint & { method: 'GET' }>(
  endpoint: Route,
  request: RequestOf<Route>,
  title: string,
  format: keyof typeof MIMES,
) => Promise<void>;

/** Has the server write a file, and hands it to the share sheet. */
export default function useShareDownload(): ShareDownload {
  const device = useDevice();
  return async (endpoint, request, title, format) => {
    const name = `${title}.${format}`;
    // The file must hold this device's last edits and photos.
    await device.sync.everything();
    const key = await device.downloads.save(endpoint, request, name);
    await shareFile(key, { name, mime: MIMES[format] });
  };
}
