import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import type { LifecycleTask } from '@home-equipment/data/entities/lifecycle-task';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';
import { dueAt } from '@home-equipment/data/rules/due';

import AppText from '@app/components/AppText';
import Row from '@app/components/Row';
import { useToday } from '@app/data';
import { usePhotoUri } from '@app/features/documents';
import { MODULE_LOOKS } from '@app/theme';
import { compareText } from '@app/utils/compareText';
import { dotted } from '@app/utils/dotted';

interface Props {
  asset: Asset;
  tasks: LifecycleTask[];
}

export default function AssetRow({ asset, tasks }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const age = ageOf(asset, today);

  const [next] = tasks
    .map(task => ({ title: task.title, date: dueAt(task, asset) }))
    .sort((a, b) => compareText(a.date, b.date));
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
