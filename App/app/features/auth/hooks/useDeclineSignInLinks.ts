import { useEffect } from 'react';

import { useAccount } from '@app/data';
import useToast from '@app/hooks/useToast';

import { watchSignInLinks } from '../signInLinks';

/** While signed in, a link must neither switch accounts nor wait in the address for the next sign-out. */
export default function useDeclineSignInLinks(): void {
  const toast = useToast();
  const { email } = useAccount().user;
  useEffect(
    () => watchSignInLinks(() => toast(`Already signed in as ${email}`)),
    [toast, email],
  );
}
