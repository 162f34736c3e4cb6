import type {
  AskResponse,
  CarPark,
  DriveWithParking,
  Parking,
  ParsedQuery,
} from '../../src/lib/apiSchema.generated';
import { getIsoTime } from '../time';
import { buildAnswer } from './chat';

export function buildCarPark(name: string, availableLots: number): CarPark {
  return { id: name, name, lat: 1.265, lng: 103.822, availableLots, distanceM: 110 };
}

export function buildParking(overrides: Partial<Parking> = {}): Parking {
  return {
    to: { name: 'VivoCity', nameZh: '怡丰城', lat: 1.264, lng: 103.822 },
    carParks: [buildCarPark('VivoCity P2', 437)],
    feedStatus: 'live',
    ...overrides,
  };
}

export function buildDrive(overrides: Partial<DriveWithParking> = {}): DriveWithParking {
  return {
    ...buildParking(),
    from: { name: 'Bishan', nameZh: '碧山', lat: 1.351, lng: 103.848 },
    driveMin: 24,
    distanceM: 14_800,
    departureTime: getIsoTime(),
    arrivalTime: getIsoTime(24),
    mainRoads: [
      { name: 'Bishan Road', distanceM: 800 },
      { name: 'CTE', distanceM: 8600 },
    ],
    polyline: 'wzfG_yyxRv~OnaD',
    ...overrides,
  };
}

export function buildDriveAnswer(
  payload: Parking | DriveWithParking,
  query: ParsedQuery = { intent: 'drive' },
): AskResponse {
  return buildAnswer({
    cards: [{ type: 'drive', payload, sourceTime: getIsoTime(), isEstimate: true }],
    query,
  });
}
