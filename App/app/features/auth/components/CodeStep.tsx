import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { zodResolver } from '@hookform/resolvers/zod';

import { signInWithCode } from '@home-equipment/data/api/auth';

import Banner from '@app/components/Banner';
import Block from '@app/components/Block';
import Button from '@app/components/Button';
import Group from '@app/components/Group';
import TextField from '@app/components/TextField';
import { useSession } from '@app/data';
import usePending from '@app/hooks/usePending';

import { deviceTimeZone } from '../timeZone';

import type { SentMail } from './EmailStep';

interface Props extends SentMail {
  onBack: () => void;
}

const schema = signInWithCode.body.pick({ code: true });

export default function CodeStep({
  email,
  sentTo,
  onBack,
}: Props): ReactElement {
  const { callApi, signIn } = useSession();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { code: '' },
  });
  const submit = usePending(
    handleSubmit(async ({ code }) => {
      const body = { email, code, timeZone: deviceTimeZone() };
      await signIn(await callApi(signInWithCode, { body }));
    }),
  );
  return (
    <>
      {sentTo === 'email' ? (
        <Banner
          icon="email"
          title="Check your e-mail"
          message={`Open the link sent to ${email}, or enter its code here.`}
        />
      ) : (
        <Banner
          icon="console"
          title="Look at the server's console"
          message={`This server has no mail set up, so it printed the link and code for ${email}.`}
        />
      )}
      {!!submit.error && <Banner tone="danger" message={submit.error} />}
      <Group>
        <TextField
          control={control}
          name="code"
          kind="code"
          label="Code"
          placeholder="Six digits"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          onSubmitEditing={submit.run}
        />
      </Group>
      <Block>
        <Button label="Sign in" busy={submit.pending} onPress={submit.run} />
        <Button
          label="Ask for a new code"
          variant="secondary"
          onPress={onBack}
        />
      </Block>
    </>
  );
}
