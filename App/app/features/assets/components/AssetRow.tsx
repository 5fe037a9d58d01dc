import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';
import { dueAt } from '@home-equipment/data/rules/due';

import AppText from '@app/components/AppText';
import Row from '@app/components/Row';
import { useRecords, useToday } from '@app/data';
import { usePhotoUri } from '@app/features/documents';
import { MODULE_LOOKS } from '@app/theme';
import { dotted } from '@app/utils/dotted';

export default function AssetRow({ asset }: { asset: Asset }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const age = ageOf(asset, today);
  const { data: tasks = [] } = useRecords('lifecycleTask', {
    where: { assetId: asset.id },
  });
  const [next] = tasks
    .map(task => ({ title: task.title, date: dueAt(task, asset) }))
    .sort((a, b) => a.date.localeCompare(b.date));
  const isOverdue = next && next.date < today;
  const title = assetTitle(asset);
  const subtitle = dotted(age ? formatAge(age) : 'Age unknown', asset.place);
  const due =
    next &&
    `${next.title}: ${isOverdue ? 'overdue since' : 'due'} ${formatDate(next.date)}`;

  return (
    <Row
      {...MODULE_LOOKS[asset.module]}
      thumbnail={usePhotoUri(asset.nameplatePhotoId, 'thumbnail')}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={[title, subtitle, due].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
    >
      {!!due && (
        <AppText variant="footnote" tone={isOverdue ? 'danger' : 'neutral'}>
          {due}
        </AppText>
      )}
    </Row>
  );
}
