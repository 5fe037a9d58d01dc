import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { Asset } from '@home-equipment/data/entities/asset';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';
import { formatLife, lifeStage } from '@home-equipment/data/rules/life';
import { typicalLife } from '@home-equipment/equipment-catalog';

import AppText from '@app/components/AppText';
import CustomRow from '@app/components/CustomRow';
import Group from '@app/components/Group';
import ProgressBar from '@app/components/ProgressBar';
import Row from '@app/components/Row';
import { useToday } from '@app/data';

import { LIFE_STAGES } from '../wording';

export default function LifeGroup({ asset }: { asset: Asset }): ReactElement {
  const age = ageOf(asset, useToday());
  const life = typicalLife(asset.typeKey);
  const stage = age && life && LIFE_STAGES[lifeStage(age, life)];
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
