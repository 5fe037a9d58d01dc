import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { needsReview } from '@home-equipment/data/readings';

import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Chips from '@app/components/Chips';
import Icon from '@app/components/Icon';
import Spinner from '@app/components/Spinner';
import {
  PLATE_LABELS,
  type PlateField,
  PlateStrip,
} from '@app/features/assets';

import type { SpotAnswer } from '../hooks/useReview';
import { PHOTO_PROBLEMS } from '../obstacles';

interface Props {
  field: PlateField;
  answer?: SpotAnswer;
  isReading: boolean;
  error?: string;
  onTake: (reading: SpotAnswer['reading']) => void;
}

function adviceOn(name: string, answer?: SpotAnswer): string {
  if (!answer)
    return `Tap the ${name}, or drag a box around it. Pinch to zoom. This costs no scan.`;
  return [
    answer.text
      ? `“${answer.text}” gives no ${name}.`
      : 'No print was found there.',
    answer.problem
      ? `${PHOTO_PROBLEMS[answer.problem]} A closer photo would help.`
      : 'Try again, or drag a box around it.',
  ].join(' ');
}

export default function SpotResult({
  field,
  answer,
  isReading,
  error,
  onTake,
}: Props): ReactElement {
  const label = PLATE_LABELS[field];
  if (isReading) return <Spinner large label="Reading" />;
  if (!answer?.reading.value) {
    const tone = error ? 'danger' : answer ? 'warning' : 'neutral';
    return (
      <View accessible role="status" style={styles.advice}>
        <Icon
          name={error || answer ? 'alert' : 'gesture-tap'}
          size={32}
          tone={tone}
        />
        <AppText tone={tone} centered>
          {error ?? adviceOn(label.toLowerCase(), answer)}
        </AppText>
      </View>
    );
  }

  const { reading, problem } = answer;
  const { strip, alternatives = [] } = reading;
  const isCode = field === 'model' || field === 'serial';
  const shown = (value: string): string =>
    field === 'mfgDate' ? formatDate(value) : value;
  return (
    <>
      {!!strip && <PlateStrip uri={strip} label={label} />}
      <View accessible role="status">
        <AppText testID="spot-value" variant="title" mono={isCode}>
          {shown(answer.reading.value)}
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
          options={alternatives.map(value => ({ value, label: shown(value) }))}
          onChange={value => onTake({ ...reading, value, alternatives: [] })}
        />
      )}
      <Button
        label={`Use as the ${label.toLowerCase()}`}
        onPress={() => onTake({ ...reading, alternatives: [] })}
      />
    </>
  );
}

const styles = StyleSheet.create({ advice: { alignItems: 'center', gap: 8 } });
