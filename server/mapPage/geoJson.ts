import { toGeoJSON } from '@mapbox/polyline';
import type { Feature } from 'geojson';
import type { GeoJSONSourceSpecification } from 'maplibre-gl';
import type { Coordinates } from '../src/schemas/common.ts';

function createSource(features: Feature[]): GeoJSONSourceSpecification {
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

/** The other fields of each point become the properties of its feature. */
export function createPointSource(points: Coordinates[]): GeoJSONSourceSpecification {
  return createSource(
    points.map(({ lat, lng, ...properties }) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties,
    })),
  );
}

/** The other fields of each line become the properties of its feature. */
export function createLineSource(lines: { polyline: string }[]): GeoJSONSourceSpecification {
  return createSource(
    lines.map(({ polyline, ...properties }) => ({
      type: 'Feature',
      geometry: toGeoJSON(polyline),
      properties,
    })),
  );
}
