import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import AppText from './AppText';
import CustomRow from './CustomRow';
import ProgressBar from './ProgressBar';

interface Props {
  label: string;
  used: number;
  limit: number;
  hint?: string;
}

/** A row for a Group that reads "Scans 1/10", and turns orange when full. */
export default function UsageMeter({
  label,
  used,
  limit,
  hint,
}: Props): ReactElement {
  const full = used >= limit;
  return (
    <CustomRow>
      <View style={styles.line}>
        <AppText>{label}</AppText>
        <AppText
          tone={full ? 'warning' : 'neutral'}
        >{`${used}/${limit}`}</AppText>
      </View>
      <ProgressBar
        label={label}
        progress={full ? 1 : used / limit}
        tone={full ? 'warning' : 'accent'}
        valueText={`${used} of ${limit} used`}
      />
      {!!hint && (
        <AppText variant="footnote" tone="neutral">
          {hint}
        </AppText>
      )}
    </CustomRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
