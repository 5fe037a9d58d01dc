import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { type Asset, assetTitle } from '@home-equipment/data/entities/asset';
import { ageOf, formatAge } from '@home-equipment/data/rules/age';
import type { TaskStanding } from '@home-equipment/data/rules/due';

import { assetLook } from '@app/assetLook';
import AppText from '@app/components/AppText';
import Row from '@app/components/Row';
import { useToday } from '@app/data';
import { usePhotoUri } from '@app/features/documents';
import { dotted } from '@app/utils/dotted';

interface Props {
  asset: Asset;
  /** Soonest first. */
  tasks: TaskStanding[];
}

export default function AssetRow({ asset, tasks }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const age = ageOf(asset, today);

  const next = tasks.find(({ state }) => state === 'tracked');
  const isOverdue = next && next.due < today;
  const title = assetTitle(asset);
  const subtitle = dotted(age ? formatAge(age) : 'Age unknown', asset.place);
  const due =
    next &&
    `${next.task.title}: ${isOverdue ? 'overdue since' : 'due'} ${formatDate(next.due)}`;

  return (
    <Row
      {...assetLook(asset)}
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
