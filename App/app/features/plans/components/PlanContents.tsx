import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { Plan } from '@home-equipment/data/entities/account';

import AppText from '@app/components/AppText';
import CustomRow from '@app/components/CustomRow';
import Icon from '@app/components/Icon';

import { PLAN_CONTENTS } from '../planWords';

export default function PlanContents({ plan }: { plan: Plan }): ReactElement {
  return (
    <CustomRow>
      {PLAN_CONTENTS[plan].map(line => (
        <View key={line} style={styles.line}>
          <Icon name="check" size={20} tone="success" />
          <AppText variant="subhead" style={styles.words}>
            {line}
          </AppText>
        </View>
      ))}
    </CustomRow>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 8 },
  words: { flex: 1 },
});
