import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSession } from '@app/data';
import { SignInFlow } from '@app/features/auth';
import useNavigationTheme from '@app/hooks/useNavigationTheme';

import SignedInStack from './SignedInStack';
import { Stack } from './stack';
import StatusScreen from './StatusScreen';
import useBrowserHistory from './useBrowserHistory';

export default function RootNavigator(): ReactElement {
  const theme = useNavigationTheme();
  const { status, error, reopen } = useSession();
  const linking = useBrowserHistory(status);
  return (
    <NavigationContainer
      key={status}
      theme={theme}
      linking={linking}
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
