import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/ui';
import type { TabParamList } from '../lib/routes';
import { ChatScreen } from '../screens/ChatScreen';
import { MapScreen } from '../screens/MapScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { fontFamilies, typography, useColors } from '../theme';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 58;

function buildTabOptions(
  title: string,
  icon: 'chatbubble' | 'map' | 'star' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        size={24}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelStyle: { ...typography.caption, fontFamily: fontFamilies.medium },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Chat"
        component={ChatScreen}
        options={buildTabOptions(t('tabs.chat'), 'chatbubble')}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={buildTabOptions(t('tabs.map'), 'map')}
      />
      <Tab.Screen
        name="Saved"
        component={SavedScreen}
        options={buildTabOptions(t('tabs.saved'), 'star')}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={buildTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}
