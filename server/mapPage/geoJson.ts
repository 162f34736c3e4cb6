import { toGeoJSON } from '@mapbox/polyline';
import type { Feature } from 'geojson';
import type { GeoJSONSourceSpecification } from 'maplibre-gl';
import type { Coordinates } from '../src/schemas/common.ts';
import type { MapPath } from '../src/schemas/mapProtocol.ts';
import { interpolateCurve } from './curve.ts';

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

/** The train timetable has no track shapes, so a rail path is a curve through its stations. */
export function createLineSource(paths: MapPath[]): GeoJSONSourceSpecification {
  return createSource(
    paths.map(({ polyline, ...properties }) => {
      const geometry = toGeoJSON(polyline);
      if (properties.kind === 'rail') geometry.coordinates = interpolateCurve(geometry.coordinates);
      return { type: 'Feature', geometry, properties };
    }),
  );
}
