import type {
  CampusResponse,
  ShuttleArrival,
  ShuttleCard,
  ShuttleService,
} from '../../src/lib/apiSchema.generated';
import { getIsoTime } from '../time';

export function buildShuttleService(overrides: Partial<ShuttleService> = {}): ShuttleService {
  return {
    routeId: 'D2',
    name: overrides.routeId ?? 'D2',
    color: '#7B3FB5',
    status: 'operating',
    nextStopName: 'University Health Centre',
    headwayMin: 6,
    firstBus: '0729',
    lastBus: '2314',
    nextFirstBusIso: null,
    etaIsos: [getIsoTime(2.5), getIsoTime(8.5)],
    ...overrides,
  };
}

export function buildShuttleCard(overrides: Partial<ShuttleArrival> = {}): ShuttleCard {
  const publicServices = [{ serviceNo: '96', etaIso: getIsoTime(4.5) }];
  return {
    type: 'shuttle',
    payload: {
      campus: 'nus',
      stopId: 'nus-utown',
      stopName: 'University Town',
      assumedSpeedKmh: 15,
      services: [buildShuttleService()],
      publicStops: [
        { stopCode: '16161', stopName: 'Museum', distanceM: 330, services: publicServices },
      ],
      ...overrides,
    },
    sourceTime: getIsoTime(),
    isEstimate: true,
  };
}

/** Builds an NUS network with one stop, a vehicle on each of D1 and D2, and no service on K. */
export function buildCampusResponse(): CampusResponse {
  const routeIds = ['D1', 'D2'];
  const services = [
    ...routeIds.map((routeId) => buildShuttleService({ routeId })),
    buildShuttleService({ routeId: 'K', status: 'notOperating', firstBus: null }),
  ];
  const position = { lat: 1.3039, lng: 103.7746 };
  return {
    campuses: [
      {
        campus: 'nus',
        routes: services.map((service) => ({
          ...service,
          polyline: 'kt}FgnkxRnPrD',
          stopIds: ['nus-utown'],
        })),
        stops: [{ id: 'nus-utown', name: 'University Town', ...position }],
        vehicles: routeIds.map((routeId) => ({ tripId: `${routeId}/0800`, routeId, ...position })),
      },
    ],
    assumedSpeedKmh: 15,
    sourceTime: getIsoTime(),
    isEstimate: true,
  };
}
