import { type ReactElement, useState } from 'react';

import { partition } from 'es-toolkit';

import { countOf } from '@home-equipment/data/words';

import Group from '@app/components/Group';
import Row from '@app/components/Row';
import { useRecords } from '@app/data';

import RecallBanner from './RecallBanner';
import RecallsElsewhere from './RecallsElsewhere';

const MOST_ON_HOME = 2;
const MORE_AT_A_TIME = 20;

interface Props {
  propertyId: string;
  assetId?: string;
}

/** A property's recall warnings or, with `assetId`, one asset's, dismissed ones included. */
export default function RecallBanners({
  propertyId,
  assetId,
}: Props): ReactElement {
  const [most, setMost] = useState(MOST_ON_HOME);
  const { data: recalls = [] } = useRecords('recall', {
    where: { propertyId, assetId },
    orderBy: '-date',
  });
  const all = partition(
    recalls.filter(recall => assetId || !recall.dismissed),
    recall => recall.matchedBy === 'model',
  ).flat();
  const shown = assetId ? all : all.slice(0, most);

  return (
    <>
      {shown.map(recall => (
        <RecallBanner
          key={recall.id}
          recall={recall}
          isOnCard={Boolean(assetId)}
        />
      ))}
      {shown.length < all.length && (
        <Group>
          <Row
            button
            title={countOf(all.length - shown.length, 'more recall notice')}
            onPress={() => setMost(most + MORE_AT_A_TIME)}
          />
        </Group>
      )}
      {!assetId && <RecallsElsewhere propertyId={propertyId} />}
    </>
  );
}
