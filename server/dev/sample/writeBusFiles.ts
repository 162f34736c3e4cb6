import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BusStop } from '../../src/domain/bus/types.ts';
import { formatJsonRows } from '../../src/importer/files/jsonFile.ts';
import { uniqueBy } from '../../src/lib/collections.ts';
import { getDistanceMeters } from '../../src/lib/geo.ts';
import { formatClockTime } from '../../src/lib/singaporeTime.ts';
import { SAMPLE_SERVICES, type SampleService } from './busServices.ts';
import { SAMPLE_SITES, type SampleSiteId } from './busSites.ts';

const METERS_PER_MINUTE = 300;
const ROAD_WIDTH_DEGREES = 0.0002;
const FIRST_BUS_MINUTE = 5 * 60 + 30;
const SUNDAY_FIRST_BUS_MINUTE = 6 * 60;
const LAST_BUS_MINUTE = 23 * 60 + 30;

interface SamplePattern {
  service: SampleService;
  direction: number;
  loopName: string;
  stops: BusStop[];
}

function getStop(siteId: SampleSiteId, side: 0 | 1): BusStop {
  const { roadName, lat, lng, stops } = SAMPLE_SITES[siteId];
  const label = stops[side] ?? stops[0];
  const offset = label === stops[0] ? 0 : ROAD_WIDTH_DEGREES;
  return { code: label.slice(0, 5), name: label.slice(6), roadName, lat: lat + offset, lng };
}

function listPatterns(service: SampleService): SamplePattern[] {
  const outbound = service.siteIds.map((siteId) => getStop(siteId, 0));
  const inbound = service.siteIds.map((siteId) => getStop(siteId, 1)).reverse();
  if (service.kind === 'twoWay') {
    return [
      { service, direction: 1, loopName: '', stops: outbound },
      { service, direction: 2, loopName: '', stops: inbound },
    ];
  }
  const loopName = outbound.at(-1)?.roadName ?? '';
  return [{ service, direction: 1, loopName, stops: [...outbound, ...inbound.slice(1)] }];
}

function toStopRow({ code, name, roadName, lat, lng }: BusStop): object {
  return {
    BusStopCode: code,
    RoadName: roadName,
    Description: name,
    Latitude: lat,
    Longitude: lng,
  };
}

function toServiceRow({ service, direction, loopName }: SamplePattern): object {
  return {
    ServiceNo: service.serviceNo,
    Direction: direction,
    Category: service.kind === 'feederLoop' ? 'FEEDER' : 'TRUNK',
    LoopDesc: loopName,
    AM_Peak_Freq: '06-10',
    AM_Offpeak_Freq: '08-14',
    PM_Peak_Freq: '06-10',
    PM_Offpeak_Freq: '10-16',
  };
}

function toRouteRows({ service, direction, stops }: SamplePattern): object[] {
  let distanceMeters = 0;
  return stops.map((stop, index) => {
    distanceMeters += getDistanceMeters(stops[index - 1] ?? stop, stop);
    const runMinutes = Math.ceil(distanceMeters / METERS_PER_MINUTE);
    const firstBus = formatClockTime(FIRST_BUS_MINUTE + runMinutes);
    const lastBus = formatClockTime(LAST_BUS_MINUTE + runMinutes);
    return {
      ServiceNo: service.serviceNo,
      Direction: direction,
      StopSequence: index + 1,
      BusStopCode: stop.code,
      Distance: Math.round(distanceMeters / 100) / 10,
      WD_FirstBus: firstBus,
      WD_LastBus: lastBus,
      SAT_FirstBus: firstBus,
      SAT_LastBus: lastBus,
      SUN_FirstBus: formatClockTime(SUNDAY_FIRST_BUS_MINUTE + runMinutes),
      SUN_LastBus: lastBus,
    };
  });
}

/** Writes the sample bus network in the format of a DataMall download. */
export async function writeBusFiles(outputDirectory: string): Promise<void> {
  const patterns = SAMPLE_SERVICES.flatMap(listPatterns);
  const stops = uniqueBy(
    patterns.flatMap((pattern) => pattern.stops),
    ({ code }) => code,
  );
  const rowsByFileName = {
    'bus-stops.json': stops.map(toStopRow),
    'bus-services.json': patterns.map(toServiceRow),
    'bus-routes.json': patterns.flatMap(toRouteRows),
  };
  for (const [fileName, rows] of Object.entries(rowsByFileName)) {
    await writeFile(join(outputDirectory, fileName), formatJsonRows(rows));
  }
}
