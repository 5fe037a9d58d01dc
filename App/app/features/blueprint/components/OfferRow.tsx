import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import ActionButton from '@app/components/ActionButton';
import AppText from '@app/components/AppText';
import Button from '@app/components/Button';
import Icon from '@app/components/Icon';
import Row from '@app/components/Row';
import { METRICS } from '@app/theme';

import type { ManualOffer } from '../manualOffers';

export type Verdict = 'accepted' | 'rejected';

interface Props {
  offer: ManualOffer;
  manualId: string;
  verdict?: Verdict;
  /** No verdict takes a rejection back. */
  onDecide: (verdict?: Verdict) => void;
}

export default function OfferRow({
  offer,
  manualId,
  verdict,
  onDecide,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { title, value, maker, page, quote } = offer;
  const name = `${title}, ${value}`;
  return (
    <Row
      title={title}
      accessibilityLabel={`${name}, page ${page}${verdict ? `, ${verdict}` : ''}`}
      onPress={() =>
        navigation.navigate('Document', { documentId: manualId, page })
      }
      trailing={
        <View style={styles.choices}>
          {verdict === 'accepted' ? (
            <AppText variant="subhead" tone="success" weight="600">
              Added
            </AppText>
          ) : (
            <Button
              small
              variant="secondary"
              label={verdict ? 'Undo' : 'Accept'}
              accessibilityLabel={`${verdict ? 'Undo rejecting' : 'Accept'} ${name}`}
              onPress={() => onDecide(verdict ? undefined : 'accepted')}
            />
          )}
          <View style={styles.last}>
            {verdict === 'accepted' && (
              <Icon name="check-circle" tone="success" />
            )}
            {!verdict && (
              <ActionButton
                icon="close"
                tone="neutral"
                label={`Reject ${name}`}
                onPress={() => onDecide('rejected')}
              />
            )}
          </View>
        </View>
      }
    >
      <AppText
        mono={offer.section !== 'task'}
        style={verdict === 'rejected' && styles.struck}
      >
        {value}
      </AppText>
      {!!maker && (
        <AppText variant="footnote" tone="neutral">
          {maker}
        </AppText>
      )}
      {!!quote && (
        <AppText
          variant="footnote"
          tone="neutral"
          numberOfLines={3}
        >{`“${quote}”`}</AppText>
      )}
      <AppText variant="footnote" tone="accent">{`Page ${page}`}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: 124,
  },
  last: { width: METRICS.target, alignItems: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
