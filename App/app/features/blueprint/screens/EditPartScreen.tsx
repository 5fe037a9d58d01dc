import type { ReactElement } from 'react';

import FormModal from '@app/components/FormModal';
import Gone from '@app/components/Gone';
import type { ScreenProps } from '@app/routes';

import PartForm from '../components/PartForm';
import useBlueprint from '../hooks/useBlueprint';

export default function EditPartScreen({
  route: { params },
}: ScreenProps<'EditPart'>): ReactElement {
  const { data: blueprint, isPending } = useBlueprint(params.assetId);
  const part = blueprint?.parts.find(one => one.id === params.partId);
  if (blueprint && (part || !params.partId))
    return (
      <PartForm asset={blueprint.asset} part={part} after={params.after} />
    );
  return (
    <FormModal title="Part" loading={isPending}>
      <Gone what="part" />
    </FormModal>
  );
}
