import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import AppText from '@app/components/AppText';
import Icon from '@app/components/Icon';
import Spinner from '@app/components/Spinner';
import { PLATE_LABELS, type PlateField } from '@app/features/assets';

import type { SpotAnswer } from '../hooks/useReview';
import { PHOTO_PROBLEMS } from '../obstacles';

import SpotValue from './SpotValue';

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
  if (isReading) return <Spinner large label="Reading" />;
  if (answer?.reading.value)
    return (
      <SpotValue
        field={field}
        answer={answer}
        value={answer.reading.value}
        onTake={onTake}
      />
    );
  const tone = error ? 'danger' : answer ? 'warning' : 'neutral';
  return (
    <View accessible role="status" style={styles.advice}>
      <Icon
        name={error || answer ? 'alert' : 'gesture-tap'}
        size={32}
        tone={tone}
      />
      <AppText tone={tone} centered>
        {error ?? adviceOn(PLATE_LABELS[field].toLowerCase(), answer)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ advice: { alignItems: 'center', gap: 8 } });
