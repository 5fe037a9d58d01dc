import { useEffect, useState } from 'react';

import { useMutation } from '@tanstack/react-query';

import { signInWithLink } from '@home-equipment/data/api/auth';

import { createApi, useSession } from '@app/data';
import useConfirm from '@app/hooks/useConfirm';
import { useAppDispatch } from '@app/redux/hooks';
import { serverUrlChanged } from '@app/redux/preferencesSlice';

import type { SignInLink } from '../appLink';
import { openInApp, watchSignInLinks } from '../signInLinks';
import { deviceTimeZone } from '../timeZone';

interface LinkState {
  /** In a phone's browser, a token waits unspent until the user says where to sign in. */
  heldToken: string | undefined;
  signInHere: () => void;
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

/** Signs in when a link opens the app. */
export default function useSignInLink(): LinkState {
  const { serverUrl, signIn } = useSession();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [heldToken, setHeldToken] = useState<string>();
  const { mutate, isPending, error, reset } = useMutation({
    networkMode: 'always',
    gcTime: 0,
    async mutationFn({ server = serverUrl, token }: SignInLink) {
      const isOtherServer = server !== serverUrl;
      const question = {
        title: 'Use this server?',
        message: `Your records would be kept at ${server}. Go on only if you know that address.`,
        confirmLabel: 'Use server',
      };
      if (isOtherServer && !(await confirm(question))) return;
      if (isOtherServer) dispatch(serverUrlChanged(server));
      if (!token) return;
      const body = { token, timeZone: deviceTimeZone() };
      const api = createApi({ serverUrl: server });
      await signIn(await api.call(signInWithLink, { body }));
    },
  });
  useEffect(
    () =>
      watchSignInLinks(link =>
        openInApp ? setHeldToken(link.token) : mutate(link),
      ),
    [mutate],
  );
  function signInHere(): void {
    setHeldToken(undefined);
    mutate({ token: heldToken });
  }
  return { heldToken, signInHere, isPending, error, reset };
}
