import type { ReactElement } from 'react';

import type { ScreenProps } from '@app/utils/screens';

import GonePage from '../components/GonePage';
import PartDetails from '../components/PartDetails';
import useBlueprint from '../hooks/useBlueprint';

export default function PartScreen({
  route: { params },
}: ScreenProps<'Part'>): ReactElement {
  const { data: blueprint, isPending } = useBlueprint(params.assetId);
  const part = blueprint?.parts.find(one => one.id === params.partId);
  if (!blueprint || !part) return <GonePage what="Part" loading={isPending} />;
  return <PartDetails {...blueprint} part={part} />;
}
