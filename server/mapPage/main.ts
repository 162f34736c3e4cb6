import { AttributionControl, Map as MapLibreMap, setWorkerUrl, type Point } from 'maplibre-gl';
import { minBy } from '../src/lib/aggregates.ts';
import type { BasemapResponse } from '../src/schemas/map.ts';
import type { MapPin, MapScene } from '../src/schemas/mapProtocol.ts';
import { TILE_SOURCE_ID } from './basemapStyle.ts';
import { sendEvent, subscribeToScenes } from './bridge.ts';
import { Camera } from './camera.ts';
import { addIcon } from './icons.ts';
import { loadFonts } from './labels.ts';
import { createMapStyle } from './mapStyle.ts';
import { SceneMarkers } from './markers.ts';
import { PALETTES } from './palettes.ts';

/** West, south, east and north: tall enough to show the whole island on a phone held upright. */
const MAX_BOUNDS: [number, number, number, number] = [103.36, 0.4, 104.3, 2.1];
const MAX_ZOOM = 18;
const TAP_RADIUS_PX = 24;

async function fetchBasemap(): Promise<BasemapResponse> {
  const response = await fetch('basemap');
  if (!response.ok) throw new Error(`GET /map/basemap returned status=${response.status}`);
  return (await response.json()) as BasemapResponse;
}

/** Throws when WebGL is unavailable. */
function createMap(): MapLibreMap {
  // The content security policy blocks MapLibre's default worker, which is a blob.
  setWorkerUrl(new URL('worker.js', location.href).href);
  const map = new MapLibreMap({
    container: 'map',
    bounds: MAX_BOUNDS,
    maxBounds: MAX_BOUNDS,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
  });
  map.touchZoomRotate.disableRotation();
  map.on('styleimagemissing', ({ id }) => {
    addIcon(map, id);
  });
  // MapLibre does not request a failed tile again by itself.
  window.addEventListener('online', () => {
    map.refreshTiles(TILE_SOURCE_ID);
  });
  return map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
}

function applyPageStyle({ colorScheme, lang, insets }: MapScene): void {
  const { documentElement } = document;
  documentElement.lang = lang === 'zh' ? 'zh-Hans' : lang;
  documentElement.style.setProperty('--surface', PALETTES[colorScheme].surface);
  documentElement.style.setProperty('--text', PALETTES[colorScheme].text);
  documentElement.style.setProperty('--bottom-inset', `${insets.bottom}px`);
}

function findPressedPinId(map: MapLibreMap, pins: MapPin[], point: Point): string | undefined {
  const getDistancePx = (pin: MapPin): number => map.project(pin).dist(point);
  const candidates = pins.filter((pin) => pin.id && getDistancePx(pin) <= TAP_RADIUS_PX);
  return minBy(candidates, getDistancePx)?.id;
}

async function startPage(): Promise<void> {
  const [basemap] = await Promise.all([fetchBasemap(), loadFonts()]);
  const map = createMap();
  const markers = new SceneMarkers(map);
  const camera = new Camera(map, (center) => {
    sendEvent({ type: 'panned', center });
  });
  let pins: MapPin[] = [];

  subscribeToScenes((scene) => {
    pins = scene.pins;
    applyPageStyle(scene);
    map.setStyle(createMapStyle(basemap, scene));
    markers.showScene(scene);
    camera.followScene(scene);
  });
  map.on('click', ({ point }) => {
    const id = findPressedPinId(map, pins, point);
    if (id) sendEvent({ type: 'pinPressed', id });
  });
  sendEvent({ type: 'ready' });
}

startPage().catch((error: unknown) => {
  console.error(error);
  sendEvent({ type: 'failed' });
});
