import type {
  AskResponse,
  BusArrival,
  BusArrivalCard,
  BusArrivalsResponse,
  BusEstimate,
  StopService,
} from '../../src/lib/apiSchema.generated';
import { getIsoTime } from '../time';
import { buildAnswer } from './chat';

export function buildStopService(overrides: Partial<StopService> = {}): StopService {
  const hours = { firstBus: '0530', lastBus: '2345' };
  return {
    serviceNo: '30',
    status: 'operating',
    berth: null,
    nextFirstBusIso: null,
    endsHere: false,
    headings: [{ destinationName: 'Bedok Int', visitNumber: 1, ...hours }],
    ...hours,
    ...overrides,
  };
}

/** Builds an estimate that is `etaMinutes` after the current fake time. */
export function buildEstimate(
  etaMinutes: number,
  overrides: Partial<BusEstimate> = {},
): BusEstimate {
  return {
    serviceNo: '30',
    destinationName: 'Bedok Int',
    visitNumber: 1,
    etaIso: getIsoTime(etaMinutes),
    isLive: true,
    load: 'SEA',
    deck: 'DD',
    wheelchair: true,
    lat: 1.3068,
    lng: 103.8826,
    ...overrides,
  };
}

function buildBusArrival(overrides: Partial<BusArrival>): BusArrival {
  return {
    stopCode: '81189',
    stopName: 'Dakota Stn Exit B/Blk 60',
    roadName: 'Old Airport Rd',
    lat: 1.3085,
    lng: 103.8889,
    oppositeStop: { stopCode: '81181', stopName: 'Dakota Stn Exit A' },
    feedStatus: 'live',
    services: [buildStopService()],
    next: [buildEstimate(3.5)],
    ...overrides,
  };
}

export function buildBusArrivalCard(overrides: Partial<BusArrival> = {}): BusArrivalCard {
  return {
    type: 'busArrival',
    payload: buildBusArrival(overrides),
    sourceTime: getIsoTime(),
    isEstimate: true,
  };
}

export function buildBusArrivalsResponse(overrides: Partial<BusArrival> = {}): BusArrivalsResponse {
  return { ...buildBusArrival(overrides), sourceTime: getIsoTime() };
}

/** Builds the answer to a question about service 30. */
export function buildBusAnswer(overrides: Partial<BusArrival> = {}): AskResponse {
  const card = buildBusArrivalCard({ serviceNo: '30', ...overrides });
  const { stopCode, serviceNo } = card.payload;
  return buildAnswer({ cards: [card], query: { intent: 'busArrival', stopCode, serviceNo } });
}
