import type { ExpressionSpecification, LineLayerSpecification } from 'maplibre-gl';
import type { MapPath, MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { createLineSource } from './geoJson.ts';
import { getIconId } from './icons.ts';
import { getLineColor, PALETTES, WHITE } from './palettes.ts';

/** Consecutive shuttle routes mostly run in opposite directions, so they can share a lane. */
const PATHS_PER_LANE = 2;
/** The width of all lanes at zoom 14. A wider offset distorts the line at a sharp turn. */
const TOTAL_LANE_WIDTH_PX = 7;
const MAX_LANE_WIDTH_PX = 3;

/** Returns a width that is `widthPx` up to zoom 14, and twice that from zoom 16. */
function widenWithZoom(widthPx: number | ExpressionSpecification): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 14, widthPx, 16, ['*', widthPx, 2]];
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
  const laneCount = Math.ceil(paths.length / PATHS_PER_LANE);
  const laneWidthPx = Math.min(TOTAL_LANE_WIDTH_PX / laneCount, MAX_LANE_WIDTH_PX);
  const lanePaths = paths.map((path, index) => ({
    ...path,
    lane: Math.floor(index / PATHS_PER_LANE),
  }));
  return {
    sources: { paths: createLineSource(lanePaths) },
    layers: [
      createLineLayer('parallel-paths', ['parallel'], {
        'line-color': color,
        'line-width': widenWithZoom(laneWidthPx),
        // A negative offset is to the left, where traffic runs.
        'line-offset': widenWithZoom(['*', ['+', ['get', 'lane'], 0.5], -laneWidthPx]),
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
