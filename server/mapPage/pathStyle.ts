import type { ExpressionSpecification, LineLayerSpecification } from 'maplibre-gl';
import type { MapPath, MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { createLineSource } from './geoJson.ts';
import { getIconId } from './icons.ts';
import { getLineColor, PALETTES, WHITE } from './palettes.ts';

/** Paths share a few lanes, because a wide offset distorts the line at a sharp turn. */
const LANE_COUNT = 4;

/** Converts a number of lanes to pixels. Lanes widen with the zoom. */
function getLaneWidthPx(laneCount: number | ExpressionSpecification): ExpressionSpecification {
  return [
    'interpolate',
    ['linear'],
    ['zoom'],
    13.5,
    ['*', laneCount, 1.5],
    16,
    ['*', laneCount, 4],
  ];
}

function createLineLayer(
  id: string,
  kinds: MapPath['kind'][],
  paint: LineLayerSpecification['paint'],
): LineLayerSpecification {
  return {
    id,
    type: 'line',
    source: 'paths',
    filter: ['in', ['get', 'kind'], ['literal', kinds]],
    layout: { 'line-join': 'round', 'line-cap': 'round' },
    paint,
  };
}

export function createPathStyle({ paths, colorScheme }: MapScene): StylePart {
  const color = getLineColor(colorScheme);
  const pathsPerLane = Math.ceil(paths.length / LANE_COUNT);
  const lanePaths = paths.map((path, index) => ({
    ...path,
    lane: Math.floor(index / pathsPerLane),
  }));
  return {
    sources: { paths: createLineSource(lanePaths) },
    layers: [
      createLineLayer('parallel-paths', ['parallel'], {
        'line-color': color,
        'line-width': getLaneWidthPx(1),
        // A negative offset is to the left, where traffic runs.
        'line-offset': getLaneWidthPx(['-', -0.5, ['get', 'lane']]),
      }),
      createLineLayer('walks', ['walk'], {
        'line-color': color,
        'line-width': 4,
        'line-dasharray': [0.5, 1.75],
      }),
      createLineLayer('ride-casings', ['road', 'rail'], {
        'line-color': PALETTES[colorScheme].surface,
        'line-width': 10,
      }),
      createLineLayer('rides', ['road', 'rail'], { 'line-color': color, 'line-width': 6.5 }),
      {
        id: 'direction-arrows',
        type: 'symbol',
        source: 'paths',
        filter: ['==', ['get', 'kind'], 'road'],
        layout: {
          'symbol-placement': 'line',
          'symbol-spacing': 48,
          'icon-image': ['image', getIconId({ shape: 'arrow', color: WHITE })],
          'icon-allow-overlap': true,
        },
      },
    ],
  };
}
