import { Platform, StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { signInWithAppleToken } from '@home-equipment/data/api/apple-sign-in';
import { requestSignIn } from '@home-equipment/data/api/auth';

import Banner from '@app/components/Banner';
import Block from '@app/components/Block';
import Button from '@app/components/Button';
import Group from '@app/components/Group';
import Spinner from '@app/components/Spinner';
import TextField from '@app/components/TextField';
import { createApi, useSession } from '@app/data';
import usePending from '@app/hooks/usePending';
import useTheme from '@app/hooks/useTheme';
import AppleButton from '@app/modules/AppleButton';
import { signInWithApple } from '@app/modules/appleSignIn';
import { useAppDispatch } from '@app/redux/hooks';
import { serverUrlChanged } from '@app/redux/preferencesSlice';
import { METRICS } from '@app/theme';

import { serverAddress } from '../serverAddress';
import { openInApp } from '../signInLinks';
import { deviceTimeZone } from '../timeZone';

export interface SentMail {
  email: string;
  sentTo: 'email' | 'console';
}

interface Props {
  email: string;
  onSent: (mail: SentMail) => void;
}

const schema = requestSignIn.body.extend({ server: serverAddress });

export default function EmailStep({ email, onSent }: Props): ReactElement {
  const { serverUrl, signIn } = useSession();
  const { dark } = useTheme();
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
    const server = serverAddress.parse(getValues('server'));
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
        <AppleButton
          onDarkGround={dark}
          cornerRadius={METRICS.controlRadius}
          onPress={apple.run}
          style={styles.apple}
        />
        {apple.pending && <Spinner label="Signing in" />}
        {openInApp && (
          <Button
            label="Open in the app"
            variant="secondary"
            onPress={() => openInApp?.()}
          />
        )}
      </Block>
    </>
  );
}

const styles = StyleSheet.create({
  apple: { height: METRICS.rowHeight },
});
