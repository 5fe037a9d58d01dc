import { Platform } from 'react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

import { signInWithAppleToken } from '@home-equipment/data/api/apple-sign-in';
import { requestSignIn } from '@home-equipment/data/api/auth';

import Banner from '@app/components/Banner';
import Block from '@app/components/Block';
import Button from '@app/components/Button';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { createApi, useSession } from '@app/data';
import usePending from '@app/hooks/usePending';
import {
  isAppleSignInAvailable,
  signInWithApple,
} from '@app/modules/appleSignIn';
import { useAppDispatch } from '@app/redux/hooks';
import { serverUrlChanged } from '@app/redux/preferencesSlice';

import { deviceTimeZone } from '../timeZone';

export interface SentMail {
  email: string;
  sentTo: 'email' | 'console';
}

interface Props {
  email: string;
  onSent: (mail: SentMail) => void;
}

const schema = requestSignIn.body.extend({
  server: z
    .string()
    .trim()
    .regex(/^https?:\/\/[^\s/]\S*$/i, 'Start with https:// or http://')
    .transform(address => address.replace(/\/+$/, '')),
});

export default function EmailStep({ email, onSent }: Props): ReactElement {
  const { serverUrl, signIn } = useSession();
  const dispatch = useAppDispatch();
  const { control, handleSubmit, trigger, getValues } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { email, server: serverUrl },
  });
  const send = usePending(
    handleSubmit(async ({ server, ...body }) => {
      const api = createApi({ serverUrl: server });
      const { sentTo } = await api.call(requestSignIn, { body });
      if (server !== serverUrl) dispatch(serverUrlChanged(server));
      onSent({ ...body, sentTo });
    }),
  );
  const apple = usePending(async () => {
    if (!(await trigger('server'))) return;
    const server = schema.shape.server.parse(getValues('server'));
    const credential = await signInWithApple();
    if (!credential) return;
    const body = { ...credential, timeZone: deviceTimeZone() };
    const session = await createApi({ serverUrl: server }).call(
      signInWithAppleToken,
      { body },
    );
    if (server !== serverUrl) dispatch(serverUrlChanged(server));
    await signIn(session);
  });
  const error = send.error ?? apple.error;
  return (
    <>
      {!!error && <Banner tone="danger" message={error} />}
      <Group footer="There is no password. A new address makes a free account.">
        <TextField
          control={control}
          name="email"
          kind="email"
          label="E-mail address"
          placeholder="you@example.com"
          enterKeyHint="send"
          onSubmitEditing={send.run}
        />
        {Platform.OS !== 'web' && (
          <TextField
            control={control}
            name="server"
            kind="url"
            label="Server address"
            placeholder="https://equipment.example.com"
          />
        )}
      </Group>
      <Block>
        <Button
          label="Send sign-in link"
          busy={send.pending}
          onPress={send.run}
        />
        {isAppleSignInAvailable() && (
          <Button
            label="Sign in with Apple"
            icon="apple"
            variant="secondary"
            busy={apple.pending}
            onPress={apple.run}
          />
        )}
      </Block>
    </>
  );
}
