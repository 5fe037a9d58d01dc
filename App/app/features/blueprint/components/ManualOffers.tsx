import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Document } from '@home-equipment/data/entities/document';

import ActionButton from '@app/components/ActionButton';
import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import EmptyState from '@app/components/EmptyState';
import Group from '@app/components/Group';
import ListPage from '@app/components/ListPage';
import Row from '@app/components/Row';

import type { Blueprint } from '../hooks/useBlueprint';
import useManualOffers from '../hooks/useManualOffers';
import useSave from '../hooks/useSave';

export default function ManualOffers({
  blueprint,
  manual,
}: {
  blueprint: Blueprint;
  manual: Document;
}): ReactElement {
  const navigation = useNavigation();
  const save = useSave();
  const { waiting, open, rejectedCount, reject, restoreRejected } =
    useManualOffers(blueprint, manual);
  return (
    <ListPage
      title="From the manual"
      sections={[
        {
          key: 'parts',
          header: 'Parts and sizes',
          items: open.filter(offer => !offer.isTask),
          footer: `A manual can cover several models. Open the page to check that a part is for the ${blueprint.asset.model}.`,
        },
        {
          key: 'tasks',
          header: 'Maintenance',
          items: open.filter(offer => offer.isTask),
        },
      ]}
      keyOf={offer => offer.key}
      renderRow={offer => (
        <Row
          title={offer.title}
          accessibilityLabel={`${offer.title}, ${offer.value}, page ${offer.page}`}
          onPress={() =>
            navigation.navigate('Document', {
              documentId: manual.id,
              page: offer.page,
            })
          }
          trailing={
            <View style={styles.choices}>
              <Button
                small
                variant="secondary"
                label="Accept"
                accessibilityLabel={`Accept ${offer.title}, ${offer.value}`}
                onPress={() =>
                  save(
                    offer.writes,
                    offer.isTask ? 'Reminder set' : 'Added to the blueprint',
                  )
                }
              />
              <ActionButton
                icon="close"
                tone="neutral"
                label={`Reject ${offer.title}, ${offer.value}`}
                onPress={() => reject(offer)}
              />
            </View>
          }
        >
          <AppText mono={!offer.isTask}>{offer.value}</AppText>
          {!!offer.quote && (
            <AppText
              variant="footnote"
              tone="neutral"
              numberOfLines={3}
            >{`“${offer.quote}”`}</AppText>
          )}
          <AppText
            variant="footnote"
            tone="accent"
          >{`Page ${offer.page}`}</AppText>
        </Row>
      )}
      empty={
        <EmptyState
          icon="book-open-variant"
          title={waiting ? 'Not read yet' : 'Nothing to review'}
          message={
            waiting ??
            'You can still add a part by photographing or typing its number.'
          }
        />
      }
      after={
        rejectedCount > 0 && (
          <Group>
            <Row
              button
              title={`Bring back ${rejectedCount} rejected`}
              onPress={restoreRejected}
            />
          </Group>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', alignItems: 'center' },
});
