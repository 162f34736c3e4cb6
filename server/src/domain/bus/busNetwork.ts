import { groupBy } from '../../lib/collections.ts';
import { SpatialIndex } from '../../lib/geo.ts';
import type { NearbyStop } from '../../schemas/bus.ts';
import type { Coordinates } from '../../schemas/common.ts';
import type { BusBerth, BusCall, BusPattern, BusStop } from './types.ts';

const NEARBY_RADIUS_METERS = 500;

/** Orders "2" before "10" and "10" before "10e". */
export const compareNaturally = new Intl.Collator('en', { numeric: true }).compare;

/** The imported bus stops and routes, indexed for lookup. */
export class BusNetwork {
  readonly stopIndex: SpatialIndex<BusStop>;
  private readonly stopsByCode: Map<string, BusStop>;
  private readonly patternsByService: Map<string, BusPattern[]>;
  private readonly callsByStop = new Map<string, Map<string, BusCall[]>>();
  private readonly berthsByStop: Map<string, BusBerth[]>;

  constructor(
    readonly stops: readonly BusStop[],
    readonly patterns: readonly BusPattern[],
    berths: readonly BusBerth[],
  ) {
    this.stopIndex = new SpatialIndex(stops);
    this.stopsByCode = new Map(stops.map((stop) => [stop.code, stop]));
    this.patternsByService = groupBy(patterns, ({ serviceNo }) => serviceNo.toUpperCase());
    this.berthsByStop = groupBy(berths, ({ stopCode }) => stopCode);

    const calls = patterns
      .toSorted((left, right) => compareNaturally(left.serviceNo, right.serviceNo))
      .flatMap((pattern) => pattern.calls);
    for (const [stopCode, stopCalls] of groupBy(calls, ({ stop }) => stop.code)) {
      this.callsByStop.set(
        stopCode,
        groupBy(stopCalls, ({ pattern }) => pattern.serviceNo),
      );
    }
  }

  findStop(stopCode: string): BusStop | undefined {
    return this.stopsByCode.get(stopCode);
  }

  /** Returns the published spelling of `serviceNo`, which may be in any case: "14E" gives "14e". */
  findServiceNo(serviceNo: string): string | undefined {
    return this.listPatterns(serviceNo)[0]?.serviceNo;
  }

  listPatterns(serviceNo: string): readonly BusPattern[] {
    return this.patternsByService.get(serviceNo.toUpperCase()) ?? [];
  }

  /** Lists the services that call at the stop, in natural order. */
  listServiceNos(stopCode: string): string[] {
    return [...(this.callsByStop.get(stopCode)?.keys() ?? [])];
  }

  listCalls(stopCode: string, serviceNo: string): readonly BusCall[] {
    return this.callsByStop.get(stopCode)?.get(serviceNo) ?? [];
  }

  /** Returns "B3", or "B5/B7" for a service that leaves from two berths. */
  findBerth(stopCode: string, serviceNo: string): string | undefined {
    const berths = (this.berthsByStop.get(stopCode) ?? [])
      .filter((berth) => berth.serviceNo.toUpperCase() === serviceNo.toUpperCase())
      .map(({ berth }) => berth);
    return berths.length > 0 ? berths.sort(compareNaturally).join('/') : undefined;
  }

  listNearbyStops(center: Coordinates, radiusMeters = NEARBY_RADIUS_METERS): NearbyStop[] {
    return this.stopIndex.listNearest(center, { radiusMeters }).map(({ item, distanceMeters }) => ({
      stopCode: item.code,
      stopName: item.name,
      roadName: item.roadName,
      lat: item.lat,
      lng: item.lng,
      distanceM: distanceMeters,
      serviceNos: this.listServiceNos(item.code),
    }));
  }
}
