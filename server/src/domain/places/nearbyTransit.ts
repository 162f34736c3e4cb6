import type { Coordinates } from '../../schemas/common.ts';
import type { NearbyPlace } from '../../schemas/places.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import { STATION_INDEX } from '../rail/stations.ts';

const MAX_STATION_COUNT = 5;
const MAX_STOP_COUNT = 12;
const WALKING_RADIUS_METERS = 500;

/** This many stops are listed even when they are beyond walking distance. */
const MIN_STOP_COUNT = 3;
const MAX_STOP_RADIUS_METERS = 5000;

export function listNearestStations(center: Coordinates): NearbyPlace[] {
  return STATION_INDEX.listNearest(center, { maxCount: MAX_STATION_COUNT }).map(
    ({ item: { name, nameZh, lat, lng, codes }, distanceMeters }) => ({
      name,
      nameZh,
      lat,
      lng,
      category: 'station',
      distanceM: distanceMeters,
      stationCodes: codes,
    }),
  );
}

export function listNearestStops(busNetwork: BusNetwork, center: Coordinates): NearbyPlace[] {
  return busNetwork.stopIndex
    .listNearest(center, {
      maxCount: MAX_STOP_COUNT,
      radiusMeters: MAX_STOP_RADIUS_METERS,
      filter: ({ code }) => busNetwork.listServiceNos(code).length > 0,
    })
    .filter(
      ({ distanceMeters }, index) =>
        index < MIN_STOP_COUNT || distanceMeters <= WALKING_RADIUS_METERS,
    )
    .map(({ item: { code, name, roadName, lat, lng }, distanceMeters }) => ({
      name,
      lat,
      lng,
      category: 'busStop',
      distanceM: distanceMeters,
      address: roadName,
      stopCode: code,
      serviceNos: busNetwork.listServiceNos(code),
    }));
}
