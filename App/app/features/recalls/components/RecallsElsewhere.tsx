import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import { useCountsBy } from '@app/data';

/** Home shows one property, and a recall in another must not go unseen. */
export default function RecallsElsewhere({
  propertyId,
}: {
  propertyId: string;
}): ReactElement | null {
  const navigation = useNavigation();
  const { data: counts = {} } = useCountsBy('recall', 'propertyId', {
    dismissed: false,
    matchedBy: 'model',
  });
  const others = Object.keys(counts).filter(id => id !== propertyId).length;
  if (!others) return null;
  return (
    <Banner
      tone="danger"
      title={`Recall warnings at ${countOf(others, 'other property', 'other properties')}`}
      actions={[
        {
          label: 'See which',
          onPress: () => navigation.navigate('SwitchProperty'),
        },
      ]}
    />
  );
}
