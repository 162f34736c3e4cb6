import { z } from 'zod';
import { getPatternKey, type BusServiceRow } from '../../domain/bus/busTables.ts';
import { serviceNoSchema } from '../../schemas/common.ts';
import { assertUniqueRows, readJsonRows } from '../files/jsonFile.ts';

const FILE_NAME = 'bus-services.json';

/** Returns the midpoint of "08-12" or the value of "15". "-" and "00-00" state no headway. */
function parseHeadwayMinutes(range: string): number | null {
  const bounds = range
    .split('-')
    .map(Number)
    .filter((minutes) => minutes > 0);
  return bounds.length > 0 ? (Math.min(...bounds) + Math.max(...bounds)) / 2 : null;
}

const headwaySchema = z.string().transform(parseHeadwayMinutes);

const rowSchema = z.object({
  ServiceNo: serviceNoSchema,
  Direction: z.literal([1, 2]),
  Category: z.string(),
  LoopDesc: z.string().trim(),
  AM_Peak_Freq: headwaySchema,
  AM_Offpeak_Freq: headwaySchema,
  PM_Peak_Freq: headwaySchema,
  PM_Offpeak_Freq: headwaySchema,
});

export async function readBusServices(dataDirectory: string): Promise<BusServiceRow[]> {
  const rows = await readJsonRows(dataDirectory, FILE_NAME, rowSchema);
  const services = rows.map((row) => ({
    service_no: row.ServiceNo,
    direction: row.Direction,
    category: row.Category,
    loop_name: row.LoopDesc || null,
    am_peak_headway_minutes: row.AM_Peak_Freq,
    am_offpeak_headway_minutes: row.AM_Offpeak_Freq,
    pm_peak_headway_minutes: row.PM_Peak_Freq,
    pm_offpeak_headway_minutes: row.PM_Offpeak_Freq,
  }));
  assertUniqueRows(FILE_NAME, services, getPatternKey);
  return services;
}
