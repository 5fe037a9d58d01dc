import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useContext,
  useImperativeHandle,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';

import useTheme from '@app/hooks/useTheme';
import { METRICS, type Tone } from '@app/theme';

import AppText from './AppText';
import Hairline from './Hairline';
import Icon from './Icon';
import { RevealContext } from './revealContext';
import type { FieldNotes } from './types';

export interface FieldFrameProps extends FieldNotes {
  error?: string;
  /** The label stands beside the control rather than over it. */
  inline?: boolean;
  focused?: boolean;
  /** A form focuses its first wrong field. One with no text to focus is scrolled into sight. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** The label, error, warning and hint around any input row. */
export default function FieldFrame({
  label,
  hint,
  warning,
  error,
  accessory,
  inline,
  focused,
  ref,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useImperativeHandle(
    ref,
    () => ({ focus: () => frame.current && reveal?.(frame.current) }),
    [reveal],
  );
  const problem = error || warning;
  const problemTone = error ? 'danger' : 'warning';
  const restingTone = inline ? undefined : 'neutral';
  const plainTone: Tone | undefined = focused ? 'accent' : restingTone;
  return (
    <View ref={frame} collapsable={false} style={styles.field}>
      <Hairline inset={METRICS.margin} />
      {!!problem && (
        <View style={[styles.flag, { backgroundColor: colors[problemTone] }]} />
      )}
      <View style={inline && styles.inline}>
        <AppText
          variant={inline ? 'body' : 'footnote'}
          tone={problem ? problemTone : plainTone}
          style={inline ? styles.beside : styles.above}
        >
          {label}
        </AppText>
        {children}
      </View>
      {!!problem && (
        <View
          accessible
          role={error ? 'alert' : undefined}
          aria-live="polite"
          style={[styles.note, styles.problem]}
        >
          <Icon
            name={error ? 'alert-circle' : 'alert'}
            size={16}
            tone={problemTone}
          />
          <AppText
            variant="footnote"
            tone={problemTone}
            style={styles.problemText}
          >
            {problem}
          </AppText>
        </View>
      )}
      {!!hint && (
        <AppText variant="footnote" tone="neutral" style={styles.note}>
          {hint}
        </AppText>
      )}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: METRICS.margin },
  flag: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: METRICS.gap,
    paddingVertical: 3,
  },
  beside: { flexShrink: 1, paddingVertical: 11 },
  above: { marginTop: 10, marginBottom: -9, pointerEvents: 'none' },
  note: { marginTop: -4, marginBottom: 10 },
  problem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  problemText: { flex: 1 },
  accessory: { gap: 4, paddingBottom: 8 },
});
