import type { ReactElement } from 'react';

import FormModal from '@app/components/FormModal';
import { useDevice, useProperties } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import { useAppDispatch } from '@app/redux/hooks';
import { propertySelected } from '@app/redux/preferencesSlice';
import type { ScreenProps } from '@app/utils/screens';

import PropertyFields from '../components/PropertyFields';
import usePropertyForm from '../hooks/usePropertyForm';

export default function EditPropertyScreen({
  route,
}: ScreenProps<'EditProperty'>): ReactElement {
  const propertyId = route.params?.propertyId;
  const device = useDevice();
  const dispatch = useAppDispatch();
  const leave = useLeave();
  const form = usePropertyForm(
    useProperties().find(one => one.id === propertyId),
  );
  const { isDirty, dirtyFields } = form.formState;
  const save = form.handleSubmit(async values => {
    if (propertyId) {
      // A field that someone else changed while the form was open keeps their value.
      const edited = Object.entries(values).filter(
        ([name]) => name in dirtyFields,
      );
      await device.update('property', propertyId, Object.fromEntries(edited));
    } else {
      dispatch(propertySelected(await device.create('property', values)));
    }
    leave();
  });
  return (
    <FormModal
      title={propertyId ? 'Edit property' : 'New property'}
      dirty={isDirty}
      onSave={save}
    >
      <PropertyFields form={form} />
    </FormModal>
  );
}
