import FlatQueue from 'flatqueue';
import type { RailLine } from '../../schemas/common.ts';
import { getStation, STATIONS, type Station } from './stations.ts';

/** A stretch of a line in running order. Trains use it in both directions; a loop repeats a code. */
interface Track {
  line: RailLine;
  codes: string[];
  stations: Station[];
}

/** Lists the open stations' codes that have `prefix`, by ascending number. */
function listCodes(prefix: string): string[] {
  return STATIONS.flatMap(({ codes }) => codes)
    .filter((code) => code.startsWith(prefix))
    .sort((left, right) => Number(left.slice(prefix.length)) - Number(right.slice(prefix.length)));
}

function createTrack(line: RailLine, codes: string[]): Track {
  return { line, codes, stations: codes.map(getStation) };
}

function listHopKeys(codes: readonly string[]): string[] {
  return codes.slice(1).map((code, index) => [codes[index], code].join('/'));
}

export const TRACKS: readonly Track[] = [
  createTrack('NSL', listCodes('NS')),
  createTrack('EWL', listCodes('EW')),
  createTrack('EWL', ['EW4', ...listCodes('CG')]),
  createTrack('NEL', listCodes('NE')),
  createTrack('CCL', [...listCodes('CC'), 'CC4']),
  createTrack('DTL', listCodes('DT')),
  createTrack('TEL', listCodes('TE')),
  createTrack('BPLRT', [...listCodes('BP'), 'BP6']),
  createTrack('SKLRT', ['STC', ...listCodes('SE'), 'STC']),
  createTrack('SKLRT', ['STC', ...listCodes('SW'), 'STC']),
  createTrack('PGLRT', ['PTC', ...listCodes('PE'), 'PTC']),
  createTrack('PGLRT', ['PTC', ...listCodes('PW'), 'PTC']),
];

const TRACK_HOPS = new Set(
  TRACKS.flatMap(({ codes }) => [...listHopKeys(codes), ...listHopKeys(codes.toReversed())]),
);

export function isAllStationsTrip(codes: readonly string[]): boolean {
  return listHopKeys(codes).every((key) => TRACK_HOPS.has(key));
}

interface TrackPath {
  stations: Station[];
  cost: number;
}

export function listLineTracks(line: RailLine): Track[] {
  return TRACKS.filter((track) => track.line === line);
}

function listAdjacentStations(tracks: readonly Track[], station: Station): Station[] {
  return tracks.flatMap(({ stations }) =>
    stations.filter(
      (_, index) => stations[index - 1] === station || stations[index + 1] === station,
    ),
  );
}

/** Finds the path along `tracks` with the lowest sum of `getHopCost`. */
export function findTrackPath(
  tracks: readonly Track[],
  from: Station,
  to: Station,
  getHopCost: (station: Station, nextStation: Station) => number,
): TrackPath | undefined {
  const settled = new Set<Station>();
  const queue = new FlatQueue<TrackPath & { end: Station }>();
  queue.push({ end: from, stations: [from], cost: 0 }, 0);
  for (let path = queue.pop(); path; path = queue.pop()) {
    if (path.end === to) return path;
    if (settled.has(path.end)) continue;
    settled.add(path.end);
    for (const end of listAdjacentStations(tracks, path.end)) {
      const cost = path.cost + getHopCost(path.end, end);
      queue.push({ end, stations: [...path.stations, end], cost }, cost);
    }
  }
  return undefined;
}
