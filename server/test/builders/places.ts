export const CENTER = { lat: 1.35, lng: 103.85 };

/** Returns the position `distanceMeters` north of `CENTER`. */
export function getPosition(distanceMeters = 0) {
  return { lat: CENTER.lat + distanceMeters / 111_195, lng: CENTER.lng };
}

export function buildPlace(name, { distanceMeters = 0, ...overrides } = {}) {
  return {
    name,
    altNames: [],
    category: overrides.kind ? undefined : 'food',
    keywords: [],
    prominence: 0.1,
    ...getPosition(distanceMeters),
    ...overrides,
  };
}

export function buildAddress(block, road, overrides = {}) {
  return { block, road, postalCode: null, building: null, tenants: [], ...CENTER, ...overrides };
}

export function buildOsmFeature(tags, distanceMeters = 0) {
  return { tags, ...getPosition(distanceMeters) };
}

export function listNames(places) {
  return places.map(({ name }) => name);
}
