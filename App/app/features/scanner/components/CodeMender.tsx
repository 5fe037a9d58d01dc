import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { uniq } from 'es-toolkit';

import AppText from '@app/components/AppText';
import Chips from '@app/components/Chips';
import Touchable from '@app/components/Touchable';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

/** Characters that worn or blurred print makes hard to tell apart. */
const SHAPES = [
  '0ODQC',
  '1ILTJ',
  '17',
  '2Z',
  '38B',
  '4AR',
  '5S',
  '6G5',
  'CG',
  'EF',
  'HMNW',
  'KX',
  'PR',
  'UVY',
  '-./',
];

const lookalikesOf = (char: string): string[] =>
  uniq([...SHAPES.filter(shape => shape.includes(char)).join('')]).filter(
    other => other !== char,
  );

interface Props {
  code: string;
  onChange: (code: string) => void;
}

/** A code's characters, each of which can be swapped for a look-alike or taken out. */
export default function CodeMender({ code, onChange }: Props): ReactElement {
  const { colors } = useTheme();
  const [chosen, setChosen] = useState<number | null>(null);
  const chars = [...code];

  function replace(by: string): void {
    onChange(chars.map((char, at) => (at === chosen ? by : char)).join(''));
    setChosen(null);
  }

  return (
    <>
      <View role="radiogroup" aria-label="Characters" style={styles.chars}>
        {chars.map((char, at) => (
          <Touchable
            key={at}
            role="radio"
            aria-label={`Character ${at + 1}, ${char}`}
            aria-checked={at === chosen}
            onPress={() => setChosen(at)}
            style={[
              styles.char,
              {
                borderColor: colors.ground,
                backgroundColor: at === chosen ? colors.solid : colors.surface,
              },
            ]}
          >
            <AppText
              variant="title"
              mono
              style={at === chosen && { color: colors.onSolid }}
            >
              {char}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View style={styles.choices}>
        {chosen === null ? (
          <AppText variant="footnote" tone="neutral">
            Tap a character that differs from the plate.
          </AppText>
        ) : (
          <Chips
            label="Replace it with"
            mono
            options={[
              ...lookalikesOf(chars[chosen] ?? '').map(value => ({
                value,
                label: value,
              })),
              ...(chars.length > 1 ? [{ value: '', label: 'Remove' }] : []),
            ]}
            onChange={replace}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chars: { flexDirection: 'row', flexWrap: 'wrap' },
  char: { alignItems: 'center', borderWidth: 2, borderRadius: METRICS.radius },
  choices: { minHeight: METRICS.target, justifyContent: 'center' },
});
