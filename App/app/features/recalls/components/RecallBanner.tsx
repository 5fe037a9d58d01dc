import { Linking } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatDate } from '@home-equipment/data/dates';
import { assetTitle } from '@home-equipment/data/entities/asset';
import type { Recall } from '@home-equipment/data/entities/recall';

import Banner from '@app/components/Banner';
import type { Action } from '@app/components/types';
import { useDevice, usePropertyAccess, useRecord } from '@app/data';
import useToast from '@app/hooks/useToast';

interface Props {
  recall: Recall;
  /** Anywhere else, it leads to the asset's card. */
  isOnCard: boolean;
}

export default function RecallBanner({
  recall,
  isOnCard,
}: Props): ReactElement | null {
  const { id, assetId, title, date, hazard, remedy, url, dismissed } = recall;
  const navigation = useNavigation();
  const device = useDevice();
  const toast = useToast();
  const access = usePropertyAccess(recall.propertyId);
  const { data: asset } = useRecord('asset', assetId);
  if (!asset || asset.retiredOn) return null;

  const report = (error: Error): void =>
    toast(error.message, { tone: 'danger' });
  const actions: Action[] = [];
  if (!isOnCard)
    actions.push({
      label: 'What to do',
      onPress: () => navigation.navigate('Asset', { assetId }),
    });
  else if (url)
    actions.push({
      label: 'Read the notice',
      onPress: () => Linking.openURL(url).catch(report),
    });
  if (access?.can('update', 'recall')) {
    actions.push({
      label: dismissed ? 'Show again' : 'Dismiss',
      onPress: () =>
        device.update('recall', id, { dismissed: !dismissed }).catch(report),
    });
  }

  const heading = `${title} (${formatDate(date)})`;
  if (dismissed)
    return (
      <Banner
        icon="bell-off-outline"
        title="Dismissed recall"
        message={heading}
        actions={actions}
      />
    );
  const isByModel = recall.matchedBy === 'model';
  const lines = [
    heading,
    (isByModel || isOnCard) && hazard && `Hazard: ${hazard}`,
    isOnCard && remedy && `Remedy: ${remedy}`,
    isOnCard &&
      (isByModel
        ? 'The brand and model match. Check the serial number against the notice.'
        : 'The notice lists no models. Its brand, product and years fit, so check it against your unit.'),
  ];
  return (
    <Banner
      tone={isByModel ? 'danger' : 'warning'}
      title={
        isByModel
          ? `${assetTitle(asset)} may be affected by a recall`
          : `Check this notice for ${assetTitle(asset)}`
      }
      message={lines.filter(Boolean).join('\n')}
      actions={actions}
    />
  );
}
