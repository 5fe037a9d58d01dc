import { type ReactElement, useState } from 'react';

import { HOME_MODULES, MODULE_NAMES } from '@home-equipment/data/modules';

import useToast from '@app/hooks/useToast';
import { MODULE_LOOKS } from '@app/theme';

import Banner from './Banner';
import EmptyState from './EmptyState';
import Group from './Group';
import ListPage from './ListPage';
import Page from './Page';
import Row from './Row';
import Tile from './Tile';
import TileGrid from './TileGrid';
import UsageMeter from './UsageMeter';

export default { title: 'Frames' };

export function Tiles(): ReactElement {
  const [value, onChange] = useState('');
  const toast = useToast();
  const onPress = () => toast('Pressed');
  return (
    <Page
      title="Maple Street"
      search={{ value, onChange }}
      actions={[{ label: 'Add', icon: 'plus', onPress }]}
    >
      <Banner
        tone="danger"
        title="Dehumidifier recalled"
        message="Stop using it and contact the maker."
        actions={[{ label: 'Details', onPress }]}
        onDismiss={onPress}
      />
      <TileGrid>
        {HOME_MODULES.slice(0, 6).map((module, index) => (
          <Tile
            key={module}
            {...MODULE_LOOKS[module]}
            label={MODULE_NAMES[module]}
            count={(index + 3) % 4}
            onPress={onPress}
          />
        ))}
      </TileGrid>
      <Group title="Plan" action={{ label: 'Upgrade', onPress }}>
        <UsageMeter label="AI assets" used={3} limit={3} />
        <UsageMeter label="Scans" used={4} limit={10} hint="21 days left" />
      </Group>
    </Page>
  );
}

export function LongList(): ReactElement {
  const [value, onChange] = useState('');
  const toast = useToast();
  const sections = HOME_MODULES.map((module, index) => ({
    key: module,
    header: MODULE_NAMES[module],
    items: Array.from({ length: 3 + index * 40 }, (_, unit) => ({
      module,
      name: `Unit ${unit + 1}`,
    })).filter(item => item.name.includes(value)),
  }));
  return (
    <ListPage
      title="Assets"
      search={{ value, onChange }}
      sections={sections}
      keyOf={item => item.name}
      renderRow={item => (
        <Row
          {...MODULE_LOOKS[item.module]}
          title={item.name}
          detail="6 years"
          onPress={() => toast(item.name)}
        />
      )}
      empty={
        <EmptyState
          icon="magnify"
          iconColor="grey"
          title="No matches"
          message="Try a unit number."
        />
      }
    />
  );
}

export function Locked(): ReactElement {
  const toast = useToast();
  const onPress = () => toast('Pressed');
  return (
    <Page title="Assistant">
      <EmptyState
        icon="lock"
        iconColor="indigo"
        title="Your trial has ended"
        message="Upgrade to ask about your equipment."
        action={{ label: 'Upgrade', onPress }}
        secondaryAction={{ label: 'Restore purchases', onPress }}
      />
    </Page>
  );
}
