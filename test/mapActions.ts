import { fireEvent, screen } from '@testing-library/react-native';

import type { MapEvent, MapScene } from '../src/lib/apiSchema.generated';
import { DeviceMapView } from '../src/services/mapView/DeviceMapView';
import { pressButton, settleUpdates } from './actions';
import { buildBusArrivalsResponse } from './builders/arrivals';
import { buildNearbyStopsResponse } from './builders/map';
import type { FakeApi } from './fakes/fakeApi';
import { postedMessages } from './fakes/fakeWebView';
import { renderApp, type RenderOptions } from './render';

/** Renders the app with the phone's map view, on the fake of react-native-webview. */
export async function renderAppWithMap(options: RenderOptions = {}): Promise<FakeApi> {
  postedMessages.length = 0;
  const { api } = await renderApp({
    ...options,
    adapters: { MapView: DeviceMapView, ...options.adapters },
    responses: {
      '/bus-arrivals': () => buildBusArrivalsResponse(),
      '/nearby-stops': buildNearbyStopsResponse,
      ...options.responses,
    },
  });
  return api;
}

export async function fireWebViewEvent(name: string, nativeEvent = {}): Promise<void> {
  fireEvent(screen.getByTestId('map-view'), name, { nativeEvent });
  await settleUpdates();
}

export function sendPageEvent(event: MapEvent): Promise<void> {
  return fireWebViewEvent('message', { data: JSON.stringify(event) });
}

/** Presses the button that opens the map, and reports that the page is ready. */
export async function openMap(buttonName = 'Map'): Promise<void> {
  await pressButton(buttonName);
  await sendPageEvent({ type: 'ready' });
}

export function getLastScene(): MapScene {
  const message = postedMessages.at(-1);
  if (!message) throw new Error('No message was posted to the map page');
  return JSON.parse(message);
}
