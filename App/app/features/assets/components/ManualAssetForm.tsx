import type { ComponentProps, ReactElement } from 'react';

import type { HomeModule } from '@home-equipment/data/modules';

import { AttachedPhoto } from '@app/features/documents';

import useAssetForm from '../hooks/useAssetForm';
import { withOrigin } from '../plateReview';

import AssetForm from './AssetForm';

interface Props extends Omit<
  ComponentProps<typeof AssetForm>,
  'form' | 'review'
> {
  /** What the user set out to add. */
  module?: HomeModule;
  typeKey?: string;
}

/** The form with nothing read into it. Its photo is shown whole, to copy from. */
export default function ManualAssetForm({
  module,
  typeKey,
  children,
  ...props
}: Props): ReactElement {
  const { asset, evidence } = props;
  const form = useAssetForm(
    today => asset ?? withOrigin({}, { module, typeKey }, today),
  );
  const photoId = evidence?.photos[0]?.id ?? asset?.nameplatePhotoId;
  return (
    <AssetForm {...props} form={form}>
      {children}
      {photoId && (
        <AttachedPhoto documentId={photoId} label="Nameplate photo" />
      )}
    </AssetForm>
  );
}
