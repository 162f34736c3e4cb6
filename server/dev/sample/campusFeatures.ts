import { SHUTTLE_ROUTES } from '../../src/domain/campus/shuttleTable.ts';
import type { OsmFeature } from './featureOsmSource.ts';

/** Sketches each shuttle route as straight lines between its stops. */
export function listCampusFeatures(): OsmFeature[] {
  return SHUTTLE_ROUTES.map(({ id, campus, stops }) => ({
    type: 'Feature',
    geometry: { type: 'LineString', coordinates: stops.map(({ lat, lng }) => [lng, lat]) },
    properties: { route: 'bus', ref: id, network: campus.toUpperCase() },
  }));
}
