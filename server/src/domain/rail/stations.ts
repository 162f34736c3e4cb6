import { SpatialIndex } from '../../lib/geo.ts';
import type { Coordinates, RailLine } from '../../schemas/common.ts';
import type { StationName } from '../../schemas/station.ts';
import { getLineOfCode } from './lines.ts';
import { STATION_TABLE } from './stationTable.ts';

/** An interchange is one station. There is one object per station, so `===` compares them. */
export interface Station extends Coordinates {
  /** The first of `codes`, which identifies the station in tables and queries. */
  code: string;
  /** One code for each of `lines`, in the same order. */
  codes: string[];
  lines: RailLine[];
  name: string;
  nameZh: string;
}

/** The feeds still use the Changi branch's name for Tanah Merah and two retired codes. */
const CURRENT_CODES = new Map([
  ['CG', 'EW4'],
  ['CE1', 'CC34'],
  ['CE2', 'CC33'],
]);

export const STATIONS: readonly Station[] = STATION_TABLE.map(
  ([codeList, name, nameZh, lat, lng]) => {
    const codes = codeList.split(' ');
    const [code = codeList] = codes;
    return { code, codes, lines: codes.map(getLineOfCode), name, nameZh, lat, lng };
  },
);

const STATIONS_BY_CODE = new Map(
  STATIONS.flatMap((station) => station.codes.map((code) => [code, station] as const)),
);

export const STATION_INDEX = new SpatialIndex(STATIONS);

export function normalizeStationCode(code: string): string {
  const upperCaseCode = code.trim().toUpperCase();
  return CURRENT_CODES.get(upperCaseCode) ?? upperCaseCode;
}

/** Accepts any of a station's codes, in either case. */
export function findStation(code: string): Station | undefined {
  return STATIONS_BY_CODE.get(normalizeStationCode(code));
}

export function getStation(code: string): Station {
  const station = findStation(code);
  if (!station) throw new RangeError(`No station has code=${code}`);
  return station;
}

/** Keeps `code`, so that an interchange is named by its code on the line in question. */
export function getStationName(code: string): StationName {
  const { name, nameZh } = getStation(code);
  return { code, name, nameZh };
}

export function findNearestStation(
  point: Coordinates,
  radiusMeters: number,
  line?: RailLine,
): Station | undefined {
  const filter = ({ lines }: Station): boolean => !line || lines.includes(line);
  return STATION_INDEX.listNearest(point, { maxCount: 1, radiusMeters, filter })[0]?.item;
}

/** Returns the station's code on `line`, or its first code when the line does not call there. */
export function getCodeOnLine(station: Station, line: RailLine): string {
  return station.codes[station.lines.indexOf(line)] ?? station.code;
}
