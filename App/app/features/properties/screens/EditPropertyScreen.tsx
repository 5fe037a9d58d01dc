import { type ReactElement, useState } from 'react';

import { changedFields } from '@home-equipment/data/edits';

import FormModal from '@app/components/FormModal';
import { useAccount, useDevice, useProperties } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import { useAppDispatch } from '@app/redux/hooks';
import { propertySelected } from '@app/redux/preferencesSlice';
import type { ScreenProps } from '@app/routes';

import PropertyFields from '../components/PropertyFields';
import usePropertyForm from '../hooks/usePropertyForm';

export default function EditPropertyScreen({
  route,
}: ScreenProps<'EditProperty'>): ReactElement {
  const propertyId = route.params?.propertyId;
  const device = useDevice();
  const dispatch = useAppDispatch();
  const leave = useLeave();
  const properties = useProperties();
  // As it was when the form opened, so that saving undoes nothing that synced in since.
  const [opened] = useState(properties.find(one => one.id === propertyId));
  const { user } = useAccount();
  const ownsOne = properties.some(one => one.ownerId === user.id);
  const form = usePropertyForm(
    opened ?? { kind: ownsOne ? 'rental' : 'residence' },
  );
  const save = form.handleSubmit(async values => {
    if (opened) {
      await device.update(
        'property',
        opened.id,
        changedFields('property', opened, values),
      );
    } else {
      dispatch(propertySelected(await device.create('property', values)));
    }
    leave();
  });
  return (
    <FormModal
      title={propertyId ? 'Edit property' : 'New property'}
      dirty={form.formState.isDirty}
      onSave={save}
    >
      <PropertyFields form={form} />
    </FormModal>
  );
}
