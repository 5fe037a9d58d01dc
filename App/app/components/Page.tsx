import { ScrollView, StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode, Ref } from 'react';

import { COLUMN } from '@app/theme';

import ScreenFrame, { type FrameProps } from './ScreenFrame';
import Spinner from './Spinner';

export interface PageProps extends FrameProps {
  /** False for content that fills the screen and scrolls itself: a PDF, a chat. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Shows a spinner in place of the content. */
  loading?: boolean;
  children?: ReactNode;
}

export default function Page({
  scroll = true,
  scrollRef,
  loading,
  children,
  ...frame
}: PageProps): ReactElement {
  const content = loading ? (
    <View style={styles.loading}>
      <Spinner large />
    </View>
  ) : (
    children
  );
  return (
    <ScreenFrame {...frame} scrolls={scroll}>
      {({ scrollProps, heading, bottomInset }) =>
        scroll ? (
          <ScrollView
            ref={scrollRef}
            {...scrollProps}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: bottomInset },
            ]}
          >
            {heading}
            {content}
          </ScrollView>
        ) : (
          <View style={styles.fill}>
            {frame.search && heading}
            {content}
          </View>
        )
      }
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...COLUMN, flexGrow: 1, marginHorizontal: 'auto' },
  fill: { flex: 1 },
  loading: { flexGrow: 1, justifyContent: 'center', padding: 48 },
});
