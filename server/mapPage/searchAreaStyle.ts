import type { Position } from 'geojson';
import { METERS_PER_DEGREE } from '../src/lib/geo.ts';
import type { Coordinates } from '../src/schemas/common.ts';
import type { MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { PALETTES } from './palettes.ts';

const SEGMENT_COUNT = 96;

function listCirclePositions({ lat, lng }: Coordinates, radiusMeters: number): Position[] {
  const radiusDegrees = radiusMeters / METERS_PER_DEGREE;
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
    return [lng + radiusDegrees * Math.cos(angle), lat + radiusDegrees * Math.sin(angle)];
  });
}

export function createSearchAreaStyle({ searchArea, colorScheme }: MapScene): StylePart {
  const { accent } = PALETTES[colorScheme];
  const coordinates = searchArea ? [[listCirclePositions(searchArea, searchArea.radiusM)]] : [];
  return {
    sources: { searchArea: { type: 'geojson', data: { type: 'MultiPolygon', coordinates } } },
    layers: [
      {
        id: 'search-area',
        type: 'fill',
        source: 'searchArea',
        paint: { 'fill-color': accent, 'fill-opacity': 0.05 },
      },
      {
        id: 'search-area-outline',
        type: 'line',
        source: 'searchArea',
        paint: { 'line-color': accent, 'line-opacity': 0.45, 'line-width': 1.5 },
      },
    ],
  };
}
