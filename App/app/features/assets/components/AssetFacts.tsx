import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { type Asset, UNKNOWN } from '@home-equipment/data/entities/asset';
import { MODULE_NAMES } from '@home-equipment/data/modules';
import {
  AGE_SOURCE_NAMES,
  ageOf,
  formatAge,
} from '@home-equipment/data/rules/age';

import AppText from '@app/components/AppText';
import Badge from '@app/components/Badge';
import CustomRow from '@app/components/CustomRow';
import DetailRow from '@app/components/DetailRow';
import Group from '@app/components/Group';
import IconSquare from '@app/components/IconSquare';
import { useToday } from '@app/data';
import { METRICS, MODULE_LOOKS } from '@app/theme';
import { dotted } from '@app/utils/dotted';

import { serialDates } from '../hooks/useAssetForm';
import { unknownAgeHint, warrantyBadge } from '../wording';

interface Props {
  asset: Asset;
  /** Left out where the user may not edit. */
  onEdit?: () => void;
}

export default function AssetFacts({ asset, onEdit }: Props): ReactElement {
  const today = useToday();
  const age = ageOf(asset, today);
  const type = asset.systemType || MODULE_NAMES[asset.module];
  const hasBrand = asset.brand !== UNKNOWN;
  const summary = dotted(
    hasBrand ? type : 'Brand unknown',
    asset.capacity,
    asset.place,
  );
  return (
    <Group>
      <CustomRow>
        <View style={styles.identity}>
          <IconSquare {...MODULE_LOOKS[asset.module]} size={44} />
          <View style={styles.words}>
            <AppText variant="headline">
              {hasBrand ? asset.brand : type}
            </AppText>
            <AppText variant="subhead" tone="neutral">
              {summary}
            </AppText>
            {asset.warrantyEndDate && (
              <Badge {...warrantyBadge(asset.warrantyEndDate, today)} />
            )}
          </View>
        </View>
      </CustomRow>
      <DetailRow
        label="Model"
        value={asset.model === UNKNOWN ? null : asset.model}
        placeholder={UNKNOWN}
        mono
      />
      <DetailRow label="Serial" value={asset.serial} mono />
      <DetailRow
        label="Age"
        value={formatAge(age)}
        hint={
          age
            ? `${formatDate(age.since)}, from ${AGE_SOURCE_NAMES[age.source]}`
            : unknownAgeHint(serialDates(asset, today))
        }
        onPress={age ? undefined : onEdit}
      />
      <DetailRow
        label="Installed"
        value={asset.installDate && formatDate(asset.installDate)}
      />
      <DetailRow label="Notes" value={asset.notes} />
    </Group>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: METRICS.gap },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
