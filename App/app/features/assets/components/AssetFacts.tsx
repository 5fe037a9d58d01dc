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
import { datesOfSerial } from '@home-equipment/equipment-catalog/work-out';

import { assetLook } from '@app/assetLook';
import AppText from '@app/components/AppText';
import Badge from '@app/components/Badge';
import CustomRow from '@app/components/CustomRow';
import DetailRow from '@app/components/DetailRow';
import Group from '@app/components/Group';
import Hairline from '@app/components/Hairline';
import IconSquare from '@app/components/IconSquare';
import Row from '@app/components/Row';
import { useToday } from '@app/data';
import { METRICS } from '@app/theme';
import { dotted } from '@app/utils/dotted';

import useNewNameplate from '../hooks/useNewNameplate';
import { unknownAgeHint, warrantyBadge } from '../wording';

import NameplateTile from './NameplateTile';
import ReadPhotoOffer from './ReadPhotoOffer';

interface Props {
  asset: Asset;
  /** Left out where the user may not edit. */
  onEdit?: () => void;
}

export default function AssetFacts({ asset, onEdit }: Props): ReactElement {
  const today = useToday();
  const age = ageOf(asset, today);
  const addPhoto = useNewNameplate(asset);
  // The page's title has the brand and the type, unless the asset has a name.
  const [headline, ...rest] = [
    asset.name &&
      [asset.brand, asset.systemType]
        .filter(word => word !== UNKNOWN)
        .join(' ')
        .trim(),
    asset.capacity,
    asset.place,
  ].filter(Boolean);
  const summary = dotted(
    ...rest,
    asset.installDate && `Installed ${formatDate(asset.installDate)}`,
  );
  return (
    <Group>
      <CustomRow>
        <View style={styles.identity}>
          <IconSquare {...assetLook(asset)} size={44} />
          <View style={styles.words}>
            <View style={styles.headline}>
              <AppText variant="headline" style={styles.fill}>
                {headline ?? MODULE_NAMES[asset.module]}
              </AppText>
              {asset.aiAsset && (
                <Badge label="AI asset" tone="accent" icon="creation" />
              )}
            </View>
            {!!summary && (
              <AppText variant="subhead" tone="neutral">
                {summary}
              </AppText>
            )}
            {asset.warrantyEndDate && (
              <Badge {...warrantyBadge(asset.warrantyEndDate, today)} />
            )}
          </View>
        </View>
      </CustomRow>
      <View style={styles.plate}>
        <Hairline inset={METRICS.margin} />
        <View style={styles.fill}>
          <DetailRow
            label="Model"
            value={asset.model === UNKNOWN ? null : asset.model}
            placeholder={UNKNOWN}
            mono
          />
          <DetailRow
            label="Serial"
            value={asset.serial}
            placeholder="Not recorded"
            mono
          />
        </View>
        <NameplateTile asset={asset} onAdd={onEdit && addPhoto.run} />
      </View>
      {!!addPhoto.error && (
        <Row
          title="The photo was not added"
          subtitle={addPhoto.error}
          tone="danger"
        />
      )}
      <DetailRow
        label="Age"
        value={formatAge(age)}
        hint={
          age
            ? `${formatDate(age.since)}, from ${AGE_SOURCE_NAMES[age.source]}`
            : unknownAgeHint(
                datesOfSerial(asset, today).candidates.map(one => one.date),
              )
        }
        onPress={age ? undefined : onEdit}
      />
      {onEdit && <ReadPhotoOffer asset={asset} />}
    </Group>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: METRICS.gap },
  plate: { flexDirection: 'row' },
  fill: { flex: 1 },
  headline: { flexDirection: 'row', alignSelf: 'stretch', gap: 8 },
  words: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
