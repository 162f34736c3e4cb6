import { NavigationContainer, type RouteProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useLanguageOverride } from '../hooks/useUiLanguage';
import { LanguageProvider, useLanguage } from '../i18n';
import type { Language } from '../lib/language';
import type { StackParamList } from '../lib/routes';
import { AboutScreen } from '../screens/AboutScreen';
import { AirScreen } from '../screens/AirScreen';
import { BikeScreen } from '../screens/BikeScreen';
import { BookmarkEditorScreen } from '../screens/BookmarkEditorScreen';
import { BusArrivalsScreen } from '../screens/BusArrivalsScreen';
import { CardReaderScreen } from '../screens/CardReaderScreen';
import { CheckpointScreen } from '../screens/CheckpointScreen';
import { DriveScreen } from '../screens/DriveScreen';
import { PlaceEditorScreen } from '../screens/PlaceEditorScreen';
import { PlacesScreen } from '../screens/PlacesScreen';
import { RouteScreen } from '../screens/RouteScreen';
import { ShuttleScreen } from '../screens/ShuttleScreen';
import { StationScreen } from '../screens/StationScreen';
import { TaxiScreen } from '../screens/TaxiScreen';
import { TrainStatusScreen } from '../screens/TrainStatusScreen';
import { WeatherScreen } from '../screens/WeatherScreen';
import { useIsDarkTheme } from '../theme';
import { linking } from './linking';
import { darkNavigationTheme, lightNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

function findRouteLanguage({ params }: RouteProp<StackParamList>): Language | undefined {
  return params && 'lang' in params ? params.lang : undefined;
}

export function RootNavigator({ onReady }: { onReady: () => void }): ReactElement {
  const theme = useIsDarkTheme() ? darkNavigationTheme : lightNavigationTheme;
  const uiLanguage = useLanguage();
  const languageOverride = useLanguageOverride();

  return (
    <NavigationContainer linking={linking} theme={theme} onReady={onReady}>
      <StatusBar style="auto" />
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <LanguageProvider language={languageOverride ?? findRouteLanguage(route) ?? uiLanguage}>
            {children}
          </LanguageProvider>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="BusArrivals" component={BusArrivalsScreen} />
        <Stack.Screen name="TrainStatus" component={TrainStatusScreen} />
        <Stack.Screen name="Station" component={StationScreen} />
        <Stack.Screen name="Route" component={RouteScreen} />
        <Stack.Screen name="Drive" component={DriveScreen} />
        <Stack.Screen name="Places" component={PlacesScreen} />
        <Stack.Screen name="Weather" component={WeatherScreen} />
        <Stack.Screen name="Air" component={AirScreen} />
        <Stack.Screen name="Checkpoint" component={CheckpointScreen} />
        <Stack.Screen name="Taxi" component={TaxiScreen} />
        <Stack.Screen name="Bike" component={BikeScreen} />
        <Stack.Screen name="Shuttle" component={ShuttleScreen} />
        <Stack.Screen name="CardReader" component={CardReaderScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="PlaceEditor" component={PlaceEditorScreen} />
        <Stack.Screen name="BookmarkEditor" component={BookmarkEditorScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
