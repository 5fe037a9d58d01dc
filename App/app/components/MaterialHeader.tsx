import type { ReactElement } from 'react';
import { Appbar } from 'react-native-paper';

import HeaderActions from './HeaderActions';
import type { HeaderProps } from './types';

interface Props extends HeaderProps {
  onBack?: () => void;
}

export default function MaterialHeader({
  title,
  actions = [],
  dismiss,
  onBack,
}: Props): ReactElement {
  return (
    <Appbar.Header>
      {dismiss && (
        <Appbar.Action
          icon="close"
          isLeading
          accessibilityLabel={dismiss.label}
          disabled={dismiss.disabled}
          onPress={() => dismiss.onPress()}
        />
      )}
      {!dismiss && onBack && <Appbar.BackAction onPress={onBack} />}
      <Appbar.Content title={title} />
      <HeaderActions actions={actions} boldLast={!!dismiss} />
    </Appbar.Header>
  );
}
