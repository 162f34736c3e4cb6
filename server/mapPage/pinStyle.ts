import type { ExpressionSpecification } from 'maplibre-gl';
import { decodePolyline } from '../src/lib/polyline.ts';
import type { MapPath, MapPin, MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { createPointSource } from './geoJson.ts';
import { getLabelPaint, getPointLabelLayout, MEDIUM_FONT } from './labels.ts';
import { PALETTES } from './palettes.ts';

const WHITE = '#FFFFFF';

const IS_STOP: ExpressionSpecification = ['==', ['get', 'kind'], 'stop'];
const IS_PLACE: ExpressionSpecification = ['==', ['get', 'kind'], 'place'];

function listWaypoints({ polyline, color, startLabel, endLabel }: MapPath): MapPin[] {
  const points = decodePolyline(polyline);
  const ends = [
    { point: points[0], label: startLabel },
    { point: points.at(-1), label: endLabel },
  ];
  return ends.flatMap(({ point, label }) =>
    point && label !== undefined ? { kind: 'waypoint', ...point, color, label } : [],
  );
}

export function createPinStyle({ pins, paths, colorScheme }: MapScene): StylePart {
  const { text, surface } = PALETTES[colorScheme];
  const labelPaint = getLabelPaint(text, surface);
  return {
    sources: { pins: createPointSource([...pins, ...paths.flatMap(listWaypoints)]) },
    layers: [
      {
        id: 'stops',
        type: 'circle',
        source: 'pins',
        filter: IS_STOP,
        paint: {
          'circle-radius': ['interpolate', ['linear'], ['zoom'], 11, 1.5, 16, 5.5],
          'circle-color': WHITE,
          'circle-stroke-color': ['get', 'color'],
          'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 11, 1, 16, 3],
        },
      },
      {
        id: 'stop-labels',
        type: 'symbol',
        source: 'pins',
        filter: IS_STOP,
        minzoom: 13.5,
        layout: { ...getPointLabelLayout(12, 0.9), 'text-padding': 8 },
        paint: labelPaint,
      },
      {
        id: 'pins',
        type: 'circle',
        source: 'pins',
        filter: ['!', IS_STOP],
        paint: {
          'circle-radius': ['case', IS_PLACE, 11, 5.5],
          'circle-color': ['case', IS_PLACE, ['get', 'color'], WHITE],
          'circle-stroke-color': ['case', IS_PLACE, WHITE, ['get', 'color']],
          'circle-stroke-width': ['case', IS_PLACE, 2, 4],
        },
      },
      {
        id: 'pin-labels',
        type: 'symbol',
        source: 'pins',
        filter: ['!', IS_STOP],
        layout: getPointLabelLayout(13, 1.25),
        paint: labelPaint,
      },
      {
        id: 'pin-badges',
        type: 'symbol',
        source: 'pins',
        filter: ['has', 'badge'],
        layout: { 'text-field': ['get', 'badge'], 'text-font': MEDIUM_FONT, 'text-size': 13 },
        paint: { 'text-color': WHITE },
      },
    ],
  };
}
