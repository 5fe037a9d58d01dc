import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * FlashList's frame around a row. A size is reported some time after it is taken, and the list throws
 * if it is then told of a position that it no longer has. So a size goes to the row's position of now, or nowhere.
 */
export default function ListCell({
  index: _index,
  onLayout,
  ...view
}: Props): ReactElement {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={event => current.current?.(event)} />;
}
