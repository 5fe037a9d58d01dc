import type { Endpoint, RequestOf } from '@home-equipment/data/api/endpoint';
import type { ReportScope } from '@home-equipment/data/api/fleet';
import type { Property } from '@home-equipment/data/entities/property';

import { useDevice, useProperties } from '@app/data';
import { shareFile } from '@app/modules/share';

const MIMES = { csv: 'text/csv', pdf: 'application/pdf' };

interface Export {
  property: Property | undefined;
  /** Whether its owner has other properties here. */
  hasSiblings: boolean;
  share<Route extends Endpoint & { method: 'GET' }>(
    endpoint: Route,
    request: RequestOf<Route> & { query: Pick<ReportScope, 'scope'> },
    title: string,
    format?: keyof typeof MIMES,
  ): Promise<void>;
}

export default function useExport(propertyId: string): Export {
  const device = useDevice();
  const properties = useProperties();
  const property = properties.find(one => one.id === propertyId);
  return {
    property,
    hasSiblings: properties.some(
      one => one !== property && one.ownerId === property?.ownerId,
    ),
    async share(endpoint, request, title, format = 'csv') {
      const subject =
        request.query.scope === 'all' ? 'All properties' : property?.name;
      const name = `${title} - ${subject}.${format}`;
      // The server writes the file, so it must have this device's last edits.
      await device.syncNow();
      const key = await device.downloads.save(endpoint, request, name);
      await shareFile(key, { name, mime: MIMES[format] });
    },
  };
}
