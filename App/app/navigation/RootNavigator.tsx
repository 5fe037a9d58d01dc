import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSession } from '@app/data';
import { SignInFlow } from '@app/features/auth';
import useNavigationTheme from '@app/hooks/useNavigationTheme';

import { BROWSER_HISTORY } from './browserHistory';
import SignedInStack from './SignedInStack';
import { Stack } from './stack';
import StatusScreen from './StatusScreen';

export default function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const { status, error, reopen } = useSession();
  return (
    <NavigationContainer
      key={status}
      theme={theme}
      linking={status === 'ready' ? BROWSER_HISTORY : undefined}
      documentTitle={{
        formatter: options =>
          [options?.title, 'Home Equipment'].filter(Boolean).join(' – '),
      }}
    >
      {status === 'ready' && <SignedInStack />}
      {status === 'signedOut' && (
        <Stack.Navigator>
          <Stack.Screen name="SignIn" component={SignInFlow} />
        </Stack.Navigator>
      )}
      {status === 'loading' && (
        <StatusScreen loading title="Opening your records" />
      )}
      {status === 'error' && (
        <StatusScreen
          icon="database-alert"
          title="Your records could not be opened"
          message={error?.message}
          action={{ label: 'Try again', onPress: reopen }}
        />
      )}
    </NavigationContainer>
  );
}
