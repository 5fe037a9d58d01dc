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
import useToast from '@app/hooks/useToast';

import { useSharingChange, useSharingList } from '../hooks/sharing';
import { useEndedAccess } from '../hooks/useEndedAccess';
import { ROLE_WORDS } from '../roles';

const NAMES_SHOWN = 3;

const placesOf = (names: string[]): string =>
  names.length > NAMES_SHOWN
    ? countOf(names.length, 'property', 'properties')
    : names.join(', ');

function Invitation({
  id,
  role,
  from,
  companyName,
  propertyNames,
}: ReceivedInvitation): ReactElement {
  const change = useSharingChange();
  const toast = useToast();
  // A toast, because an invitation that is no longer open leaves the screen.
  const answer = (
    endpoint: typeof acceptInvitation | typeof dropInvitation,
  ): Promise<unknown> =>
    change(endpoint, { params: { id } }).catch((error: Error) =>
      toast(error.message, { tone: 'danger' }),
    );
  const accept = usePending(() => answer(acceptInvitation));
  const decline = usePending(() => answer(dropInvitation));
  return (
    <Banner
      icon="account-multiple-plus"
      title={`Invitation to ${placesOf(propertyNames)}`}
      message={`From ${from}. Your role: ${ROLE_WORDS[role].name.toLowerCase()}${companyName ? ` of ${companyName}` : ''}.`}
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

/** Open invitations, and word of access that has ended. */
export default function PendingInvitations(): ReactElement {
  const ended = useEndedAccess();
  const { data } = useSharingList(listInvitations);
  return (
    <>
      {ended.names.length > 0 && (
        <Banner
          icon="account-remove"
          title={`You no longer have access to ${placesOf(ended.names)}`}
          message="The owner stopped sharing, or deleted the property."
          onDismiss={ended.dismiss}
        />
      )}
      {data?.invitations.map(one => (
        <Invitation key={one.id} {...one} />
      ))}
    </>
  );
}
