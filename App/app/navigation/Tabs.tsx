import { Platform, useWindowDimensions, View } from 'react-native';
import {
  BottomTabBar,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { enableScreens } from 'react-native-screens';

import Icon from '@app/components/Icon';
import { ReminderScheduler } from '@app/features/lifecycle';
import useTheme from '@app/hooks/useTheme';
import { type IconName, METRICS } from '@app/theme';

import { SCREENS } from './screens';
import { Stack, stackScreen } from './stack';

const TAB_ICONS: Record<string, IconName> = {
  Home: 'home-variant',
  Scan: 'line-scan',
  Reminders: 'bell',
  Assistant: 'message-text',
  Settings: 'cog',
};

/** Every screen but the tabs' own first ones. */
export const INNER_SCREENS = SCREENS.filter(({ name }) => !(name in TAB_ICONS));

// Phones do this unasked. Without it, a browser's Tab key walks through the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

const Tab = createBottomTabNavigator();

export default function Tabs(): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const pages = INNER_SCREENS.filter(({ isModal }) => !isModal).map(
    stackScreen,
  );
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
        {Object.entries(TAB_ICONS).flatMap(([tab, icon]) =>
          SCREENS.filter(({ name }) => name === tab).map(({ component }) => (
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
                  {stackScreen({ name: `${tab}Start`, component })}
                  {pages}
                </Stack.Navigator>
              )}
            </Tab.Screen>
          )),
        )}
      </Tab.Navigator>
    </>
  );
}
