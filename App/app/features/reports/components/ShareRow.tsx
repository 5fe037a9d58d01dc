import type { ReactElement } from 'react';

import type { passportPdf } from '@home-equipment/data/api/reports';

import Row from '@app/components/Row';
import { useDevice } from '@app/data';
import usePending from '@app/hooks/usePending';
import { shareFile } from '@app/modules/share';

interface Props {
  title: string;
  endpoint: typeof passportPdf;
  /** The asset or property that the report is about. */
  id: string;
  name: string;
  mime: string;
}

export default function ShareRow({
  title,
  endpoint,
  id,
  name,
  mime,
}: Props): ReactElement {
  const device = useDevice();
  const share = usePending(async () => {
    // The server writes the report, so it needs what was just saved.
    await device.syncNow();
    const key = await device.downloads.save(endpoint, { params: { id } }, name);
    await shareFile(key, { name, mime });
  });
  return (
    <Row
      button
      icon="export-variant"
      title={title}
      subtitle={share.error}
      tone="danger"
      busy={share.pending}
      onPress={share.run}
    />
  );
}
