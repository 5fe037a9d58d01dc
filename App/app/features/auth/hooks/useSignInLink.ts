import { useEffect } from 'react';

import { useMutation } from '@tanstack/react-query';

import { signInWithLink } from '@home-equipment/data/api/auth';

import { useSession } from '@app/data';

import { watchSignInLinks } from '../signInLinks';
import { deviceTimeZone } from '../timeZone';

interface LinkState {
  isPending: boolean;
  error: Error | null;
  reset: () => void;
}

/** Signs in as soon as a link opens the app. */
export default function useSignInLink(): LinkState {
  const { callApi, signIn } = useSession();
  const { mutate, isPending, error, reset } = useMutation({
    networkMode: 'always',
    mutationFn: async (token: string) => {
      const body = { token, timeZone: deviceTimeZone() };
      await signIn(await callApi(signInWithLink, { body }));
    },
  });
  useEffect(() => watchSignInLinks(mutate), [mutate]);
  return { isPending, error, reset };
}
