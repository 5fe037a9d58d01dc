import type { ReactElement } from 'react';

import { passportPdf } from '@home-equipment/data/api/reports';
import type { Property } from '@home-equipment/data/entities/property';

import Group from '@app/components/Group';
import TaskRow from '@app/components/TaskRow';
import useShareDownload from '@app/hooks/useShareDownload';

export default function SharePassport({
  property,
}: {
  property: Property;
}): ReactElement {
  const share = useShareDownload();
  return (
    <Group footer="One PDF with every asset's record, costs and receipts, for a buyer or an insurer.">
      <TaskRow
        title="Share home passport"
        icon="export-variant"
        task={() =>
          share(
            passportPdf,
            { params: { id: property.id } },
            `${property.name} home passport`,
            'pdf',
          )
        }
      />
    </Group>
  );
}
