import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '../components/ui';
import type { TabParamList } from '../lib/routes';
import { ChatScreen } from '../screens/ChatScreen';
import { MapScreen } from '../screens/MapScreen';
import { SavedScreen } from '../screens/SavedScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { FIXED_AREA_FONT_SCALE } from '../theme';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_BAR_HEIGHT = 60;

function buildTabOptions(
  title: string,
  icon: 'chatbubble' | 'map' | 'star' | 'settings',
): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarLabel: ({ focused }) => (
      <Text
        variant="caption"
        weight="medium"
        color={focused ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
      >
        {title}
      </Text>
    ),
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
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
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
