import type { ReactElement } from 'react';

import { passportPdf } from '@home-equipment/data/api/reports';
import type { Property } from '@home-equipment/data/entities/property';

import Group from '@app/components/Group';

import ShareRow from './ShareRow';

export default function SharePassport({
  property,
}: {
  property: Property;
}): ReactElement {
  return (
    <Group footer="One PDF with every asset's record, costs and receipts, for a buyer or an insurer.">
      <ShareRow
        title="Share home passport"
        endpoint={passportPdf}
        id={property.id}
        name={`${property.name} home passport.pdf`}
        mime="application/pdf"
      />
    </Group>
  );
}
