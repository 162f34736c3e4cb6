import { z } from 'zod';
import {
  getPatternKey,
  type BusCallRow,
  type BusServiceRow,
  type BusStopRow,
  type MinuteRange,
} from '../../domain/bus/busTables.ts';
import { MINUTES_PER_DAY, SERVICE_DAY_START_MINUTE } from '../../lib/singaporeTime.ts';
import { serviceNoSchema, stopCodeSchema } from '../../schemas/common.ts';
import { DataFileError } from '../files/dataFileError.ts';
import { assertUniqueRows, readJsonRows } from '../files/jsonFile.ts';

const FILE_NAME = 'bus-routes.json';

/** About 1% of LTA's service rows have no route, because the two files change at different times. */
const MAX_UNROUTED_SERVICE_RATIO = 0.03;

function parseServiceMinute(clockTime: string): number | null {
  if (clockTime === '-') return null;
  const minute = Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(2));
  return minute < SERVICE_DAY_START_MINUTE ? minute + MINUTES_PER_DAY : minute;
}

/** A few published rows have their first and last times swapped. */
function toMinuteRange(first: number | null, last: number | null): MinuteRange | null {
  return first === null || last === null ? null : [Math.min(first, last), Math.max(first, last)];
}

const minuteSchema = z
  .string()
  .regex(/^(-|[0-2]\d[0-5]\d)$/, 'expected HHmm or "-"')
  .transform(parseServiceMinute);

const rowSchema = z.object({
  ServiceNo: serviceNoSchema,
  Direction: z.literal([1, 2]),
  StopSequence: z.int().min(0).max(1000),
  BusStopCode: stopCodeSchema,
  Distance: z.number().min(0).max(1000),
  WD_FirstBus: minuteSchema,
  WD_LastBus: minuteSchema,
  SAT_FirstBus: minuteSchema,
  SAT_LastBus: minuteSchema,
  SUN_FirstBus: minuteSchema,
  SUN_LastBus: minuteSchema,
});

function assertStopsExist(calls: BusCallRow[], stops: BusStopRow[]): void {
  const stopCodes = new Set(stops.map(({ code }) => code));
  for (const [index, { stop_code }] of calls.entries()) {
    if (!stopCodes.has(stop_code)) {
      const reason = `BusStopCode ${stop_code} is not in bus-stops.json, which may be truncated`;
      throw new DataFileError(FILE_NAME, reason, index + 1);
    }
  }
}

/** Detects a download that ended between two pages and is therefore valid JSON. */
function assertServicesAreRouted(calls: BusCallRow[], services: BusServiceRow[]): void {
  const routedKeys = new Set(calls.map(getPatternKey));
  const unroutedCount = services.filter((row) => !routedKeys.has(getPatternKey(row))).length;
  if (unroutedCount > services.length * MAX_UNROUTED_SERVICE_RATIO) {
    const reason = `truncated: ${unroutedCount} of ${services.length} service directions have no route`;
    throw new DataFileError(FILE_NAME, reason, calls.length);
  }
}

export async function readBusCalls(
  dataDirectory: string,
  stops: BusStopRow[],
  services: BusServiceRow[],
): Promise<BusCallRow[]> {
  const rows = await readJsonRows(dataDirectory, FILE_NAME, rowSchema);
  const calls = rows.map((row) => ({
    service_no: row.ServiceNo,
    direction: row.Direction,
    stop_sequence: row.StopSequence,
    stop_code: row.BusStopCode,
    distance_meters: Math.round(row.Distance * 1000),
    weekday_minutes: toMinuteRange(row.WD_FirstBus, row.WD_LastBus),
    saturday_minutes: toMinuteRange(row.SAT_FirstBus, row.SAT_LastBus),
    sunday_minutes: toMinuteRange(row.SUN_FirstBus, row.SUN_LastBus),
  }));
  assertUniqueRows(FILE_NAME, calls, (call) => `${getPatternKey(call)}/${call.stop_sequence}`);
  assertStopsExist(calls, stops);
  assertServicesAreRouted(calls, services);
  return calls;
}
