import type { AskResponse, NearbyPlace, PlacesPayload } from '../../src/lib/apiSchema.generated';
import { getIsoTime } from '../time';
import { buildAnswer } from './chat';

export const BEDOK = { name: 'Bedok', nameZh: '勿洛', lat: 1.324, lng: 103.93 };

export function buildNearbyPlace(overrides: Partial<NearbyPlace> = {}): NearbyPlace {
  return {
    name: 'Ah Seng Chicken Rice',
    category: 'food',
    address: '208B New Upper Changi Road',
    lat: 1.325,
    lng: 103.931,
    distanceM: 150,
    ...overrides,
  };
}

export function buildPlacesAnswer(overrides: Partial<PlacesPayload> = {}): AskResponse {
  const payload: PlacesPayload = {
    near: BEDOK,
    category: 'food',
    places: [buildNearbyPlace()],
    ...overrides,
  };
  return buildAnswer({
    query: { intent: 'places', near: payload.near },
    cards: [{ type: 'places', payload, sourceTime: getIsoTime(), isEstimate: false }],
  });
}
