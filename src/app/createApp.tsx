import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import type { Adapters } from '../context/AdaptersContext';
import { RootNavigator } from '../navigation/RootNavigator';
import { fontFamilies } from '../theme';
import { AppProviders } from './AppProviders';

export const FONT_SOURCES = {
  [fontFamilies.regular]: Inter_400Regular,
  [fontFamilies.medium]: Inter_500Medium,
  ...Ionicons.font,
};

/** Returns the root component. The splash screen stays until the first screen has rendered. */
export function createApp(adapters: Adapters): ComponentType {
  void preventAutoHideAsync();

  return function App(): ReactElement | null {
    const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
    if (!areFontsLoaded && !fontError) return null;

    return (
      <AppProviders adapters={adapters}>
        <RootNavigator onReady={hideSplashScreen} />
      </AppProviders>
    );
  };
}
