import type { ReactElement } from 'react';

import type { Partner } from '@home-equipment/data/entities/partner';

import Banner from '@app/components/Banner';
import Block from '@app/components/Block';
import Button from '@app/components/Button';
import Sheet from '@app/components/Sheet';
import usePending from '@app/hooks/usePending';

import { type RequestStart, useRequestForm } from '../hooks/useRequestForm';

import RequestFields from './RequestFields';

interface Props extends RequestStart {
  partner: Partner;
  onClose: () => void;
}

export default function RequestSheet({
  partner,
  onClose,
  ...start
}: Props): ReactElement {
  const { control, isDirty, submit } = useRequestForm(start, onClose);
  const send = usePending(submit);
  return (
    <Sheet open title={`Ask ${partner.name}`} dirty={isDirty} onClose={onClose}>
      {!!send.error && <Banner tone="danger" message={send.error} />}
      <RequestFields control={control} partner={partner} />
      <Block>
        <Button label="Send request" onPress={send.run} busy={send.pending} />
      </Block>
    </Sheet>
  );
}
