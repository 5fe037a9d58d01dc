import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { NavigationContainerRefContext } from '@react-navigation/native';

import type { Asset } from '@home-equipment/data/entities/asset';
import { newId } from '@home-equipment/data/ids';

import AppText from '@app/components/AppText';
import FormModal from '@app/components/FormModal';
import { useDevice, useProperties, useToday } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import useLeave from '@app/hooks/useLeave';
import { successFeedback } from '@app/modules/haptics';
import { BLOCK, METRICS } from '@app/theme';

import { assetWrites, type PlateEvidence, valuesToStore } from '../assetWrites';
import type { AssetFormState, AssetValues } from '../hooks/useAssetForm';
import type { PlateReview } from '../plateReview';
import { dateConflict } from '../typedDates';

import AssetFields from './AssetFields';
import DeleteAsset from './DeleteAsset';
import DuplicateBanner from './DuplicateBanner';

interface Props {
  title: string;
  form: AssetFormState;
  propertyId: string;
  /** Left out for a new asset. */
  asset?: Asset;
  /** The unit that a new asset takes over from. */
  replacesId?: string;
  evidence?: PlateEvidence;
  review?: PlateReview;
  /** Where a new asset opens once it is saved. */
  cardRoute?: 'Asset' | 'ScannedAsset';
  /** Shown above the fields. */
  children?: ReactNode;
}

export default function AssetForm({
  title,
  form,
  propertyId,
  asset,
  replacesId,
  evidence = { photos: [] },
  review,
  cardRoute = 'Asset',
  children,
}: Props): ReactElement {
  const device = useDevice();
  const leave = useLeave();
  const confirm = useConfirm();
  const today = useToday();
  const container = useContext(NavigationContainerRefContext);
  const property = useProperties().find(one => one.id === propertyId);
  const [id] = useState(() => asset?.id ?? newId());
  const [original] = useState(asset);

  async function acceptsDates(values: AssetValues): Promise<boolean> {
    const conflict = dateConflict(values, today);
    if (!conflict || conflict === dateConflict(original ?? {}, today))
      return true;
    return confirm({
      title: 'Installed before it was made?',
      message: conflict,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  }

  async function save(values: AssetValues): Promise<void> {
    if (!(await acceptsDates(values))) return;
    await device.write(
      assetWrites({
        id,
        propertyId,
        values: valuesToStore(values, original, today),
        evidence,
        original,
        replacesId,
      }),
    );
    successFeedback();
    leave();
    // The container opens the card inside the current tab; the modal's own navigator would cover the tabs.
    if (!original) container?.navigate(cardRoute, { assetId: id });
  }

  function leaveCard(): void {
    leave();
    const below: { assetId?: string } | undefined =
      container?.getCurrentRoute()?.params;
    if (below?.assetId === id) container?.goBack();
  }

  const { dirtyFields } = form.formState;
  return (
    <FormModal
      title={title}
      dirty={
        Object.keys(dirtyFields).some(name => name !== 'workedOut') ||
        evidence.photos.length > 0
      }
      onSave={form.handleSubmit(save)}
    >
      {property && (
        <AppText
          variant="subhead"
          tone="neutral"
          centered
          style={styles.property}
        >
          {`${original ? 'In' : 'Adding to'} ${property.name}`}
        </AppText>
      )}
      <DuplicateBanner form={form} propertyId={propertyId} assetId={id} />
      {children}
      <AssetFields form={form} propertyId={propertyId} review={review} />
      {asset && !review && <DeleteAsset asset={asset} onDeleted={leaveCard} />}
    </FormModal>
  );
}

const styles = StyleSheet.create({
  property: { ...BLOCK, marginBottom: METRICS.gap },
});
