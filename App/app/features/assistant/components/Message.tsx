import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { assetTitle } from '@home-equipment/data/entities/asset';
import type { ChatMessage } from '@home-equipment/data/entities/chat-message';

import { assetLook } from '@app/assetLook';
import AppText from '@app/components/AppText';
import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useRecords } from '@app/data';
import { BuyRow } from '@app/features/blueprint';
import useTheme from '@app/hooks/useTheme';
import { METRICS } from '@app/theme';

const REQUEST_TITLES = {
  service: 'Request service',
  quote: 'Request quote',
  replacement: 'Request replacement quote',
};

function Answer({ message }: { message: ChatMessage }): ReactElement {
  const navigation = useNavigation();
  const {
    propertyId,
    text,
    citedAssetIds,
    citedPages,
    suggestedParts,
    suggestedRequests,
  } = message;
  const { data: assets = [] } = useRecords('asset', {
    where: { id: citedAssetIds },
  });
  const cited = citedAssetIds.flatMap(
    id => assets.find(asset => asset.id === id) ?? [],
  );
  return (
    <Group>
      <View style={styles.answer}>
        {text.split(/\n+/).map((line, index) => (
          <AppText key={index} selectable>
            {line}
          </AppText>
        ))}
      </View>
      {suggestedParts.map((part, index) => (
        <BuyRow key={index} propertyId={propertyId} {...part} />
      ))}
      {citedPages.map(({ documentId, title, page }) => (
        <Row
          key={`${documentId}:${page}`}
          icon="book-open-variant"
          title={title}
          detail={`Page ${page}`}
          onPress={() => navigation.navigate('Document', { documentId, page })}
        />
      ))}
      {cited.map(asset => (
        <Row
          key={asset.id}
          {...assetLook(asset)}
          title={assetTitle(asset)}
          onPress={() => navigation.navigate('Asset', { assetId: asset.id })}
        />
      ))}
      {suggestedRequests.map(({ assetId, type, partnerName }) => {
        const asset = cited.find(({ id }) => id === assetId);
        return (
          asset && (
            <Row
              key={assetId}
              button
              title={REQUEST_TITLES[type]}
              subtitle={`${partnerName}, for ${assetTitle(asset)}`}
              onPress={() => navigation.navigate('Request', { assetId, type })}
            />
          )
        );
      })}
    </Group>
  );
}

export default function Message({
  message,
}: {
  message: ChatMessage;
}): ReactElement {
  const { colors } = useTheme();
  if (message.role === 'assistant') return <Answer message={message} />;
  return (
    <View style={[styles.question, { backgroundColor: colors.solid }]}>
      <AppText selectable style={{ color: colors.onSolid }}>
        {message.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  answer: {
    gap: 8,
    paddingHorizontal: METRICS.margin,
    paddingVertical: METRICS.gap,
  },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '80%',
    marginHorizontal: METRICS.margin,
    marginVertical: METRICS.gap,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
  },
});
