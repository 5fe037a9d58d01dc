import { Platform, useWindowDimensions, View } from 'react-native';
import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import Icon from '@app/components/Icon';
import { useIncomingFiles } from '@app/features/documents';
import { ReminderScheduler } from '@app/features/lifecycle';
import useTheme from '@app/hooks/useTheme';
import { ROUTE_NAMES, ROUTES } from '@app/routes';
import { METRICS } from '@app/theme';

import { Stack, stackScreen } from './stack';

const TABS = ROUTE_NAMES.flatMap(tab => {
  const { icon } = ROUTES[tab];
  return icon ? { tab, icon } : [];
});
const PAGES = ROUTE_NAMES.filter(name => ROUTES[name].kind === 'page');

// Phones do this unasked. Without it, a browser's Tab key walks through the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator();

export default function Tabs(): ReactElement {
  useIncomingFiles();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const pages = PAGES.map(name => stackScreen(name));
  return (
    <>
      <ReminderScheduler />
      <Tab.Navigator
        tabBar={props => (
          <View role="navigation">
            <BottomTabBar {...props} />
          </View>
        )}
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.neutral,
          tabBarHideOnKeyboard: Platform.OS === 'android',
          tabBarStyle:
            Platform.OS === 'web'
              ? {
                  height: 56,
                  paddingHorizontal: Math.max(
                    0,
                    (width - METRICS.columnWidth) / 2,
                  ),
                }
              : undefined,
        }}
      >
        {TABS.map(({ tab, icon }) => (
          <Tab.Screen
            key={tab}
            name={tab}
            options={{
              tabBarAccessibilityLabel: tab,
              tabBarIcon: ({ color }) => (
                <Icon name={icon} size={26} color={color as string} />
              ),
            }}
          >
            {() => (
              <Stack.Navigator>
                {stackScreen(tab, `${tab}Start`)}
                {pages}
              </Stack.Navigator>
            )}
          </Tab.Screen>
        ))}
      </Tab.Navigator>
    </>
  );
}
