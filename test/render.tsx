import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { focusManager } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { loadAsync as loadFonts } from 'expo-font';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/app/AppProviders';
import { createApp, FONT_SOURCES } from '../src/app/createApp';
import type { Adapters } from '../src/context/AdaptersContext';
import type { Language } from '../src/lib/language';
import { systemClock } from '../src/services/clock';
import type { KeyValueStorage } from '../src/services/storage/keyValueStorage';
import { settleUpdates } from './actions';
import { advanceTime, setUpDevice } from './device';
import { FakeAdSlot } from './fakes/FakeAdSlot';
import { createFakeApi, type ApiScript, type FakeApi } from './fakes/fakeApi';
import { createFakeCardReader } from './fakes/fakeCardReader';
import { createFakeLocator } from './fakes/fakeLocator';
import { FakeMapView } from './fakes/FakeMapView';
import { createFakeSpeech } from './fakes/fakeSpeech';
import { createFakeStorage } from './fakes/fakeStorage';
import { resetStores } from './resetStores';

export interface RenderOptions {
  responses?: ApiScript;
  /** Replaces the default fakes. */
  adapters?: Partial<Adapters>;
  /** The phone's language. */
  language?: Language;
  isOnline?: boolean;
}

interface RenderResult {
  api: FakeApi;
  storage: KeyValueStorage;
}

const Stack = createNativeStackNavigator();

async function renderWithFakes(
  buildElement: (adapters: Adapters) => ReactElement,
  { responses, adapters, language = 'en', isOnline = true }: RenderOptions,
): Promise<RenderResult> {
  const api = createFakeApi(responses);
  const storage = adapters?.storage ?? createFakeStorage();
  setUpDevice(isOnline);
  focusManager.setFocused(true);
  await loadFonts(FONT_SOURCES);
  render(
    buildElement({
      transport: api,
      storage,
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
  // The screens mount once the stores have loaded.
  await advanceTime(0);
  await settleUpdates();
  return { api, storage };
}

/** Renders the whole app on the Chat tab, with fakes for every adapter. */
export function renderApp(options: RenderOptions = {}): Promise<RenderResult> {
  return renderWithFakes((adapters) => {
    const App = createApp(adapters);
    return <App />;
  }, options);
}

/** Unmounts the app, discards its in-memory state and renders it again on `storage`. */
export async function restartApp(
  storage: KeyValueStorage,
  options: RenderOptions = {},
): Promise<RenderResult> {
  screen.unmount();
  await settleUpdates();
  resetStores();
  return renderApp({ ...options, adapters: { ...options.adapters, storage } });
}

/** Renders `element` as a focused screen inside the app's providers. */
export function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<RenderResult> {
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
