import {
  Modal,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { ReactElement } from 'react';

import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

import AppText from './AppText';
import Hairline from './Hairline';
import Touchable from './Touchable';

export interface Prompt {
  kind: 'question' | 'menu';
  title?: string;
  message?: string;
  options: readonly { label: string; destructive?: boolean }[];
  cancelLabel?: string;
  onAnswer: (index: number | undefined) => void;
}

/** The browser's stand-in for the system alert and action sheet. */
export default function PromptDialog({
  kind,
  title,
  message,
  options,
  cancelLabel = 'Cancel',
  onAnswer,
}: Prompt): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const isMenu = kind === 'menu';
  const card = [styles.card, { backgroundColor: colors.raised }];
  const cancel = () => onAnswer(undefined);

  const cancelButton = (
    <Touchable
      onPress={cancel}
      style={isMenu ? [card, styles.menuButton] : styles.answer}
    >
      <AppText variant="headline" tone="accent" centered>
        {cancelLabel}
      </AppText>
    </Touchable>
  );
  const buttons = options.map(({ label, destructive }, index) => (
    <Touchable
      key={index}
      onPress={() => onAnswer(index)}
      style={
        isMenu
          ? styles.menuButton
          : [styles.answer, styles.divided, { borderColor: colors.separator }]
      }
    >
      {isMenu && index > 0 && <Hairline />}
      <AppText tone={destructive ? 'danger' : 'accent'} centered>
        {label}
      </AppText>
    </Touchable>
  ));

  return (
    <Modal transparent aria-label={title ?? 'Actions'} onRequestClose={cancel}>
      <View
        style={[
          styles.stage,
          isMenu && width < METRICS.columnWidth && styles.bottom,
        ]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={cancel}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View style={[styles.prompt, { maxWidth: isMenu ? 420 : 290 }]}>
          <ScrollView style={card}>
            {!!(title || message) && (
              <View style={styles.words}>
                {!!title && (
                  <AppText
                    role="heading"
                    aria-level={2}
                    variant={isMenu ? 'footnote' : 'body'}
                    weight="600"
                    tone={isMenu ? 'neutral' : undefined}
                    centered
                  >
                    {title}
                  </AppText>
                )}
                {!!message && (
                  <AppText
                    variant="footnote"
                    tone={isMenu ? 'neutral' : undefined}
                    centered
                  >
                    {message}
                  </AppText>
                )}
              </View>
            )}
            <View style={!isMenu && styles.answers}>
              {!!(title || message) && <Hairline />}
              {!isMenu && cancelButton}
              {buttons}
            </View>
          </ScrollView>
          {isMenu && cancelButton}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 8,
  },
  bottom: { justifyContent: 'flex-end' },
  prompt: { width: '100%', maxHeight: '90%', gap: 8 },
  card: { borderRadius: 14 },
  words: { gap: 4, padding: METRICS.margin },
  answers: { flexDirection: 'row' },
  answer: { flex: 1, padding: 11, outlineOffset: -4 },
  divided: { borderLeftWidth: METRICS.hairline },
  menuButton: { padding: METRICS.margin, minHeight: 54, outlineOffset: -4 },
});
