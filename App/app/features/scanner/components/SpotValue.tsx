import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '@home-equipment/data/dates';
import { needsReview } from '@home-equipment/data/readings';

import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Chips from '@app/components/Chips';
import {
  PLATE_LABELS,
  type PlateField,
  PlateStrip,
} from '@app/features/assets';

import type { SpotAnswer } from '../hooks/useReview';
import { PHOTO_PROBLEMS } from '../obstacles';

import CodeMender from './CodeMender';

interface Props {
  field: PlateField;
  answer: SpotAnswer;
  value: string;
  onTake: (reading: SpotAnswer['reading']) => void;
}

/** What was read at a spot, to compare with its strip and take. */
export default function SpotValue({
  field,
  answer: { reading, problem },
  value,
  onTake,
}: Props): ReactElement {
  const [mended, setMended] = useState<string>();
  const label = PLATE_LABELS[field];
  const { strip, alternatives = [] } = reading;
  const isCode = field === 'model' || field === 'serial';
  const shown = (text: string): string =>
    field === 'mfgDate' ? formatDate(text) : text;
  const take = (text: string): void =>
    onTake({ ...reading, value: text, alternatives: [] });

  return (
    <>
      {!!strip && <PlateStrip uri={strip} label={label} />}
      {mended ? (
        <CodeMender code={mended} onChange={setMended} />
      ) : (
        <>
          <View accessible role="status">
            <AppText testID="spot-value" variant="title" mono={isCode}>
              {shown(value)}
            </AppText>
            {needsReview(reading) && (
              <AppText variant="footnote" tone="warning">
                {`${problem ? `${PHOTO_PROBLEMS[problem]} ` : ''}Compare each character.`}
              </AppText>
            )}
          </View>
          {alternatives.length > 0 && (
            <Chips
              label="Other readings"
              caption="Or use"
              mono={isCode}
              options={alternatives.map(text => ({
                value: text,
                label: shown(text),
              }))}
              onChange={take}
            />
          )}
        </>
      )}
      <View style={styles.buttons}>
        {isCode && !mended && (
          <Button
            variant="secondary"
            label="Fix a character"
            onPress={() => setMended(value)}
            style={styles.button}
          />
        )}
        <Button
          label={`Use as the ${label.toLowerCase()}`}
          onPress={() => take(mended ?? value)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, maxWidth: '100%' },
});
