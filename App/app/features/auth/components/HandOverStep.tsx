import type { ReactElement } from 'react';

import AppText from '@app/components/AppText';
import Block from '@app/components/Block';
import Button from '@app/components/Button';

interface Props {
  onOpenApp: () => void;
  onStay: () => void;
}

export default function HandOverStep({
  onOpenApp,
  onStay,
}: Props): ReactElement {
  return (
    <Block>
      <Button label="Open in the app" onPress={onOpenApp} />
      <Button
        label="Sign in to this browser"
        variant="secondary"
        onPress={onStay}
      />
      <AppText variant="subhead" tone="neutral" centered>
        The link works once. If you have not installed the app, use the browser.
      </AppText>
    </Block>
  );
}
