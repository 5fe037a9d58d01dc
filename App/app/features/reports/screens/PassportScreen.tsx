import { type ReactElement, useState } from 'react';

import { passportPdf, passportZip } from '@home-equipment/data/api/reports';

import Gone from '@app/components/Gone';
import Group from '@app/components/Group';
import Page from '@app/components/Page';
import SwitchRow from '@app/components/SwitchRow';
import TaskRow from '@app/components/TaskRow';
import { useProperties } from '@app/data';
import useShareDownload from '@app/hooks/useShareDownload';
import type { ScreenProps } from '@app/routes';

export default function PassportScreen({
  route,
}: ScreenProps<'Passport'>): ReactElement {
  const { propertyId: id } = route.params;
  const share = useShareDownload();
  const property = useProperties().find(one => one.id === id);
  // It goes to a stranger, so money stays out until it is asked for.
  const [costs, setCosts] = useState(false);
  const [receipts, setReceipts] = useState(false);
  if (!property) {
    return (
      <Page title="Home passport">
        <Gone what="property" />
      </Page>
    );
  }
  const request = {
    params: { id },
    query: { costs: String(costs), receipts: String(receipts) },
  };
  const title = `${property.name} home passport`;
  return (
    <Page title="Home passport">
      <Group
        header="Also include"
        footer="It always has each asset's nameplate, notes, warranty, parts, service history and upkeep schedule."
      >
        <SwitchRow
          title="Costs"
          subtitle="Prices, service costs and yearly totals"
          value={costs}
          onChange={setCosts}
        />
        <SwitchRow
          title="Receipts"
          subtitle="Their pictures, which show what you paid"
          value={receipts}
          onChange={setReceipts}
        />
      </Group>
      <Group footer="The ZIP also holds the manuals and warranty documents of the equipment in use.">
        <TaskRow
          title="Share as PDF"
          icon="export-variant"
          task={() => share(passportPdf, request, title, 'pdf')}
        />
        <TaskRow
          title="Share as ZIP with manuals"
          icon="folder-zip-outline"
          task={() => share(passportZip, request, title, 'zip')}
        />
      </Group>
    </Page>
  );
}
