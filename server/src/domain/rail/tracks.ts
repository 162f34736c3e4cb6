import type { RailLine } from '../../schemas/common.ts';
import { getStation, STATIONS, type Station } from './stations.ts';

/** A stretch of a line in running order. Trains use it in both directions; a loop repeats a code. */
export interface Track {
  line: RailLine;
  codes: string[];
  stations: Station[];
}

/** Lists the open stations' codes that have `prefix`, by ascending number. */
function listCodes(prefix: string): string[] {
  return STATIONS.flatMap(({ codes }) => codes)
    .filter((code) => code.startsWith(prefix))
    .sort((a, b) => Number(a.slice(prefix.length)) - Number(b.slice(prefix.length)));
}

function createTrack(line: RailLine, codes: string[]): Track {
  return { line, codes, stations: codes.map(getStation) };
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
