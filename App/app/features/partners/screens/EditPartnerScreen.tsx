import type { ReactElement } from 'react';

import FormLoader from '@app/components/FormLoader';
import { useDevice } from '@app/data';
import type { ScreenProps } from '@app/routes';

import PartnerEditor from '../components/PartnerEditor';

export default function EditPartnerScreen({
  route,
}: ScreenProps<'EditPartner'>): ReactElement {
  const partnerId = route.params?.partnerId;
  const device = useDevice();
  if (!partnerId) return <PartnerEditor saved={null} />;
  return (
    <FormLoader title="Partner" load={() => device.get('partner', partnerId)}>
      {saved => <PartnerEditor saved={saved} />}
    </FormLoader>
  );
}
