import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AppText from '@app/components/AppText';
import Banner from '@app/components/Banner';
import IconSquare from '@app/components/IconSquare';
import Page from '@app/components/Page';
import { useSession } from '@app/data';
import { BLOCK, METRICS } from '@app/theme';

import useSignInLink from '../hooks/useSignInLink';
import { openInApp } from '../signInLinks';

import CodeStep from './CodeStep';
import EmailStep, { type SentMail } from './EmailStep';
import HandOverStep from './HandOverStep';

export default function SignInFlow(): ReactElement {
  const { hasExpired } = useSession();
  const link = useSignInLink();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<SentMail['sentTo']>();

  function askForCode(mail: SentMail): void {
    link.reset();
    setEmail(mail.email);
    setSentTo(mail.sentTo);
  }

  return (
    <Page title="Sign in" largeTitle={false} loading={link.isPending}>
      <View style={styles.welcome}>
        <IconSquare icon="line-scan" iconColor="blue" size={72} />
        <AppText variant="largeTitle" centered>
          Home Equipment
        </AppText>
        <AppText tone="neutral" centered>
          Photograph a nameplate. Keep its parts, manuals, receipts and service
          history in one place.
        </AppText>
      </View>
      {link.error && <Banner tone="danger" message={link.error.message} />}
      {hasExpired && !sentTo && (
        <Banner message="Your sign-in has expired. Unsent changes are kept until you sign in again." />
      )}
      {link.heldToken ? (
        <HandOverStep
          onOpenApp={() => openInApp?.(link.heldToken)}
          onStay={link.signInHere}
        />
      ) : sentTo ? (
        <CodeStep
          email={email}
          sentTo={sentTo}
          onBack={() => setSentTo(undefined)}
        />
      ) : (
        <EmailStep email={email} onSent={askForCode} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: {
    ...BLOCK,
    alignItems: 'center',
    gap: METRICS.gap,
    paddingTop: METRICS.margin,
  },
});
