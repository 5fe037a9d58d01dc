import type { ReactElement } from 'react';

import Gone from '@app/components/Gone';
import Page from '@app/components/Page';
import type { ScreenProps } from '@app/routes';

import PartDetails from '../components/PartDetails';
import useBlueprint from '../hooks/useBlueprint';

export default function PartScreen({
  route: { params },
}: ScreenProps<'Part'>): ReactElement {
  const { data: blueprint, isPending } = useBlueprint(params.assetId);
  const part = blueprint?.parts.find(one => one.id === params.partId);
  if (!blueprint || !part)
    return (
      <Page title="Part" loading={isPending}>
        <Gone what="part" />
      </Page>
    );
  return <PartDetails {...blueprint} part={part} />;
}
