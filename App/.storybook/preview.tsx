import '../web/fonts.css';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { Preview } from '@storybook/react-native-web-vite';

import InterfaceProvider from '@app/components/InterfaceProvider';
import useNavigationTheme from '@app/hooks/useNavigationTheme';

const Stack = createNativeStackNavigator();
const PUSHED = { routes: [{ name: 'Start' }, { name: 'Story' }] };

/** Shows a story as a pushed screen, in the system's light or dark theme. */
function Stage({ Story }: { Story: ComponentType }): ReactElement {
  return (
    <main style={{ display: 'flex', height: '100vh' }}>
      <InterfaceProvider>
        <NavigationContainer theme={useNavigationTheme()} initialState={PUSHED}>
          <Stack.Navigator>
            <Stack.Screen name="Start">{() => null}</Stack.Screen>
            <Stack.Screen name="Story">{() => <Story />}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </InterfaceProvider>
    </main>
  );
}

const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  decorators: [(Story: ComponentType): ReactElement => <Stage Story={Story} />],
};

export default preview;
