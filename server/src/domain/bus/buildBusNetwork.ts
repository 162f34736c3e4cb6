import { groupBy } from '../../lib/collections.ts';
import { BusNetwork } from './busNetwork.ts';
import {
  getPatternKey,
  type BusCallRow,
  type BusServiceRow,
  type BusTables,
  type MinuteRange,
} from './busTables.ts';
import type { BusCall, BusPattern, BusStop, OperatingWindow } from './types.ts';

function toWindow(range: MinuteRange | null): OperatingWindow | undefined {
  return range ? { firstMinute: range[0], lastMinute: range[1] } : undefined;
}

function toServiceFields(
  service: BusServiceRow | undefined,
): Pick<BusPattern, 'category' | 'loopName' | 'headwayMinutes'> {
  return {
    category: service?.category ?? null,
    loopName: service?.loop_name ?? null,
    headwayMinutes: {
      amPeak: service?.am_peak_headway_minutes ?? null,
      amOffpeak: service?.am_offpeak_headway_minutes ?? null,
      pmPeak: service?.pm_peak_headway_minutes ?? null,
      pmOffpeak: service?.pm_offpeak_headway_minutes ?? null,
    },
  };
}

/** `stop_sequence` has gaps, so a call's position is its rank. */
function buildCalls(
  pattern: BusPattern,
  rows: BusCallRow[],
  stopsByCode: Map<string, BusStop>,
): BusCall[] {
  const visitCounts = new Map<BusStop, number>();
  return rows
    .toSorted((left, right) => left.stop_sequence - right.stop_sequence)
    .map((row, position) => {
      const stop = stopsByCode.get(row.stop_code);
      if (!stop) throw new RangeError(`No bus stop has stop_code=${row.stop_code}`);
      const visitNumber = (visitCounts.get(stop) ?? 0) + 1;
      visitCounts.set(stop, visitNumber);
      const hours = {
        weekday: toWindow(row.weekday_minutes),
        saturday: toWindow(row.saturday_minutes),
        sunday: toWindow(row.sunday_minutes),
      };
      return { pattern, position, stop, visitNumber, distanceMeters: row.distance_meters, hours };
    });
}

export function buildBusNetwork(tables: BusTables): BusNetwork {
  const stops = tables.stops.map(({ road_name, ...stop }) => ({ ...stop, roadName: road_name }));
  const stopsByCode = new Map(stops.map((stop) => [stop.code, stop]));
  const servicesByKey = new Map(tables.services.map((row) => [getPatternKey(row), row]));
  const shapesByKey = new Map(tables.shapes.map((row) => [getPatternKey(row), row]));

  const patterns = Array.from(groupBy(tables.calls, getPatternKey), ([key, rows]) => {
    const pattern: BusPattern = {
      serviceNo: rows[0].service_no,
      direction: rows[0].direction,
      ...toServiceFields(servicesByKey.get(key)),
      polyline: shapesByKey.get(key)?.polyline ?? null,
      calls: [],
    };
    pattern.calls = buildCalls(pattern, rows, stopsByCode);
    return pattern;
  });

  const berths = tables.berths.map(({ stop_code, service_no, berth }) => ({
    stopCode: stop_code,
    serviceNo: service_no,
    berth,
  }));
  return new BusNetwork(stops, patterns, berths);
}
