import type { ExpressionSpecification, LineLayerSpecification } from 'maplibre-gl';
import type { MapPath, MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { createLineSource } from './geoJson.ts';
import { getIconId } from './icons.ts';
import { getLineColor, PALETTES, WHITE } from './palettes.ts';

const PARALLEL_WIDTH_PX = 2.5;
/** Paths share a few lanes, because a wide offset distorts the line at a sharp turn. */
const LANE_COUNT = 4;
/** A negative offset is to the left, where traffic runs. */
const LANE_OFFSET: ExpressionSpecification = ['*', ['+', ['get', 'lane'], 0.5], -PARALLEL_WIDTH_PX];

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
        'line-width': PARALLEL_WIDTH_PX,
        'line-offset': LANE_OFFSET,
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
