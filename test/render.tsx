import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { focusManager } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { loadAsync as loadFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/app/AppProviders';
import { createApp, FONT_SOURCES } from '../src/app/createApp';
import type { Adapters } from '../src/context/AdaptersContext';
import type { Language } from '../src/lib/language';
import { systemClock } from '../src/services/clock';
import { settleUpdates } from './actions';
import { setUpDevice } from './device';
import { FakeAdSlot } from './fakes/FakeAdSlot';
import { createFakeApi, type ApiScript, type FakeApi } from './fakes/fakeApi';
import { createFakeCardReader } from './fakes/fakeCardReader';
import { createFakeLocator } from './fakes/fakeLocator';
import { FakeMapView } from './fakes/FakeMapView';
import { createFakeSpeech } from './fakes/fakeSpeech';

export interface RenderOptions {
  responses?: ApiScript;
  /** Replaces the default fakes. */
  adapters?: Partial<Adapters>;
  /** The phone's language. */
  language?: Language;
  isOnline?: boolean;
}

const Stack = createNativeStackNavigator();

async function renderWithFakes(
  buildElement: (adapters: Adapters) => ReactElement,
  { responses, adapters, language = 'en', isOnline = true }: RenderOptions,
): Promise<{ api: FakeApi }> {
  const api = createFakeApi(responses);
  setUpDevice(isOnline);
  focusManager.setFocused(true);
  await loadFonts(FONT_SOURCES);
  render(
    buildElement({
      transport: api,
      clock: systemClock,
      deviceLanguage: language,
      locator: createFakeLocator(),
      speech: createFakeSpeech(),
      cardReader: createFakeCardReader(),
      AdSlot: FakeAdSlot,
      MapView: FakeMapView,
      ...adapters,
    }),
  );
  await settleUpdates();
  return { api };
}

/** Renders the whole app on the Chat tab, with fakes for every adapter. */
export function renderApp(options: RenderOptions = {}): Promise<{ api: FakeApi }> {
  return renderWithFakes((adapters) => {
    const App = createApp(adapters);
    return <App />;
  }, options);
}

/** Renders `element` as a focused screen inside the app's providers. */
export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<{ api: FakeApi }> {
  return renderWithFakes(
    (adapters) => (
      <AppProviders adapters={adapters}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    ),
    options,
  );
}
