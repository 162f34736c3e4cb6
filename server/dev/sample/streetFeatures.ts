// STARTER: replace this file.
import type { OsmFeature } from './featureOsmSource.ts';

export function listStreetFeatures(): OsmFeature[] {
  return [];
}
