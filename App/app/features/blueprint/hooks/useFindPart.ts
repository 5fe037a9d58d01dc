import { useCallback, useRef } from 'react';
import { useFocusEffect, useNavigation } from '@react-navigation/native';

import type { Asset } from '@home-equipment/data/entities/asset';
import type { BlueprintPart } from '@home-equipment/data/rules/blueprint';
import { searchFor } from '@home-equipment/data/rules/buying';

import { CAN_EMBED_PAGES } from '@app/modules/WebPage';

import useBuy from './useBuy';

/** Opens the retailer's search for a unit's part, and on return asks for the number. */
export default function useFindPart(
  asset: Asset,
  part: BlueprintPart,
  canEdit: boolean,
): () => Promise<void> {
  const navigation = useNavigation();
  const buy = useBuy();
  const isAway = useRef(false);
  const { id: partId, assetId } = part;
  const askOnReturn = useCallback(() => {
    if (isAway.current)
      navigation.navigate('EditPart', { assetId, partId, after: 'search' });
    isAway.current = false;
  }, [navigation, assetId, partId]);
  useFocusEffect(askOnReturn);

  return async () => {
    isAway.current = (await buy('retailer', searchFor(asset, part))) && canEdit;
    // A browser's shop is in another tab, so the question waits in this one.
    if (!CAN_EMBED_PAGES) askOnReturn();
  };
}
