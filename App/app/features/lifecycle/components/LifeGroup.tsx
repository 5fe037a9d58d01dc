import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';
import {
  type TypicalLife,
  typicalLife,
} from '@home-equipment/equipment-catalog';

import AppText from '@app/components/AppText';
import CustomRow from '@app/components/CustomRow';
import Group from '@app/components/Group';
import ProgressBar from '@app/components/ProgressBar';
import Row from '@app/components/Row';
import { useToday } from '@app/data';
import type { Tone } from '@app/theme';

function stageOf(
  years: number,
  { minYears, maxYears }: TypicalLife,
): { tone: Tone; text: string } {
  if (years >= maxYears)
    return {
      tone: 'danger',
      text: 'Past its typical life. Plan for a replacement.',
    };
  if (years >= minYears)
    return {
      tone: 'warning',
      text: 'At the age when such units are often replaced.',
    };
  return { tone: 'success', text: 'Within its typical life.' };
}

function formatLife({ minYears, maxYears }: TypicalLife): string {
  return minYears === maxYears
    ? `About ${maxYears} years`
    : `${minYears} to ${maxYears} years`;
}

export default function LifeGroup({ asset }: { asset: Asset }): ReactElement {
  const age = ageOf(asset, useToday());
  const life = typicalLife(asset.systemType);
  const stage = age && life && stageOf(age.months / 12, life);
  return (
    <Group
      header="Life"
      footer={
        life &&
        'Typical life comes from published tables. It is a guide, not a prediction for this unit.'
      }
    >
      <Row title="Age" detail={formatAge(age)} />
      <Row title="Typical life" detail={life ? formatLife(life) : 'Unknown'} />
      {stage && (
        <CustomRow style={styles.meter}>
          <ProgressBar
            label="Age against typical life"
            progress={Math.min(1, age.months / 12 / life.maxYears)}
            tone={stage.tone}
            valueText={stage.text}
          />
          <AppText variant="footnote" tone={stage.tone}>
            {stage.text}
          </AppText>
        </CustomRow>
      )}
    </Group>
  );
}

const styles = StyleSheet.create({ meter: { gap: 8 } });
