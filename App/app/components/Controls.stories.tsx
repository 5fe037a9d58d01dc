import { type ReactElement, useState } from 'react';

import useActionMenu from '@app/hooks/useActionMenu';
import useConfirm from '@app/hooks/useConfirm';
import useToast from '@app/hooks/useToast';

import Banner from './Banner';
import Block from './Block';
import Button from './Button';
import ButtonBar from './ButtonBar';
import Chips from './Chips';
import CustomRow from './CustomRow';
import Group from './Group';
import Input from './Input';
import Page from './Page';
import Photo from './Photo';
import ProgressBar from './ProgressBar';
import Sheet from './Sheet';
import ZoomablePhoto from './ZoomablePhoto';

export default { title: 'Controls' };

const PLATE = `data:image/svg+xml;base64,${btoa(
  '<svg xmlns="http://www.w3.org/2000/svg" width="640" height="400"><path fill="#c9ccd1" d="M0 0h640v400H0z"/><text x="60" y="215" font-size="44" font-family="monospace">MODEL SAMPLE-080</text></svg>',
)}`;
const YEARS = [2004, 2014, 2024].map(value => ({ value, label: `${value}` }));

export function Feedback(): ReactElement {
  const [year, setYear] = useState(2014);
  const [open, setOpen] = useState(false);
  const [message, setMessage] = useState('');
  const confirm = useConfirm();
  const choose = useActionMenu();
  const toast = useToast();
  const ask = async () => {
    if (
      await confirm({
        title: 'Delete this asset?',
        message: 'Its 3 parts go with it.',
        confirmLabel: 'Delete',
        destructive: true,
      })
    )
      toast('Deleted', { tone: 'success' });
  };
  const offer = async () => {
    const way = await choose({
      title: 'Add an asset',
      options: ['Scan', 'Manual'].map(label => ({ label, value: label })),
    });
    if (way) toast(way);
  };
  return (
    <Page
      title="Controls"
      footer={<Button label="Open sheet" onPress={() => setOpen(true)} />}
    >
      <Banner message="You are offline. Changes are kept on this device." />
      <Banner
        tone="warning"
        title="Home base is not locked"
        message="Scanning waits for a lock."
      />
      <Block>
        <ButtonBar
          actions={[
            { label: 'Menu', icon: 'plus', onPress: offer },
            { label: 'Question', destructive: true, onPress: ask },
          ]}
        />
        <Chips label="Year" options={YEARS} value={year} onChange={setYear} />
        <ProgressBar label="Uploading" progress={0.4} />
        <Photo uri={PLATE} label="Nameplate" />
      </Block>
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        title="Request service"
        dirty={message !== ''}
      >
        <Group header="Message">
          <CustomRow>
            <Input
              label="Message"
              placeholder="What is wrong?"
              value={message}
              onChangeText={setMessage}
            />
          </CustomRow>
        </Group>
        <Block>
          <Button label="Send" onPress={() => setOpen(false)} />
        </Block>
      </Sheet>
    </Page>
  );
}

export function Zoom(): ReactElement {
  return (
    <Page title="Nameplate" scroll={false}>
      <ZoomablePhoto uri={PLATE} label="Nameplate" />
    </Page>
  );
}
