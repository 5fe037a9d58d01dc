import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import useToast from '@app/hooks/useToast';
import {
  MODULE_LOOKS,
  TEXT_STYLES,
  type TextVariant,
  type Tone,
} from '@app/theme';

import ActionButton from './ActionButton';
import AppText from './AppText';
import Badge from './Badge';
import ChoiceRow from './ChoiceRow';
import CustomRow from './CustomRow';
import FormLoader from './FormLoader';
import FormModal from './FormModal';
import Gone from './Gone';
import Group from './Group';
import GroupFooter from './GroupFooter';
import Hairline from './Hairline';
import Icon from './Icon';
import IconSquare from './IconSquare';
import Page from './Page';
import Row from './Row';
import Spinner from './Spinner';
import TaskRow from './TaskRow';
import Thumbnail from './Thumbnail';
import Touchable from './Touchable';

export default { title: 'Pieces' };

const queries = new QueryClient();
const TONES: Tone[] = ['neutral', 'accent', 'success', 'warning', 'danger'];
const pause = (): Promise<void> => new Promise(done => setTimeout(done, 1000));

export function Words(): ReactElement {
  return (
    <Page title="Words">
      <Group header="AppText">
        <CustomRow>
          {(Object.keys(TEXT_STYLES) as TextVariant[]).map(variant => (
            <AppText key={variant} variant={variant}>
              {variant}
            </AppText>
          ))}
          <AppText mono>GMVC960803BN</AppText>
        </CustomRow>
      </Group>
      <Group header="Badge">
        <CustomRow>
          <View style={styles.line}>
            {TONES.map(tone => (
              <Badge key={tone} label={tone} tone={tone} />
            ))}
            <Badge label="Exact fit" tone="success" icon="check" />
          </View>
        </CustomRow>
      </Group>
    </Page>
  );
}

export function Pictures(): ReactElement {
  return (
    <Page title="Pictures">
      <Group header="Icon and Spinner">
        <CustomRow>
          <View style={styles.line}>
            {TONES.map(tone => (
              <Icon key={tone} name="wrench" tone={tone} />
            ))}
            <Spinner />
            <Spinner large />
          </View>
        </CustomRow>
      </Group>
      <Group header="IconSquare">
        <CustomRow>
          <View style={styles.line}>
            {Object.entries(MODULE_LOOKS).map(([module, look]) => (
              <IconSquare key={module} {...look} />
            ))}
          </View>
        </CustomRow>
      </Group>
      <Group header="Thumbnail">
        <Row
          title="No photo yet"
          leading={
            <Thumbnail uri={null} label="Nameplate" placeholderIcon="fan" />
          }
        />
      </Group>
    </Page>
  );
}

export function Actions(): ReactElement {
  const toast = useToast();
  const onPress = () => toast('Pressed');
  const [year, setYear] = useState<number | null>(null);
  return (
    <Page title="Actions">
      <Group header="ActionButton">
        <CustomRow>
          <View style={styles.line}>
            <ActionButton label="Save" bold onPress={onPress} />
            <ActionButton label="Add" icon="plus" onPress={onPress} />
            <ActionButton label="Delete" destructive onPress={onPress} />
            <ActionButton label="Send" disabled onPress={onPress} />
            <ActionButton label="Sync" busy onPress={onPress} />
          </View>
        </CustomRow>
      </Group>
      <Group header="TaskRow">
        <TaskRow title="Takes a second" task={pause} />
        <TaskRow
          title="Fails"
          task={() =>
            Promise.reject(new Error('The server cannot be reached.'))
          }
        />
        <TaskRow
          destructive
          title="Asks first"
          question={{ title: 'Delete this part?', confirmLabel: 'Delete' }}
          task={pause}
        />
      </Group>
      <Group header="ChoiceRow">
        <ChoiceRow
          label="Year"
          value={year}
          onChange={setYear}
          options={[2024, 2025].map(value => ({ value, label: String(value) }))}
        />
      </Group>
    </Page>
  );
}

export function Handmade(): ReactElement {
  const toast = useToast();
  return (
    <Page title="Handmade">
      <Group header="Touchable and Hairline">
        <CustomRow>
          <Touchable onPress={() => toast('Pressed')}>
            <AppText tone="accent">Dims when pressed</AppText>
          </Touchable>
          <Touchable disabled>
            <Hairline />
            <AppText tone="accent">Disabled, under a line</AppText>
          </Touchable>
        </CustomRow>
      </Group>
      <GroupFooter text="GroupFooter: a note under rows that are not in a Group." />
    </Page>
  );
}

export function LoadedForm(): ReactElement {
  return (
    <QueryClientProvider client={queries}>
      <FormLoader title="Part" load={() => pause().then(() => 'Flame sensor')}>
        {name => (
          <FormModal title="Part">
            <Group>
              <Row title={name} />
            </Group>
          </FormModal>
        )}
      </FormLoader>
    </QueryClientProvider>
  );
}

export function Deleted(): ReactElement {
  return (
    <Page title="Asset">
      <Gone what="asset" />
    </Page>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
  },
});
