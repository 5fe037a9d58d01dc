import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import Banner from '@app/components/Banner';
import { useDevice } from '@app/data';
import usePending from '@app/hooks/usePending';

import { answerOffers } from '../writes';

interface Props {
  title: string;
  message?: string;
  assetIds: string[];
  isInPlan: boolean;
}

/** Offers the catalogue's tasks that assets lack. */
export default function TaskOffer({
  title,
  message,
  assetIds,
  isInPlan,
}: Props): ReactElement {
  const navigation = useNavigation();
  const device = useDevice();
  const add = usePending(() => answerOffers(device, assetIds, true));
  const decline = usePending(() => answerOffers(device, assetIds, false));
  const error = add.error ?? decline.error;
  return (
    <Banner
      tone={error ? 'danger' : 'info'}
      title={title}
      message={error ?? message}
      actions={[
        isInPlan
          ? { label: 'Add them', onPress: add.run, busy: add.pending }
          : {
              label: 'See plans',
              onPress: () =>
                navigation.navigate('Plans', { feature: 'automaticTasks' }),
            },
        { label: 'No thanks', onPress: decline.run },
      ]}
    />
  );
}
