import type { Position } from 'geojson';
import { toCoordinates, toPoint } from '../src/routing/streets/plane.ts';
import type { Coordinates } from '../src/schemas/common.ts';
import type { MapScene } from '../src/schemas/mapProtocol.ts';
import type { StylePart } from './basemapStyle.ts';
import { PALETTES } from './palettes.ts';

const SEGMENT_COUNT = 96;

function listCirclePositions(center: Coordinates, radiusMeters: number): Position[] {
  const { x, y } = toPoint(center);
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / SEGMENT_COUNT;
    const { lat, lng } = toCoordinates({
      x: x + radiusMeters * Math.cos(angle),
      y: y + radiusMeters * Math.sin(angle),
    });
    return [lng, lat];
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
