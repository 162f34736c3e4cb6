import type { Database } from '../../db/pool.ts';
import { uniqueBy } from '../../lib/collections.ts';
import { NotFoundError } from '../../lib/errors.ts';
import { encodePolyline } from '../../lib/polyline.ts';
import type { BasemapResponse, MapBusesResponse, TileAddress } from '../../schemas/map.ts';
import type { BusArrivalService } from '../bus/busArrivalService.ts';
import type { BusNetwork } from '../bus/busNetwork.ts';
import { preferBoardableCalls } from '../bus/headings.ts';
import type { BusPattern, BusStop } from '../bus/types.ts';
import { LINES } from '../rail/lines.ts';
import { STATIONS } from '../rail/stations.ts';
import { TRACKS } from '../rail/tracks.ts';
import { findTile, type StoredTile, type TileSet } from './tileRepository.ts';

function listStops({ calls }: BusPattern): BusStop[] {
  return calls.map(({ stop }) => stop);
}

function buildBasemap(tileSet: TileSet): BasemapResponse {
  return {
    ...tileSet,
    tracks: TRACKS.map(({ line, stations }) => ({
      color: LINES[line].color,
      polyline: encodePolyline(stations),
    })),
    stations: STATIONS.map(({ name, nameZh, lat, lng }) => ({ name, nameZh, lat, lng })),
  };
}

export class MapService {
  readonly basemap: BasemapResponse;

  constructor(
    tileSet: TileSet,
    private readonly database: Database,
    private readonly busNetwork: BusNetwork,
    private readonly busArrivals: BusArrivalService,
  ) {
    this.basemap = buildBasemap(tileSet);
  }

  findTile(address: TileAddress): Promise<StoredTile | undefined> {
    return findTile(this.database, address);
  }

  async getBuses(stopCode: string, requestedServiceNo: string): Promise<MapBusesResponse> {
    const arrivals = await this.busArrivals.getArrivals(stopCode, {
      serviceNo: requestedServiceNo,
    });
    const { serviceNo } = arrivals;
    if (!serviceNo) {
      throw new NotFoundError(`service=${requestedServiceNo} does not call at stop=${stopCode}`);
    }
    const calls = preferBoardableCalls(this.busNetwork.listCalls(stopCode, serviceNo));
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
}
