import type { ReactElement } from 'react';

import {
  acceptInvitation,
  dropInvitation,
  listInvitations,
  type ReceivedInvitation,
} from '@home-equipment/data/api/sharing';
import { countOf } from '@home-equipment/data/words';

import Banner from '@app/components/Banner';
import usePending from '@app/hooks/usePending';

import { useSharingChange, useSharingList } from '../hooks/sharing';
import { ROLE_WORDS } from '../roles';

const NAMES_SHOWN = 3;

function Invitation({
  id,
  role,
  from,
  propertyNames,
}: ReceivedInvitation): ReactElement {
  const change = useSharingChange();
  const accept = usePending(() => change(acceptInvitation, { params: { id } }));
  const decline = usePending(() => change(dropInvitation, { params: { id } }));
  const places =
    propertyNames.length > NAMES_SHOWN
      ? countOf(propertyNames.length, 'property', 'properties')
      : propertyNames.join(', ');
  const error = accept.error ?? decline.error;
  return (
    <Banner
      tone={error ? 'danger' : undefined}
      icon="account-multiple-plus"
      title={`Invitation to ${places}`}
      message={
        error ??
        `From ${from}. Your role: ${ROLE_WORDS[role].name.toLowerCase()}.`
      }
      actions={[
        {
          label: 'Accept',
          onPress: accept.run,
          busy: accept.pending,
          disabled: decline.pending,
        },
        {
          label: 'Decline',
          onPress: decline.run,
          busy: decline.pending,
          disabled: accept.pending,
        },
      ]}
    />
  );
}

export default function PendingInvitations(): ReactElement {
  const { data } = useSharingList(listInvitations);
  return (
    <>
      {data?.invitations.map(one => (
        <Invitation key={one.id} {...one} />
      ))}
    </>
  );
}
