import { useEffect } from 'react';

import { useAccount } from '@app/data';
import useToast from '@app/hooks/useToast';

import { openInApp, watchSignInLinks } from '../signInLinks';

/** While signed in, a link must neither switch accounts nor wait in the address for the next sign-out. */
export default function useDeclineSignInLinks(): void {
  const toast = useToast();
  const { email } = useAccount().user;
  useEffect(
    () =>
      watchSignInLinks(({ token }) => {
        const action = {
          label: 'Open in the app',
          onPress: () => openInApp?.(token),
        };
        toast(`Already signed in as ${email}`, openInApp ? { action } : {});
      }),
    [toast, email],
  );
}
