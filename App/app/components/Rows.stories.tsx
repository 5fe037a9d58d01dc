import { type ReactElement, useState } from 'react';

import useToast from '@app/hooks/useToast';
import { MODULE_LOOKS } from '@app/theme';

import Button from './Button';
import DetailRow from './DetailRow';
import Group from './Group';
import Page from './Page';
import Row from './Row';
import SegmentedTabs from './SegmentedTabs';
import SwitchRow from './SwitchRow';

export default { title: 'Rows' };

const TABS = ['Blueprint', 'Service log', 'Documents', 'Lifecycle'].map(
  label => ({ label, value: label }),
);

export function AllRows(): ReactElement {
  const [tab, setTab] = useState('Blueprint');
  const [on, setOn] = useState(true);
  const toast = useToast();
  const onPress = () => toast('Pressed');
  return (
    <Page title="Furnace" actions={[{ label: 'Edit', onPress }]}>
      <Group>
        <DetailRow label="Model" value="SAMPLE-080-B1" mono />
        <DetailRow label="Age" value={null} placeholder="Unknown" />
      </Group>
      <SegmentedTabs
        label="Sections"
        options={TABS}
        value={tab}
        onChange={setTab}
      />
      <Group
        title="Parts"
        action={{ label: 'Add part', icon: 'plus', onPress }}
      >
        <Row
          title="Air filter"
          subtitle="SAMPLE-1625"
          mono="subtitle"
          onPress={onPress}
          trailing={
            <Button small variant="secondary" label="Buy" onPress={onPress} />
          }
        />
        <Row
          {...MODULE_LOOKS.hvac}
          title="Replace the filter in the upstairs return"
          detail="Overdue"
          tone="danger"
          onPress={onPress}
        />
        <Row
          thumbnail={null}
          title="Igniter"
          badge={{ label: 'Exact fit', tone: 'success' }}
          onPress={onPress}
        />
      </Group>
      <Group header="Reminders" footer="Sent 14 days and 1 day ahead.">
        <SwitchRow
          icon="bell"
          iconColor="red"
          title="Notify me"
          value={on}
          onChange={setOn}
        />
        <Row title="Every task" checked={on} onPress={() => setOn(!on)} />
        <Row title="Add task" icon="plus" button onPress={onPress} />
        <Row title="Delete asset" destructive onPress={onPress} />
        <Row title="Move" disabled onPress={onPress} />
      </Group>
      <Group
        title="Manuals"
        empty="No manuals yet."
        emptyAction={{ label: 'Add a manual', onPress }}
      />
      <Group title="Receipts" loading />
    </Page>
  );
}
