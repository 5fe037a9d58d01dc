import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { assetTitle } from '@home-equipment/data/entities/asset';
import { formatAge } from '@home-equipment/data/rules/age';
import { formatLife } from '@home-equipment/data/rules/life';

import AppText from '@app/components/AppText';
import EmptyState from '@app/components/EmptyState';
import GroupFooter from '@app/components/GroupFooter';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';
import { usePages, useToday } from '@app/data';
import type { ScreenProps } from '@app/routes';
import { dotted } from '@app/utils/dotted';

import { listOutlooks, withAssets } from '../replacements';

const STAGES = [
  ['past', 'Past its typical life'],
  ['near', 'Near the end'],
  ['within', 'Later'],
] as const;

export default function ReplacementsScreen({
  route,
}: ScreenProps<'Replacements'>): ReactElement {
  const { propertyId } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const { items, isLoading, loadMore } = usePages(
    ['replacements', propertyId, today],
    ['asset'],
    async (device, limit) =>
      withAssets(
        device,
        (await listOutlooks(device, propertyId, today)).slice(0, limit),
      ),
  );
  return (
    <ListPage
      title="What to replace"
      loading={isLoading}
      onEndReached={loadMore}
      sections={STAGES.map(([key, header]) => ({
        key,
        header,
        items: items.filter(one => one.stage === key),
      }))}
      keyOf={item => item.id}
      renderRow={({ asset, age, life }) => (
        <Row
          title={assetTitle(asset)}
          subtitle={dotted(formatAge(age), asset.place)}
          onPress={() =>
            navigation.navigate('Asset', {
              assetId: asset.id,
              tab: 'lifecycle',
            })
          }
        >
          <AppText variant="footnote" tone="neutral">
            {`Typical life: ${formatLife(life).toLowerCase()}`}
          </AppText>
        </Row>
      )}
      after={
        items.length > 0 && (
          <GroupFooter text="Typical life comes from published tables, and is no prediction for one unit. Units of unknown age or type are left out." />
        )
      }
      empty={
        <EmptyState
          icon="timer-sand"
          title="No ages to go by"
          message="Give your equipment a type and a manufacture or install date, and it shows here."
        />
      }
    />
  );
}
