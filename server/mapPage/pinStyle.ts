import type { ExpressionSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { decodePolyline } from '../src/lib/polyline.ts';
import type { MapPath, MapPin, MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { getContentBounds } from './camera.ts';
import { createPointSource } from './geoJson.ts';
import { getIconId, type Icon } from './icons.ts';
import { getInwardLabelLayout, getLabelPaint, getPointLabelLayout } from './labels.ts';
import { getLineColor, PALETTES, WHITE } from './palettes.ts';

type PinKind = MapPin['kind'];
type SymbolOptions = Pick<SymbolLayerSpecification, 'minzoom' | 'layout' | 'paint'>;

/** Below this zoom, a stop or a waypoint is a dot without a label. */
const STREET_ZOOM = 13;

const STOP_ICON_SCALE: ExpressionSpecification = ['step', ['zoom'], 0.7, 14.25, 1];

const ICON_SHAPES: Partial<Record<PinKind, Icon['shape']>> = {
  stop: 'sign',
  place: 'disc',
  endpoint: 'ring',
  boarding: 'ring',
  destination: 'teardrop',
};

/** Markers are DOM elements, so labels avoid them only through these invisible symbols. */
const MARKER_COLLISION_LAYER: SymbolLayerSpecification = {
  id: 'marker-collisions',
  type: 'symbol',
  source: 'markers',
  layout: {
    'icon-image': ['image', getIconId({ shape: 'disc', color: WHITE })],
    'icon-allow-overlap': true,
    'icon-padding': [0, 4],
  },
  paint: { 'icon-opacity': 0 },
};

function listPathPins({ kind, polyline, color, startPin, endPin }: MapPath): MapPin[] {
  const points = decodePolyline(polyline);
  const stations = kind === 'rail' ? points : [];
  const pins = stations.map((station): MapPin => ({ kind: 'waypoint', color, ...station }));
  const [start, end] = [points[0], points.at(-1)];
  if (start && startPin) pins.push({ ...startPin, ...start });
  if (end && endPin) pins.push({ ...endPin, ...end });
  return pins;
}

/** In the overview of a drive, full-size car parks would cover the destination. */
function getPlaceMinZoom({ paths }: MapScene): number {
  return paths.length > 0 ? STREET_ZOOM : 0;
}

function matchKinds(...kinds: PinKind[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function createSymbolLayer(
  id: string,
  kind: PinKind,
  options: SymbolOptions,
): SymbolLayerSpecification {
  return { id, type: 'symbol', source: 'pins', filter: matchKinds(kind), ...options };
}

/** An earlier pin covers a later one. */
function createIconLayer(kind: PinKind, minzoom = 0): SymbolLayerSpecification {
  return createSymbolLayer(`${kind}-icons`, kind, {
    minzoom,
    layout: {
      'icon-image': ['get', 'iconId'],
      'icon-size': kind === 'stop' ? STOP_ICON_SCALE : 1,
      'icon-anchor': kind === 'destination' ? 'bottom' : 'center',
      'icon-allow-overlap': true,
      'icon-padding': 0,
      'symbol-sort-key': ['-', ['get', 'index']],
    },
  });
}

/** Labels later in the list win a collision. */
function listLabelLayers(scene: MapScene): SymbolLayerSpecification[] {
  const { text, surface } = PALETTES[scene.colorScheme];
  const paint = getLabelPaint(text, surface);
  const boardingOptions: SymbolOptions = {
    layout: {
      ...getInwardLabelLayout(12, { belowPx: 21, abovePx: 21, besidePx: 21 }),
      'text-max-width': 12,
      'icon-image': ['get', 'plateId'],
      'icon-text-fit': 'both',
      'icon-text-fit-padding': [5, 8, 5, 8],
      'icon-padding': 0,
    },
    paint: { 'text-color': ['get', 'labelColor'] },
  };
  const endpointLayout = getInwardLabelLayout(12, { belowPx: 18, abovePx: 18, besidePx: 18 });
  // A destination's point is the tip of its pin.
  const destinationLayout = getInwardLabelLayout(14, { belowPx: 10, abovePx: 52, besidePx: 24 });
  const labels: [PinKind, SymbolOptions][] = [
    ['waypoint', { minzoom: STREET_ZOOM, layout: getPointLabelLayout(11, 13), paint }],
    ['stop', { minzoom: STREET_ZOOM, layout: getPointLabelLayout(11, 19), paint }],
    ['place', { minzoom: getPlaceMinZoom(scene), layout: getPointLabelLayout(12, 21), paint }],
    ['endpoint', { layout: endpointLayout, paint }],
    ['destination', { layout: destinationLayout, paint }],
    ['boarding', boardingOptions],
  ];
  return labels.map(([kind, options]) => createSymbolLayer(`${kind}-labels`, kind, options));
}

export function createPinStyle(scene: MapScene): StylePart {
  const bounds = getContentBounds(scene.camera);
  const pins = [...scene.pins, ...scene.paths.flatMap(listPathPins)].map((pin, index) => {
    const shape = ICON_SHAPES[pin.kind];
    const plateId = getIconId({ shape: 'plate', color: pin.color });
    const isOnLeft = !bounds.isEmpty() && pin.lng < bounds.getCenter().lng;
    return { ...pin, index, iconId: shape && getIconId({ ...pin, shape }), plateId, isOnLeft };
  });
  const markers = [...scene.vehicles, ...(scene.userLocation ? [scene.userLocation] : [])];
  return {
    sources: { pins: createPointSource(pins), markers: createPointSource(markers) },
    layers: [
      {
        id: 'dots',
        type: 'circle',
        source: 'pins',
        filter: matchKinds('waypoint', 'stop', 'place'),
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 11, 1.75, 16, 4.5],
          'circle-color': WHITE,
          'circle-stroke-color': getLineColor(scene.colorScheme),
          'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 11, 1, 16, 3],
        },
      },
      ...listLabelLayers(scene),
      createIconLayer('stop', STREET_ZOOM),
      createIconLayer('place', getPlaceMinZoom(scene)),
      createIconLayer('endpoint'),
      createIconLayer('boarding'),
      createIconLayer('destination'),
      MARKER_COLLISION_LAYER,
    ],
  };
}
