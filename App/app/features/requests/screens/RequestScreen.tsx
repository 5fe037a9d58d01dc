import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import EmptyState from '@app/components/EmptyState';
import FormModal from '@app/components/FormModal';
import { useRecord } from '@app/data';
import useLeave from '@app/hooks/useLeave';
import type { ScreenProps } from '@app/routes';

import RequestFields from '../components/RequestFields';
import { useRequestForm } from '../hooks/useRequestForm';

/** The request form for screens other than the asset's card, where the request then shows. */
export default function RequestScreen({
  route: { params },
}: ScreenProps<'Request'>): ReactElement {
  const navigation = useNavigation();
  const leave = useLeave();
  const asset = useRecord('asset', params.assetId);
  const { data: partner, isPending } = useRecord(
    'partner',
    asset.data?.partnerId,
  );
  const { control, isDirty, submit } = useRequestForm(params, () => leave());
  if (partner?.email) {
    return (
      <FormModal
        title={`Ask ${partner.name}`}
        saveLabel="Send"
        dirty={isDirty}
        onSave={submit}
      >
        <RequestFields control={control} partner={partner} />
      </FormModal>
    );
  }
  return (
    <FormModal title="Request" loading={asset.isPending || isPending}>
      <EmptyState
        icon="account-wrench"
        title={
          partner
            ? `${partner.name} has no e-mail address`
            : 'No service partner'
        }
        message="Requests go by e-mail to the contractor that is linked to the asset."
        action={
          partner
            ? {
                label: 'Add an e-mail address',
                onPress: () =>
                  navigation.navigate('EditPartner', { partnerId: partner.id }),
              }
            : {
                label: 'Open partners',
                onPress: () => navigation.navigate('Partners'),
              }
        }
      />
    </FormModal>
  );
}
