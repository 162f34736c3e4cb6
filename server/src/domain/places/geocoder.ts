// STARTER: replace this file.
export type Geocoder = object;

export function createGeocoder(_dependencies: object): Geocoder {
  return {};
}
