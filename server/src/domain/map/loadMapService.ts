import { uniqueBy } from '../../lib/collections.ts';
import { NotFoundError } from '../../lib/errors.ts';
import { encodePolyline } from '../../lib/polyline.ts';
import type { BasemapResponse, MapBusesResponse, TileAddress } from '../../schemas/map.ts';
import type { BusArrivalService } from '../bus/busArrivalService.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import { preferBoardableCalls } from '../bus/headings.ts';
import type { BusPattern, BusStop } from '../bus/types.ts';
import type { LoadContext } from '../loadContext.ts';
import { LINES } from '../rail/lines.ts';
import { STATIONS } from '../rail/stations.ts';
import { TRACKS } from '../rail/tracks.ts';
import { findTile, getTileSet, type StoredTile } from './tileRepository.ts';

export interface MapService {
  basemap: BasemapResponse;
  findTile: (address: TileAddress) => Promise<StoredTile | undefined>;
  getBuses: (stopCode: string, serviceNo: string) => Promise<MapBusesResponse>;
}

interface MapDependencies extends Pick<LoadContext, 'snapshot' | 'pool'> {
  busNetwork: BusNetwork;
  busArrivals: BusArrivalService;
}

function listStops({ calls }: BusPattern): BusStop[] {
  return calls.map(({ stop }) => stop);
}

async function getBuses(
  stopCode: string,
  requestedServiceNo: string,
  { busNetwork, busArrivals }: MapDependencies,
): Promise<MapBusesResponse> {
  const arrivals = await busArrivals.getArrivals(stopCode, { serviceNo: requestedServiceNo });
  const { serviceNo } = arrivals;
  if (!serviceNo) {
    throw new NotFoundError(`service=${requestedServiceNo} does not call at stop=${stopCode}`);
  }
  const calls = preferBoardableCalls(busNetwork.listCalls(stopCode, serviceNo));
  const patterns = [...new Set(calls.map(({ pattern }) => pattern))];
  const stops = uniqueBy(patterns.flatMap(listStops), ({ code }) => code);
  return {
    ...arrivals,
    serviceNo,
    polylines: patterns.map((pattern) => pattern.polyline ?? encodePolyline(listStops(pattern))),
    routeStops: stops.map(({ code, name, lat, lng }) => ({
      stopCode: code,
      stopName: name,
      lat,
      lng,
    })),
  };
}

export async function loadMapService(dependencies: MapDependencies): Promise<MapService> {
  const basemap = {
    ...(await getTileSet(dependencies.snapshot)),
    tracks: TRACKS.map(({ line, stations }) => ({
      color: LINES[line].color,
      polyline: encodePolyline(stations),
    })),
    stations: STATIONS.map(({ name, nameZh, lat, lng }) => ({ name, nameZh, lat, lng })),
  };
  return {
    basemap,
    findTile: (address) => findTile(dependencies.pool, address),
    getBuses: (stopCode, serviceNo) => getBuses(stopCode, serviceNo, dependencies),
  };
}
