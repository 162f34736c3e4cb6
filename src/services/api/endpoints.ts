import { ApiError } from '../../lib/apiError';
import type {
  AnswerCard,
  AskRequest,
  AskResponse,
  BusArrivalCard,
  BusArrivalsResponse,
  CampusId,
  CampusResponse,
  Coordinates,
  GeocodeResponse,
  HealthResponse,
  MapBusesResponse,
  NearbyStopsResponse,
  ParsedQuery,
  ShuttleCard,
} from '../../lib/apiSchema.generated';
import type { Language } from '../../lib/language';
import type { Transport } from './transport';

export function fetchHealth(transport: Transport): Promise<HealthResponse> {
  return transport.sendRequest({ method: 'GET', path: '/health' });
}

export function fetchAnswer(transport: Transport, request: AskRequest): Promise<AskResponse> {
  return transport.sendRequest({ method: 'POST', path: '/ask', body: request });
}

/** Asks `selectedQuery` and returns the answer's card of `type`. Rejects when there is none. */
export async function fetchCard<Card extends AnswerCard>(
  transport: Transport,
  type: Card['type'],
  selectedQuery: ParsedQuery,
  lang: Language,
): Promise<Card> {
  const { intent } = selectedQuery;
  const { cards } = await fetchAnswer(transport, { text: intent, lang, selectedQuery });
  const card = cards.find((candidate): candidate is Card => candidate.type === type);
  if (!card) throw new ApiError('server', `No card of type=${type} for intent=${intent}`);
  return card;
}

/** Returns every service of a stop, in the same form as the chat's card. */
export async function fetchBusArrivals(
  transport: Transport,
  stopCode: string,
): Promise<BusArrivalCard> {
  const { sourceTime, ...payload } = await transport.sendRequest<BusArrivalsResponse>({
    method: 'GET',
    path: '/bus-arrivals',
    params: { stop: stopCode },
  });
  return { type: 'busArrival', payload, sourceTime, isEstimate: true };
}

export function fetchNearbyStops(
  transport: Transport,
  { lat, lng }: Coordinates,
): Promise<NearbyStopsResponse> {
  return transport.sendRequest({ method: 'GET', path: '/nearby-stops', params: { lat, lng } });
}

export function fetchGeocodeResults(
  transport: Transport,
  searchText: string,
): Promise<GeocodeResponse> {
  return transport.sendRequest({ method: 'GET', path: '/geocode', params: { q: searchText } });
}

export function fetchMapBuses(
  transport: Transport,
  stopCode: string,
  serviceNo: string,
): Promise<MapBusesResponse> {
  const params = { stop: stopCode, service: serviceNo };
  return transport.sendRequest({ method: 'GET', path: '/map/buses', params });
}

export function fetchCampus(transport: Transport): Promise<CampusResponse> {
  return transport.sendRequest({ method: 'GET', path: '/campus' });
}

export function fetchShuttleArrivals(
  transport: Transport,
  campus: CampusId,
  stopId: string | undefined,
): Promise<ShuttleCard> {
  const params = { campus, ...(stopId && { stop: stopId }) };
  return transport.sendRequest({ method: 'GET', path: '/campus/arrivals', params });
}
